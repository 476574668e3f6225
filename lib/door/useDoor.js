import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../cache/queryClient';
import { useRefetchOnFocus } from '../cache/useRefetchOnFocus';
import { fetchDoor } from './doorRepository';

const doorKey = (eventId) => ['door', eventId];

/** The query of `{ event, arrivals, refundsOpen }`, for the event's organiser. */
export const useDoor = (eventId) =>
  useRefetchOnFocus(
    useQuery({
      queryKey: doorKey(eventId),
      queryFn: ({ signal }) => fetchDoor(eventId, { signal }),
      meta: { persist: true },
    }),
  );

/** A verdict on one of the event's tickets carries the latest count, other phones' scans included. */
export function showArrivals(eventId, { arrivals }) {
  if (arrivals) queryClient.setQueryData(doorKey(eventId), (door) => door && { ...door, arrivals });
}

export const refreshDoor = (eventId) => queryClient.invalidateQueries({ queryKey: doorKey(eventId) });
