import { randomUUID } from 'node:crypto';
import { backend, sql } from './backend.js';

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

export const orderRow = async ({ id }) => (await sql`select * from orders where id = ${id}`)[0];

/** An order's tickets, as their holder reads them. */
export async function ticketsOf(holder, { id }) {
  const { data } = await holder.client.from('tickets').select().eq('order_id', id).order('serial').throwOnError();
  return data;
}

export const noticesOf = async (person, kind) =>
  (await sql`select data from notifications where user_id = ${person.id} and kind = ${kind} order by id`).map(
    ({ data }) => data,
  );

export const paymentOf = async ({ id }) => (await tellProvider('list', { type: 'intent', reference: id }))[0];

/** The amounts that the provider has really sent to a payment (`refund`) or to an account (`payout`). */
export async function amountsSent(type, destination) {
  const transfers = await tellProvider('list', { type, destination, status: 'succeeded' });
  return transfers.map(({ amountCents }) => amountCents);
}

export const refundsOf = async (order) => amountsSent('refund', (await orderRow(order)).payment_intent_id);
