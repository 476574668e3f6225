import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../cache/queryClient';
import { askToConfirm } from '../feedback/askToConfirm';
import { toast, toastError } from '../feedback/toast';
import { blockOrganiser } from './blocksRepository';

/** `block(organiser, { onBlocked })` asks first. It is for members: see `useAsMember`. */
export function useBlockOrganiser() {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety.block' });
  const { mutate } = useMutation({
    mutationFn: ({ id }) => blockOrganiser(id),
    onSuccess(_, { name }) {
      // Any list, count or map may have held one of their events.
      queryClient.invalidateQueries();
      toast(t('done', { name }));
    },
    onError: toastError,
  });

  return async (organiser, { onBlocked } = {}) => {
    const agreed = await askToConfirm({
      title: t('question', { name: organiser.name }),
      message: t('effect'),
      confirmLabel: t('confirm'),
      danger: true,
    });
    if (agreed) mutate(organiser, { onSuccess: () => onBlocked?.() });
  };
}
