import { expectBalancedBooks } from '../helpers/audit.js';
import { refusalOf, service, sql } from '../helpers/backend.js';
import { createEvent, giveTickets } from '../helpers/events.js';
import { drainJobs, runJobs } from '../helpers/jobs.js';
import {
  ageOrder,
  buy,
  endEvent,
  healProvider,
  orderRow,
  payoutsOf,
  placeOrder,
  refundsOf,
  seatsLeft,
  settle,
  startCheckout,
  tellProvider,
  tryCard,
} from '../helpers/payments.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

let organiser, guest, event;

beforeEach(async () => {
  [organiser, guest] = await Promise.all([createOrganiser(), createGuest()]);
  event = await createEvent({ organiser, price_cents: 1500, capacity: 100 });
});
afterEach(healProvider);

const spoil = (operation, mode, times) => tellProvider('fault', { operation, mode, times });
const failingTransfers = () => sql`select * from private.failing_transfers where event_id = ${event.id}`;
const unpaidTransfers = () => sql`select * from private.unpaid_transfers where event_id = ${event.id}`;

/** One ticket of three, so that the provider would accept the same refund a second time. */
async function refundOneOfThree() {
  const [ticket] = await giveTickets(guest, event, 3);
  await organiser.invoke('orders/refund-ticket', { ticketId: ticket.id });
  await drainJobs();
  return { id: ticket.order_id };
}

describe('at checkout', () => {
  test.each(['fail', 'lose_reply'])('opening a payment can be retried after "%s"', async (mode) => {
    const order = await placeOrder(guest, event);
    const open = () => guest.invoke('orders/pay', { orderId: order.id });
    await spoil('create_intent', mode, 1);
    expect(await refusalOf(open())).toBe('payments_unavailable');

    await tryCard(await open());
    expect(await settle(guest, order)).toMatchObject({ status: 'paid' });
    expect(await tellProvider('list', { type: 'intent', reference: order.id })).toHaveLength(1);
  });

  test('a call that hangs is given up, and holds up no other buyer meanwhile', async () => {
    const [other, order] = await Promise.all([createGuest(), placeOrder(guest, event)]);
    await tellProvider('fault', { operation: 'create_intent', mode: 'hang', about: order.id });
    const stuck = refusalOf(guest.invoke('orders/pay', { orderId: order.id }));

    expect(await Promise.race([stuck, buy(other, event)])).toMatchObject({ status: 'paid' });
    expect(await stuck).toBe('payments_unavailable');
    await guest.invoke('orders/abandon', { orderId: order.id });
    expect(await seatsLeft(event)).toBe(99);
  });

  test('seats come back on time during an outage, and the order is closed after it', async () => {
    const order = await startCheckout(guest, event);
    await spoil('read_intent', 'fail');
    await spoil('cancel_intent', 'fail');
    expect(await refusalOf(settle(guest, order))).toBe('payments_unavailable');
    await ageOrder(order, 16);
    await runJobs();
    expect(await seatsLeft(event)).toBe(100);

    await healProvider();
    expect(await orderRow(order)).toMatchObject({ status: 'failed' });
    expect(await tryCard(order)).toEqual({ status: 'cancelled' });
  });
});

describe.each(['fail', 'lose_reply', 'repeat', 'reject'])('after "%s" and a lapse of idempotency keys', (mode) => {
  async function recover() {
    await tellProvider('lapse-keys');
    await healProvider();
    expect(await unpaidTransfers()).toHaveLength(0);
  }

  test('a refund is sent once', async () => {
    await spoil('create_refund', mode);
    const order = await refundOneOfThree();
    await recover();
    expect(await refundsOf(order)).toEqual([1500]);
  });

  test('a payout is sent once', async () => {
    await spoil('create_payout', mode);
    await giveTickets(guest, event);
    await endEvent(event, 49);
    await runJobs();
    await recover();
    expect(await payoutsOf(event)).toEqual([1380]);
  });
});

test.each(['succeeded', 'failed'])(
  'a refund is awaited while pending, and paid once after it has %s',
  async (status) => {
    await spoil('create_refund', 'stay_pending');
    const order = await refundOneOfThree();
    await tellProvider('lapse-keys');
    await healProvider();
    const [owed] = await unpaidTransfers();
    const attempts = await tellProvider('list', { type: 'refund', reference: owed.id });
    expect(attempts).toMatchObject([{ status: 'pending' }]);

    await tellProvider('change', { type: 'refund', id: attempts[0].id, changes: { status } });
    await runJobs({ retry: true });
    expect(await refundsOf(order)).toEqual([1500]);
    expect(await unpaidTransfers()).toHaveLength(0);
  },
);

test('a refund that keeps failing is shown to staff, who can have it tried again', async () => {
  await spoil('create_refund', 'reject');
  const order = await refundOneOfThree();
  expect(await failingTransfers()).toHaveLength(0);
  await runJobs({ retry: true });
  await runJobs({ retry: true });
  const [stuck] = await failingTransfers();
  expect(stuck).toMatchObject({ kind: 'refund', amount_cents: 1500, attempts: 3, last_error: 'Refused by the bank' });

  await tellProvider('behave');
  await sql`select private.retry_transfer('refund', ${stuck.id})`;
  await drainJobs();
  expect(await refundsOf(order)).toEqual([1500]);
  expect(await failingTransfers()).toHaveLength(0);
  const calls = (await tellProvider('calls')).filter(({ input }) => input.reference === stuck.id);
  expect(calls.slice(-2).map(({ operation }) => operation)).toEqual(['find_refunds', 'create_refund']);
});

test('two workers that are each given every refund of a cancellation double none', async () => {
  for (let order = 0; order < 16; order++) await giveTickets(guest, event, 2);
  await drainJobs();
  await sql.begin(async (transaction) => {
    await transaction`select private.cancel_event(${event.id})`;
    await transaction`select private.enqueue(kind, payload) from private.outbox where kind = 'refund'`;
  });
  await Promise.all([service.invoke('jobs/drain'), service.invoke('jobs/drain')]);
  await drainJobs();

  expect(await expectBalancedBooks(event)).toBe(0);
  expect(await unpaidTransfers()).toHaveLength(0);
});
