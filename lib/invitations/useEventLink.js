import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from '../cache/queryClient';
import { toastError } from '../feedback/toast';
import { changeLink, fetchLink } from './invitationsRepository';

const linkKey = (eventId) => ['eventLink', eventId];

/** A private event's `{ token, openedCount }`, for its organiser. */
export const useEventLink = (eventId) =>
  useQuery({ queryKey: linkKey(eventId), queryFn: () => fetchLink(eventId), staleTime: 0 });

export const useChangeLink = (eventId) =>
  useMutation({
    mutationFn: (change) => changeLink(eventId, change),
    onSuccess: (link) => queryClient.setQueryData(linkKey(eventId), link),
    onError: toastError,
  });
