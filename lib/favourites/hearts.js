import { useCallback, useSyncExternalStore } from 'react';
import { patchAccount, useAccount } from '../account/useAccount';
import { createSlot } from '../feedback/slot';
import { toastError } from '../feedback/toast';
import { saveFavourite } from './favouritesRepository';

// Each event's latest tap, until the server has it.
const taps = createSlot({});

function record(eventId, saved) {
  patchAccount(({ favouriteIds }) => {
    const others = favouriteIds.filter((id) => id !== eventId);
    return { favouriteIds: saved ? [eventId, ...others] : others };
  });
}

/** Shows at once, and rolls back on failure. An event has one request at a time, so fast taps cannot cross. */
export async function setFavourite(eventId, saved) {
  const isSending = eventId in taps.read();
  taps.fill({ ...taps.read(), [eventId]: saved });
  if (isSending) return;
  try {
    for (let sent; sent !== taps.read()[eventId];) {
      sent = taps.read()[eventId];
      await saveFavourite(eventId, sent);
      record(eventId, sent);
    }
  } catch (error) {
    toastError(error);
  }
  const { [eventId]: settled, ...others } = taps.read();
  taps.fill(others);
}

export function useIsFavourite(eventId) {
  const tapped = useSyncExternalStore(taps.subscribe, () => taps.read()[eventId]);
  const confirmed = useAccount(useCallback((account) => account.favouriteIds.includes(eventId), [eventId])).data;
  return tapped ?? confirmed ?? false;
}

const selectIds = (account) => account.favouriteIds;

/** Those of `favourites` whose heart is still lit. */
export function useStillSaved(favourites = []) {
  const tapped = useSyncExternalStore(taps.subscribe, taps.read);
  const confirmed = useAccount(selectIds).data;
  return favourites.filter(({ eventId }) => tapped[eventId] ?? confirmed?.includes(eventId));
}
