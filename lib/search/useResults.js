import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchCounts, fetchLoosenings, fetchMarkers, fetchResults } from './searchRepository';

const A_MINUTE = 60_000;

function joinPages({ pages }) {
  // An event that its organiser moves between two pages' requests can be on both.
  const events = new Map(pages.flatMap((page) => page.events.map((event) => [event.id, event])));
  return { events: [...events.values()], total: pages[0].total, town: pages[0].town };
}

/** `{ events, total, town }` over the pages read so far. Each request has its own entry, so a slow reply replaces none. */
export const useResults = (request, options) =>
  useInfiniteQuery({
    queryKey: ['results', request],
    queryFn: ({ pageParam, signal }) => fetchResults({ ...request, after: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    // Saved results show at once and are checked straight away, unless that means reading many pages again.
    staleTime: ({ state }) => (state.data?.pages.length > 3 ? 5 * A_MINUTE : 0),
    meta: { persist: true },
    ...options,
  });

const useBriefly = (name, fetch, request, options) =>
  useQuery({
    queryKey: [name, request],
    queryFn: ({ signal }) => fetch(request, { signal }),
    gcTime: A_MINUTE,
    ...options,
  });

export const useCounts = (request, enabled) =>
  useBriefly('counts', fetchCounts, request, { enabled, placeholderData: keepPreviousData });

export const useLoosenings = (request) => useBriefly('loosenings', fetchLoosenings, request);

export const useMarkers = (request, area) =>
  useBriefly(
    'markers',
    fetchMarkers,
    { ...request, ...area },
    { enabled: Boolean(area), placeholderData: keepPreviousData },
  );

export const useCountSince = ({ filters, ...place }, publishedAfter) =>
  useBriefly('news', fetchResults, { ...place, filters: { ...filters, publishedAfter } }).data?.total;
