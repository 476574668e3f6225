import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../feedback/askToConfirm';
import { toast, toastError } from '../feedback/toast';
import { useFormat } from '../format/useFormat';
import { cancelEvent, previewCancellation } from './hostingRepository';
import { refreshEveryList } from './useHostedEvents';

/** Names how many people and how much money a cancellation touches, and cancels if the organiser agrees. */
export function useCancelEvent(eventId) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.cancel' });
  const format = useFormat();

  function effectOf({ people, tickets, refundCents }) {
    if (people === 0) return t('nobody');
    const voided = t('people', { count: people, tickets: t('tickets', { count: tickets }) });
    return refundCents === 0 ? voided : `${voided} ${t('refund', { amount: format.money(refundCents) })}`;
  }

  return useMutation({
    async mutationFn() {
      const agreed = await askToConfirm({
        title: t('title'),
        message: `${effectOf(await previewCancellation(eventId))} ${t('final')}`,
        confirmLabel: t('confirm'),
        cancelLabel: t('keep'),
        danger: true,
      });
      if (!agreed) return;
      await cancelEvent(eventId);
      refreshEveryList();
      toast(t('done'));
    },
    onError: toastError,
  });
}
