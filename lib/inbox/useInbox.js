import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { patchAccount } from '../account/useAccount';
import { queryClient } from '../cache/queryClient';
import { useRefetchOnFocus } from '../cache/useRefetchOnFocus';
import { fetchNotices, markReadUpTo } from './inboxRepository';
import { useUnreadCount } from './useUnreadCount';

const queryKey = ['inbox'];

const refreshInbox = () => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });

function showAsRead(unreadNotifications) {
  patchAccount(() => ({ unreadNotifications }));
  refreshInbox();
}

/** Seeing the inbox reads it. What was unread keeps `isNew` until the screen is closed. */
export function useInbox() {
  const query = useRefetchOnFocus(
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam, signal }) => fetchNotices(pageParam, { signal }),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
      meta: { persist: true },
    }),
  );
  const notices = query.data?.pages.flatMap((page) => page.notices) ?? [];
  const unreadIds = notices.filter((notice) => !notice.readAt).map((notice) => notice.id);

  const [firstNewId, setFirstNewId] = useState(Infinity);
  if (unreadIds.at(-1) < firstNewId) setFirstNewId(unreadIds.at(-1));

  // The bell hears of a push first.
  const bellCount = useUnreadCount();
  useEffect(() => {
    if (bellCount > 0) refreshInbox();
  }, [bellCount]);

  const { mutate: markRead } = useMutation({ mutationFn: markReadUpTo, onSuccess: showAsRead });
  const lastSeenId = useIsFocused() && query.isSuccess && unreadIds[0];
  useEffect(() => {
    if (lastSeenId) markRead(lastSeenId);
  }, [lastSeenId, markRead]);

  return { query, notices: notices.map((notice) => ({ ...notice, isNew: notice.id >= firstNewId })) };
}
