import { useMutation, useQuery } from '@tanstack/react-query';
import { useRefetchOnFocus } from '../cache/useRefetchOnFocus';
import { deleteAccount, previewDeletion } from './deletionRepository';
import { signOut } from './session';
import { refreshAccount, useUser } from './useAccount';

/** Not kept once its screen closes: nobody should decide on old figures. */
export function useDeletionPreview() {
  const user = useUser();
  return useRefetchOnFocus(
    useQuery({ queryKey: ['deletionPreview', user?.id], queryFn: previewDeletion, enabled: Boolean(user), gcTime: 0 }),
  );
}

export const useDeleteAccount = (onDeleted) =>
  useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await signOut();
      onDeleted();
    },
    // If only the reply was lost, this finds the account gone and signs out.
    onError: () => void refreshAccount(),
  });
