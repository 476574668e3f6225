import { useQuery } from '@tanstack/react-query';
import { AppError, isPassing } from '../AppError';
import { useRefetchOnFocus } from '../cache/useRefetchOnFocus';
import { useStoredFavourites } from '../favourites/storedFavourites';
import { reopenInvitation } from '../invitations/invitationsRepository';
import { currentUserId } from '../store/store';
import { fetchEvent } from './eventsRepository';
import { tappedCard } from './useOpenEvent';

function asNotFound(error) {
  throw isPassing(error) ? error : new AppError('event_not_found');
}

// The database hides a private event even from those who were invited. Only the invitations function knows them.
const fetchEventOrInvitation = (eventId) =>
  fetchEvent(eventId)
    .catch((error) =>
      error.code === 'event_not_found' && currentUserId() ? reopenInvitation(eventId) : Promise.reject(error),
    )
    .catch(asNotFound);

export const eventQuery = (eventId) => ({
  queryKey: ['event', eventId],
  queryFn: () => fetchEventOrInvitation(eventId),
  meta: { persist: true },
});

/** An event's page. Until it arrives, `data` is the favourite's stored copy, or the card that was tapped. */
export function useEvent(eventId) {
  // Access to a private event can be revoked at any time, so even a fresh cached response is revalidated.
  const query = useQuery({ ...eventQuery(eventId), refetchOnMount: 'always' });
  const { data, error, refetch } = useRefetchOnFocus(query);
  const favourite = useStoredFavourites()?.find((saved) => saved.eventId === eventId)?.event;
  return { data: data ?? favourite ?? tappedCard(eventId), error, refetch };
}

/** A card lacks the description, the address and what this person may do. */
export const isWholePage = (event) => 'description' in event && 'bookingRefusal' in event;
