import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../feedback/askToConfirm';
import { toast, toastError } from '../feedback/toast';
import { useFormat } from '../format/useFormat';
import { addToWallet } from './addToWallet';
import { returnTicket } from './ticketsRepository';
import { refreshAfterBooking } from './useCheckout';

export const useAddToWallet = () => useMutation({ mutationFn: addToWallet, onError: toastError });

export function useReturnTicket(ticket, priceCents) {
  const { t } = useTranslation(undefined, { keyPrefix: 'tickets.return' });
  const amount = useFormat().money(priceCents);

  async function askThenReturn() {
    const message = t(priceCents ? 'paid' : 'free', { amount });
    if (!(await askToConfirm({ title: t('title'), message, confirmLabel: t('confirm'), danger: true }))) return;
    await returnTicket(ticket.id);
    await refreshAfterBooking();
    toast(t('done'));
  }

  return useMutation({ mutationFn: askThenReturn, onError: toastError });
}
