import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../../../lib/feedback/askToConfirm';
import { toastError } from '../../../lib/feedback/toast';
import { deleteDraft } from '../../../lib/hosting/hostingRepository';
import { refreshEveryList } from '../../../lib/hosting/useHostedEvents';
import { Button } from '../../ui/Button';

export function DeleteDraftButton({ eventId, onDeleted }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting' });
  const deleting = useMutation({ mutationFn: deleteDraft, onSuccess: refreshEveryList, onError: toastError });

  async function confirm() {
    const question = { ...t('questions.deleteDraft', { returnObjects: true }), danger: true };
    if (await askToConfirm(question)) deleting.mutate(eventId, { onSuccess: onDeleted });
  }

  return (
    <Button
      kind="plain"
      tone="bad"
      icon={Trash}
      label={t('form.deleteDraft')}
      busy={deleting.isPending}
      onPress={confirm}
    />
  );
}
