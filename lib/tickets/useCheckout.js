import { useMutation } from '@tanstack/react-query';
import { use } from 'react';
import { refreshAccount } from '../account/useAccount';
import { AppError } from '../AppError';
import { queryClient } from '../cache/queryClient';
import { ConfirmPayment } from '../payments/ConfirmPayment';
import { buyTickets } from './buyTickets';
import { refreshOrders } from './storedTickets';
import { forgetPurchase } from './unfinishedPurchase';

/** After seats have changed hands: the tickets are stored before this resolves, and whatever shows seats follows. */
export async function refreshAfterBooking() {
  await refreshAccount();
  await refreshOrders();
  for (const name of ['event', 'invitation', 'results']) queryClient.invalidateQueries({ queryKey: [name] });
}

/** `buy(quantity)`. A double tap, or a retry after a lost reply, buys once. */
export function useCheckout(event, onPaid) {
  const confirm = use(ConfirmPayment);
  const mutationKey = ['checkout', event.id];

  async function attempt(quantity) {
    const order = await buyTickets(event, quantity, confirm);
    if (order.status === 'pending') throw new AppError('payment_unconfirmed');
    await forgetPurchase();
    if (order.status !== 'paid') throw new AppError(`payment_${order.failure ?? 'expired'}`);
    await refreshAfterBooking();
    return order;
  }

  const { mutate, isPending, error, variables } = useMutation({
    mutationKey,
    mutationFn: attempt,
    onError: () => void refreshAfterBooking(),
  });
  const buy = (quantity) => queryClient.isMutating({ mutationKey }) || mutate(quantity, { onSuccess: onPaid });
  return { buy, buying: isPending ? variables : null, error };
}
