import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { queryClient } from '../cache/queryClient';
import { fetchHostedEvent, fetchHostedEvents, fetchSummary } from './hostingRepository';

const meta = { persist: true };
const eventsOf = ({ pages }) => pages.flatMap((page) => page.events);

export const useHostingSummary = () => useQuery({ queryKey: ['hosting', 'summary'], queryFn: fetchSummary, meta });

export const useHostedEvents = (section) =>
  useInfiniteQuery({
    queryKey: ['hosting', 'events', section],
    queryFn: ({ pageParam }) => fetchHostedEvents(section, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: eventsOf,
    meta,
  });

export const useHostedEvent = (eventId, options) =>
  useQuery({ queryKey: ['hosting', 'event', eventId], queryFn: () => fetchHostedEvent(eventId), meta, ...options });

export const refreshHosting = () => queryClient.invalidateQueries({ queryKey: ['hosting'] });

/** Its copy would be the event as it was before a save, which must not show again even for a moment. */
export const forgetHostedEvent = (eventId) =>
  void queryClient.resetQueries({ queryKey: ['hosting', 'event', eventId] });

/** An event also shows on Home, in searches and on its own page. */
export const refreshEveryList = () => void queryClient.invalidateQueries();
