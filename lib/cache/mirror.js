import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { currentAccount, useAccount } from '../account/useAccount';
import { isPassing } from '../AppError';
import { useOnline } from '../backend/connection';
import { updateSavedPages } from '../events/savedPages';
import { currentUserId } from '../store/store';
import { queryClient } from './queryClient';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { updateStored, useStored } from './useStored';

const NOTHING = [];

/**
 * A member's list of things with an `event`, which must open offline, even if its screen was never visited. It is
 * stored apart from the cache, as `{ stamp, items }`, and fetched again whenever `stampOf(account)` changes.
 * An empty list has an empty stamp.
 */
export function createMirror({ name, fetchItems, stampOf }) {
  const query = {
    queryKey: [name],
    async queryFn({ signal }) {
      const [owner, account] = [currentUserId(), currentAccount()];
      const items = await fetchItems();
      if (signal.aborted || currentUserId() !== owner) return null;
      updateSavedPages(items.map(({ event }) => event));
      await updateStored(name, () => ({ stamp: account ? stampOf(account) : null, items }));
      return null;
    },
  };

  async function refresh() {
    await queryClient.cancelQueries(query);
    await queryClient.prefetchQuery({ ...query, staleTime: 0 });
  }

  const useItems = () => useStored(name)?.items;

  /** The stored items in the shape of a query, refreshed each time the screen shows. */
  function useList() {
    const items = useItems();
    const isEmpty = useAccount(stampOf).data === '';
    const { error, isFetching, refetch } = useRefetchOnFocus(useQuery(query));
    const data = items ?? (isEmpty ? NOTHING : undefined);
    return { data, error: data && !isPassing(error) ? null : error, isFetching, refetch };
  }

  function useUpkeep() {
    const stored = useStored(name);
    const stamp = useAccount(stampOf).data;
    const isBehind =
      useOnline() && stored !== undefined && stamp !== undefined && stamp !== (stored ? stored.stamp : '');
    useEffect(() => {
      if (isBehind) refresh();
    }, [isBehind, stamp]);
  }

  return { refresh, useItems, useList, useUpkeep };
}
