import assert from 'node:assert/strict';
import { feeOf } from '../../supabase/functions/_shared/rules/money.js';
import { sql } from './backend.js';
import { tellProvider } from './payments.js';

const total = (rows, amountOf) => rows.reduce((sum, row) => sum + amountOf(row), 0);

/** By payment id: what the provider charged, less what it has refunded. */
async function keptByProvider() {
  const succeeded = (type) => tellProvider('list', { type, status: 'succeeded' });
  const kept = new Map((await succeeded('intent')).map(({ id, amountCents }) => [id, amountCents]));
  for (const { destination, amountCents } of await succeeded('refund')) {
    kept.set(destination, kept.get(destination) - amountCents);
  }
  return kept;
}

/** Checks an event's seats and money against the provider's books once the jobs have run. Returns the net. */
export async function expectBalancedBooks({ id }) {
  const [event] = await sql`
    select capacity, sold_count, private.held_seats(id) as held, private.payout_state(events) as payout
    from events where id = ${id}`;
  const orders = await sql`
    select orders.*,
      (select count(*)::int from tickets where order_id = orders.id and status in ('valid', 'used')) as live_tickets
    from orders where event_id = ${id}`;
  const kept = await keptByProvider();
  const keptFor = (order) => kept.get(order.payment_intent_id) ?? 0;

  assert.ok(event.sold_count + event.held <= event.capacity, 'More seats are sold and held than exist');
  const liveTickets = total(orders, (order) => order.live_tickets);
  assert.equal(event.sold_count, liveTickets, 'The sold count is not that of the live tickets');

  const isSquare = (order) =>
    keptFor(order) === (order.live_tickets * order.amount_cents) / order.quantity &&
    (order.status === 'paid') === Boolean(order.live_tickets);
  for (const order of orders) assert.ok(isSquare(order), `${keptFor(order)} is kept for ${JSON.stringify(order)}`);

  const fulfilled = orders.filter((order) => order.paid_at);
  const fees = total(fulfilled, (order) => order.fee_cents);
  const feesDue = total(orders, (order) => feeOf(keptFor(order)));
  assert.equal(fees, feesDue, 'The fees are not 8% of what is kept');
  assert.equal(fees + event.payout.amountCents, total(orders, keptFor), 'Charged − refunded is not fee + net');
  return event.payout.amountCents;
}
