import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { queryClient } from '../cache/queryClient';
import {
  fetchCounts,
  fetchEventFile,
  fetchEventReports,
  fetchPersonFile,
  fetchQueue,
  fetchTransferFile,
  fetchVerificationFile,
} from './staffRepository';

const POLL_MS = 60_000;
const TRANSFER_POLL_MS = 4000;

// Colleagues work on the same queues, so nothing is taken as fresh. Nor is any of it saved to disk.
const LIVE = { staleTime: 0, gcTime: POLL_MS };

const PAGED = {
  ...LIVE,
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
  select: ({ pages }) => pages.flatMap((page) => page.items),
};

export const refreshConsole = () =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => ['staff', 'support'].includes(queryKey[0]) });

export const useCounts = () =>
  useQuery({ ...LIVE, queryKey: ['staff', 'counts'], queryFn: fetchCounts, refetchInterval: POLL_MS });

export const useQueue = ({ queue, list, search }) =>
  useInfiniteQuery({
    ...PAGED,
    queryKey: ['staff', 'queue', { queue, list, search }],
    queryFn: ({ pageParam, signal }) => fetchQueue({ queue, list, search, after: pageParam }, { signal }),
    // Rows stay while a search narrows them, but not when another list replaces them.
    placeholderData: (rows, previous) => (previous?.queryKey[2].list === list ? rows : undefined),
    refetchInterval: POLL_MS,
  });

export const useEventReports = (event, list) =>
  useInfiniteQuery({
    ...PAGED,
    queryKey: ['staff', 'reports', event.id, list],
    queryFn: ({ pageParam }) => fetchEventReports({ eventId: event.id, list, after: pageParam }),
    enabled: list in event.reports,
  });

const useFile = (kind, id, fetchFile, options) =>
  useQuery({ ...LIVE, queryKey: ['staff', kind, id], queryFn: () => fetchFile(id), ...options });

export const useEventFile = (id) => useFile('event', id, fetchEventFile);
export const usePersonFile = (id) => useFile('person', id, fetchPersonFile);
export const useVerificationFile = (id) => useFile('verification', id, fetchVerificationFile);

/** Its data turns null once the money has gone through. */
export const useTransferFile = (id) =>
  useFile('transfer', id, fetchTransferFile, {
    refetchInterval: ({ state }) => state.data !== null && TRANSFER_POLL_MS,
  });
