import { useMutation, useMutationState } from '@tanstack/react-query';
import { useCallback } from 'react';
import { patchAccount, useAccount } from '../account/useAccount';
import { toastError } from '../feedback/toast';
import { saveFavourite } from './favouritesRepository';

function recordFavourite({ eventId, saved }) {
  patchAccount(({ favouriteIds }) => {
    const others = favouriteIds.filter((id) => id !== eventId);
    return { favouriteIds: saved ? [eventId, ...others] : others };
  });
}

/** `[saved, setSaved]`. Taps are sent in order, and the last one shows until the server has answered them all. */
export function useFavourite(eventId) {
  const mutationKey = ['favourite', eventId];
  const confirmed = useAccount(useCallback((account) => account.favouriteIds.includes(eventId), [eventId])).data;
  const awaited = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables.saved,
  });
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: `favourite ${eventId}` },
    mutationFn: (tap) => saveFavourite(tap.eventId, tap.saved),
    onSuccess: (_, tap) => recordFavourite(tap),
    onError: toastError,
  });
  return [awaited.at(-1) ?? confirmed ?? false, (saved) => mutate({ eventId, saved })];
}
