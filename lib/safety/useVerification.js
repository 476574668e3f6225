import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { currentAccount } from '../account/useAccount';
import { queryClient } from '../cache/queryClient';
import { useRefetchOnFocus } from '../cache/useRefetchOnFocus';
import { updateStored, useStored } from '../cache/useStored';
import { hasStarted } from '../events/eventState';
import { deleteCopy } from '../images/localFiles';
import { useSubject } from '../support/useSubjects';
import { fetchVerification, submitIdentity } from './identityRepository';

const VERIFICATION = ['verification'];
const AWAITED_EVENT = 'eventAwaitingIdentity';
const POLL_MS = 10_000;

export function useVerification() {
  const query = useQuery({
    queryKey: VERIFICATION,
    queryFn: fetchVerification,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_MS,
    meta: { persist: true },
  });

  const status = query.data?.status;
  useEffect(() => {
    // The profile shows the status too, and each event's page whether it can be booked.
    if (status && status !== currentAccount()?.profile.idStatus) queryClient.invalidateQueries();
  }, [status]);

  return useRefetchOnFocus(query);
}

/** The event for which the check was asked. It is remembered, since the team's answer may come hours later. */
export function useAwaitedEvent(eventId) {
  const rememberedId = useStored(AWAITED_EVENT);
  const event = useSubject({ eventId: eventId ?? rememberedId }).data?.event;
  return event?.status === 'published' && !hasStarted(event) ? event : null;
}

export function useIdentityForm(eventId) {
  const [pictures, setPictures] = useState({});
  const [incomplete, setIncomplete] = useState(false);
  const sending = useMutation({
    mutationFn: submitIdentity,
    onSuccess(verification, sent) {
      queryClient.setQueryData(VERIFICATION, verification);
      setPictures({});
      if (eventId) updateStored(AWAITED_EVENT, () => eventId);
      Object.values(sent).forEach(deleteCopy);
    },
    // The pictures may have arrived even so, or from another phone.
    onError: () => void queryClient.invalidateQueries({ queryKey: VERIFICATION }),
  });

  return {
    sending,
    unsaved: Boolean(pictures.id ?? pictures.selfie),
    slot: (kind) => ({
      kind,
      picture: pictures[kind],
      error: incomplete && !pictures[kind] && 'picture_required',
      onPick: (picture) => setPictures((current) => ({ ...current, [kind]: picture })),
    }),
    submit({ onIncomplete }) {
      const complete = Boolean(pictures.id && pictures.selfie);
      setIncomplete(!complete);
      if (complete) sending.mutate(pictures);
      else onIncomplete();
    },
  };
}
