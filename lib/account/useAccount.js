import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { queryClient } from '../cache/queryClient';
import { selectUser } from '../store/sessionSlice';
import { currentUserId } from '../store/store';
import { fetchAccount } from './accountRepository';
import { signOut } from './session';

const accountKey = (userId = currentUserId()) => ['account', userId];

async function fetchAccountOrLeave() {
  try {
    return await fetchAccount();
  } catch (error) {
    if (error.code === 'account_gone') signOut();
    throw error;
  }
}

export const useUser = () => useSelector(selectUser);

/** The query of `my_account`. With `select`, a component redraws only when its own part changes. */
export function useAccount(select, options) {
  const user = useUser();
  return useQuery({
    queryKey: accountKey(user?.id),
    queryFn: fetchAccountOrLeave,
    enabled: Boolean(user),
    // Every card's heart observes this query; scrolling must not refetch it.
    refetchOnMount: false,
    retryOnMount: false,
    select,
    meta: { persist: true },
    ...options,
  });
}

/** For the one observer that refreshes a saved account at launch. */
export const useFreshAccount = () => useAccount(undefined, { refetchOnMount: 'always' });

const selectProfile = (account) => account.profile;

export const useProfileQuery = () => useAccount(selectProfile);

/** Falsy for a visitor, and until a new person has set theirs up. */
export const useProfile = () => useProfileQuery().data;

export const currentAccount = () => queryClient.getQueryData(accountKey());

export const refreshAccount = () => queryClient.invalidateQueries({ queryKey: accountKey() });

/** Merges `change(account)` into the cached account, for what the app already knows to be true. */
export function patchAccount(change) {
  queryClient.setQueryData(accountKey(), (account) => account && { ...account, ...change(account) });
  // A reply that is on its way was written before this change.
  if (queryClient.isFetching({ queryKey: accountKey() })) refreshAccount();
}

export const showProfile = (profile) => patchAccount(() => ({ profile }));
