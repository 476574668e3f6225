import { useQuery } from '@tanstack/react-query';
import { currentAccount, refreshAccount } from '../account/useAccount';
import { isPassing } from '../AppError';
import { queryClient } from '../cache/queryClient';
import { useRefetchOnFocus } from '../cache/useRefetchOnFocus';
import { eventQuery } from '../events/useEvent';
import { dropLink, holdLink } from './heldLinks';
import { openInvitation } from './invitationsRepository';

async function openAndRemember(token) {
  const event = await openInvitation(token).catch(async (error) => {
    if (!isPassing(error)) await dropLink(token);
    throw error;
  });
  if (currentAccount()?.profile) {
    queryClient.prefetchQuery({ ...eventQuery(event.id), initialData: event });
    refreshAccount();
  } else {
    await holdLink(token, event);
  }
  return event;
}

export const useInvitation = (token) =>
  useRefetchOnFocus(
    useQuery({
      queryKey: ['invitation', token],
      queryFn: () => openAndRemember(token),
      // `token` can be revoked at any time, so even a fresh cached response is revalidated.
      refetchOnMount: 'always',
      meta: { persist: true },
    }),
  );
