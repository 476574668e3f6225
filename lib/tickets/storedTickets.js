import { createMirror } from '../cache/mirror';
import { fetchOrders, settleOrder } from './ticketsRepository';

// The app may have been closed in the middle of a payment.
async function fetchSettledOrders() {
  const orders = await fetchOrders();
  const pending = orders.filter(({ status }) => status === 'pending');
  if (pending.length === 0) return orders;
  await Promise.allSettled(pending.map(({ id }) => settleOrder(id)));
  return fetchOrders();
}

export const {
  refresh: refreshOrders,
  useItems: useStoredOrders,
  useList: useOrders,
  useUpkeep: useTicketsUpkeep,
} = createMirror({
  name: 'tickets',
  fetchItems: fetchSettledOrders,
  stampOf: (account) => account.ticketsStamp ?? '',
});
