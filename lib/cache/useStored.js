import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectUser } from '../store/sessionSlice';
import { currentUserId } from '../store/store';
import { readStored, writeStored } from './accountStorage';
import { queryClient } from './queryClient';

const storedQuery = (name, userId) => ({
  queryKey: ['stored', userId, name],
  queryFn: () => readStored(name),
  staleTime: 'static',
});

/** A value kept on the device for this account, safe from cache eviction: undefined while it is read, null if unset. */
export function useStored(name) {
  return useQuery(storedQuery(name, useSelector(selectUser)?.id)).data;
}

/** Resolves to the value that `useStored(name)` returns, for use outside a component. */
export const getStoredValue = (name) => queryClient.ensureQueryData(storedQuery(name, currentUserId()));

/** Replaces a stored value with `change(current)`; null removes it. */
export async function updateStored(name, change) {
  const owner = currentUserId();
  const query = storedQuery(name, owner);
  await queryClient.ensureQueryData(query);
  if (currentUserId() === owner) await writeStored(name, queryClient.setQueryData(query.queryKey, change));
}
