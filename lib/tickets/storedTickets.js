import { createMirror } from '../cache/mirror';
import { queryClient } from '../cache/queryClient';
import { fetchOrders, settleOrder } from './ticketsRepository';

// The app may have been closed in the middle of a payment.
async function fetchSettledOrders() {
  const orders = await fetchOrders();
  const pending = orders.filter(({ status }) => status === 'pending');
  if (pending.length === 0) return orders;
  await Promise.allSettled(pending.map(({ id }) => settleOrder(id)));
  return fetchOrders();
}

// A refund takes the address out of the pages that were saved while the ticket stood.
function forgetLostAddresses(orders) {
  const lost = new Set(orders.filter(({ event }) => !event.venue).map(({ eventId }) => eventId));
  queryClient.setQueriesData(
    { predicate: ({ state: { data } }) => Boolean(data?.venue) && lost.has(data.id) },
    (event) => ({
      ...event,
      venue: null,
      holdsTicket: false,
    }),
  );
  return orders;
}

export const {
  refresh: refreshOrders,
  useItems: useStoredOrders,
  useList: useOrders,
  useUpkeep: useTicketsUpkeep,
} = createMirror({
  name: 'tickets',
  fetchItems: () => fetchSettledOrders().then(forgetLostAddresses),
  stampOf: (account) => account.ticketsStamp ?? '',
});
