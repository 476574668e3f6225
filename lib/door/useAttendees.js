import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { queryClient } from '../cache/queryClient';
import { useRefetchOnFocus } from '../cache/useRefetchOnFocus';
import { withTicket } from './attendeePages';
import { fetchAttendees } from './doorRepository';

const listsOf = (eventId) => ['attendees', eventId];

const flatten = ({ pages }) => ({ tickets: pages.flatMap((page) => page.attendees), counts: pages[0].counts });

/** The query of `{ tickets, counts }`. A null `status` lists them all. */
export function useAttendees(eventId, { typed, status }) {
  const [search] = useDebounce(typed.trim(), 150);
  return useRefetchOnFocus(
    useInfiniteQuery({
      queryKey: [...listsOf(eventId), search, status],
      queryFn: ({ pageParam, signal }) => fetchAttendees({ eventId, search, status, after: pageParam }, { signal }),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
      select: flatten,
      placeholderData: keepPreviousData,
      staleTime: 0,
      meta: { persist: !search && !status },
      ...(search && { gcTime: 60_000 }),
    }),
  );
}

export const refreshAttendees = (eventId) => queryClient.invalidateQueries({ queryKey: listsOf(eventId) });

/** Redraws one ticket where it is listed: fetching again would reload every page scrolled through. */
export function showTicket(eventId, ticket) {
  const lists = { queryKey: listsOf(eventId) };
  queryClient.setQueriesData(lists, (list) => list && { ...list, pages: withTicket(list.pages, ticket) });
  // A fetch that began before the change would put the old row back.
  if (queryClient.isFetching(lists)) queryClient.invalidateQueries(lists);
}
