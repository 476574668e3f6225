import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { use, useRef } from 'react';
import { refreshAccount } from '../account/useAccount';
import { AppError } from '../AppError';
import { queryClient } from '../cache/queryClient';
import { ConfirmPayment } from '../payments/ConfirmPayment';
import { buyTickets } from './buyTickets';
import { refreshOrders } from './storedTickets';

/** After seats have changed hands: the tickets are stored before this resolves, and whatever shows seats follows. */
export async function refreshAfterBooking() {
  await refreshAccount();
  await refreshOrders();
  for (const name of ['event', 'invitation', 'results']) queryClient.invalidateQueries({ queryKey: [name] });
}

/** `buy(quantity)`. A double tap, or a retry after a lost reply, repeats the same request and so buys once. */
export function useCheckout(event, onPaid) {
  const confirm = use(ConfirmPayment);
  const unfinished = useRef(null);
  const mutationKey = ['checkout', event.id];

  async function attempt(quantity) {
    const resumed = unfinished.current?.quantity === quantity;
    if (!resumed) unfinished.current = { quantity, requestId: randomUUID() };
    const order = await buyTickets(event, { ...unfinished.current, resumed }, confirm);
    if (order.status === 'pending') throw new AppError('payment_unconfirmed');
    unfinished.current = null;
    if (order.status !== 'paid') throw new AppError(`payment_${order.failure ?? 'expired'}`);
    await refreshAfterBooking();
    return order;
  }

  const { mutate, isPending, error, variables } = useMutation({
    mutationKey,
    mutationFn: attempt,
    onError: () => queryClient.invalidateQueries({ queryKey: ['event', event.id] }),
  });
  const buy = (quantity) => queryClient.isMutating({ mutationKey }) || mutate(quantity, { onSuccess: onPaid });
  return { buy, buying: isPending ? variables : null, error };
}
