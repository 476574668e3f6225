import { randomUUID } from 'node:crypto';
import { backend, sql, visitor } from './backend.js';
import { noticesOf } from './delivery.js';
import { runJobs } from './jobs.js';

async function postToFake(path, body) {
  const response = await fetch(`${backend.fakesUrl}/payments/${path}`, { method: 'POST', body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`The payment fake refused ${path}: ${await response.text()}`);
  return response.json();
}

/** Steers or inspects the fake provider. The commands are in dev/fakes/payments/controls.js. */
export const tellProvider = (command, input = {}) => postToFake(`control/${command}`, input);

/** What the payment sheet does. `outcome` is success, decline, processing, timeout or timeout_charged. */
export const tryCard = ({ clientSecret }, outcome = 'success') => postToFake('confirm', { clientSecret, outcome });

export async function placeOrder(buyer, event, quantity = 1, more = {}) {
  const input = { eventId: event.id, quantity, requestId: randomUUID(), ...more };
  return (await buyer.invoke('orders/create', input)).order;
}

/** A pending order whose payment sheet is open. */
export async function startCheckout(buyer, event, quantity) {
  const order = await placeOrder(buyer, event, quantity);
  return { ...order, ...(await buyer.invoke('orders/pay', { orderId: order.id })) };
}

export const settle = async (buyer, { id }) => (await buyer.invoke('orders/settle', { orderId: id })).order;

/** Books as the app does, paying if there is something to pay, and returns the order as it ends. */
export async function buy(buyer, event, quantity, outcome) {
  const order = await placeOrder(buyer, event, quantity);
  if (order.status !== 'pending') return order;
  await tryCard(await buyer.invoke('orders/pay', { orderId: order.id }), outcome);
  return settle(buyer, order);
}

/** Makes an order this many minutes old. */
export const ageOrder = ({ id }, minutes) =>
  sql`update orders set created_at = now() - make_interval(mins => ${minutes}) where id = ${id}`;

export const seatsLeft = async (event) => (await visitor.rpc('event_detail', { event_id: event.id })).seatsLeft;

/** Moves an event into the past, so that it ended this many hours ago. */
export const endEvent = ({ id }, hours) => sql`
  update events
  set start_at = now() - make_interval(hours => ${hours + 3}), end_at = now() - make_interval(hours => ${hours})
  where id = ${id}`;

export const payoutState = async ({ id }) =>
  (await sql`select private.payout_state(events) from events where id = ${id}`)[0].payout_state;

export const orderRow = async ({ id }) => (await sql`select * from orders where id = ${id}`)[0];

/** An order's tickets, as their holder reads them. */
export async function ticketsOf(holder, { id }) {
  const { data } = await holder.client.from('tickets').select().eq('order_id', id).order('serial').throwOnError();
  return data;
}

/** The data of each notice of this kind in someone's inbox. */
export const toldOf = async (person, kind) =>
  (await noticesOf(person)).filter((notice) => notice.kind === kind).map(({ data }) => data);

export const paymentOf = async ({ id }) => (await tellProvider('list', { type: 'intent', reference: id }))[0];

/** The amounts that the provider has really sent to a payment (`refund`) or to an account (`payout`). */
async function amountsSent(type, destination) {
  const transfers = await tellProvider('list', { type, destination, status: 'succeeded' });
  return transfers.map(({ amountCents }) => amountCents);
}

export const refundsOf = async (order) => amountsSent('refund', (await orderRow(order)).payment_intent_id);

export const accountIdOf = async ({ id }) =>
  (await sql`select payout_account_id from profiles where id = ${id}`)[0].payout_account_id;

export const payoutsOf = async (event) => amountsSent('payout', await accountIdOf({ id: event.organiser_id }));

/** Ends every planned fault, and lets the jobs that they held up finish. */
export async function healProvider() {
  await tellProvider('behave');
  await runJobs({ retry: true });
}
