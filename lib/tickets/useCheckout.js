import { useMutation } from '@tanstack/react-query';
import { use, useRef } from 'react';
import { refreshAccount } from '../account/useAccount';
import { AppError } from '../AppError';
import { queryClient } from '../cache/queryClient';
import { ConfirmPayment } from '../payments/ConfirmPayment';
import { usePaymentRedirect } from '../payments/usePaymentRedirect';
import { buyTickets, resolveClosedPayment } from './buyTickets';
import { refreshOrders } from './storedTickets';
import { forgetPurchase } from './unfinishedPurchase';

/** After seats have changed hands: the tickets are stored before this resolves, and whatever shows seats follows. */
export async function refreshAfterBooking() {
  await refreshAccount();
  await refreshOrders();
  for (const name of ['event', 'invitation', 'results']) queryClient.invalidateQueries({ queryKey: [name] });
}

/**
 * `startCheckout(quantity)` is idempotent: a double tap, or a retry after a lost response, creates one order.
 * `activeQuantity` is the quantity being bought, or null while no checkout is in progress.
 */
export function useCheckout(event, onPaid) {
  const confirm = use(ConfirmPayment);
  const mutationKey = ['checkout', event.id];
  const lastOrder = useRef(null);

  async function runCheckout({ quantity, closedOrderId }) {
    const order = closedOrderId
      ? await resolveClosedPayment(closedOrderId)
      : await buyTickets(event, quantity, confirm);
    lastOrder.current = order;
    if (order.status === 'pending') throw new AppError('payment_unconfirmed');
    await forgetPurchase();
    if (order.status !== 'paid') throw new AppError(`payment_${order.failure ?? 'expired'}`);
    await refreshAfterBooking();
    return order;
  }

  const checkout = useMutation({
    mutationKey,
    mutationFn: runCheckout,
    onError: () => void refreshAfterBooking(),
  });

  function runCheckoutIfIdle(variables) {
    if (queryClient.isMutating({ mutationKey })) return;
    checkout.mutate(variables, { onSuccess: onPaid });
  }

  // On Android the payment page can outlive `confirm()`, and redirect to the app later.
  usePaymentRedirect(() => {
    const order = lastOrder.current;
    if (order?.status === 'pending') runCheckoutIfIdle({ quantity: order.quantity, closedOrderId: order.id });
  });

  return {
    startCheckout: (quantity) => runCheckoutIfIdle({ quantity }),
    activeQuantity: checkout.isPending ? checkout.variables.quantity : null,
    error: checkout.error,
  };
}
