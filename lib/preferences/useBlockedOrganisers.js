import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from '../cache/queryClient';
import { toastError } from '../feedback/toast';
import { fetchBlockedOrganisers, unblockOrganiser } from '../safety/blocksRepository';

const queryKey = ['blockedOrganisers'];

export const useBlockedOrganisers = () =>
  useQuery({ queryKey, queryFn: fetchBlockedOrganisers, meta: { persist: true } });

export const useUnblock = () =>
  useMutation({
    mutationFn: unblockOrganiser,
    onSuccess(_, organiserId) {
      queryClient.setQueryData(queryKey, (blocked) => blocked?.filter(({ id }) => id !== organiserId));
      // Their events belong again in any list, count or map.
      queryClient.invalidateQueries();
    },
    onError: toastError,
  });
