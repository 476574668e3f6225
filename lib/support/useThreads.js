import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshAccount } from '../account/useAccount';
import { queryClient } from '../cache/queryClient';
import { useRefetchOnFocus } from '../cache/useRefetchOnFocus';
import { fetchMyThreads, fetchThread, markThreadRead } from './supportRepository';

const MY_THREADS = ['support', 'threads'];
const threadKey = (threadId) => ['support', 'thread', threadId];

const refreshMyThreads = () => queryClient.invalidateQueries({ queryKey: MY_THREADS });
const selectThreads = ({ pages }) => pages.flatMap((page) => page.threads);

export const useMyThreads = () =>
  useRefetchOnFocus(
    useInfiniteQuery({
      queryKey: MY_THREADS,
      queryFn: ({ pageParam }) => fetchMyThreads(pageParam),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
      select: selectThreads,
      meta: { persist: true },
    }),
  );

/** Only its author's phone keeps a thread on disk. */
export const useThread = (threadId, { persist = false } = {}) =>
  useRefetchOnFocus(
    useQuery({ queryKey: threadKey(threadId), queryFn: () => fetchThread(threadId), meta: { persist } }),
  );

export async function showThread(thread) {
  // A read that left before the message would come back without it.
  await queryClient.cancelQueries({ queryKey: threadKey(thread.id) });
  queryClient.setQueryData(threadKey(thread.id), thread);
  refreshMyThreads();
}

/** A thread as its author opens it, which marks the replies on screen as read. */
export function useOwnThread(threadId) {
  const query = useThread(threadId, { persist: true });
  const { mutate: markRead } = useMutation({
    mutationFn: markThreadRead,
    onSuccess: () => Promise.all([refreshMyThreads(), refreshAccount()]),
  });

  const unreadUpTo = useIsFocused() && query.data?.hasUnreadReply && query.data.lastMessage.id;
  useEffect(() => {
    if (unreadUpTo) markRead({ threadId, messageId: unreadUpTo });
  }, [markRead, threadId, unreadUpTo]);

  return query;
}
