import { postWebhook } from '../../dev/fakes/payments/webhooks.js';
import { expectBalancedBooks } from '../helpers/audit.js';
import { backend, sql } from '../helpers/backend.js';
import { mailsTo } from '../helpers/delivery.js';
import { createEvent } from '../helpers/events.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { drainJobs } from '../helpers/jobs.js';
import {
  buy,
  healProvider,
  paymentOf,
  placeOrder,
  refundsOf,
  settle,
  startCheckout,
  tellProvider,
  ticketsOf,
  tryCard,
} from '../helpers/payments.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

const crowd = [];

beforeAll(async () => {
  while (crowd.length < 200) crowd.push(...(await Promise.all(Array.from({ length: 10 }, () => createGuest()))));
});
afterEach(healProvider);

const waitingSessions = () =>
  sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Holds back every write to orders until several calls are waiting, so that they overlap on any machine. */
async function race(calls) {
  await drainJobs();
  let outcomes;
  await sql.begin(async (gate) => {
    await gate`lock table orders in share mode`;
    outcomes = Promise.all(calls.map((call) => call().catch(({ code }) => ({ status: code }))));
    await waitUntil(async () => (await waitingSessions()).length >= Math.min(calls.length, 5));
  });
  const tally = {};
  for (const { status = 'done' } of await outcomes) tally[status] = (tally[status] ?? 0) + 1;
  await drainJobs();
  return tally;
}

test.each([0, 1500])('20 simultaneous orders for the last 2 seats at %i cents: one succeeds', async (price) => {
  const event = await createEvent({ price_cents: price, capacity: 2 });
  expect(await race(crowd.slice(0, 20).map((guest) => () => buy(guest, event, 2)))).toEqual({ paid: 1, sold_out: 19 });
  await expectBalancedBooks(event);
});

test('200 simultaneous buyers for 50 seats get exactly 50', async () => {
  const event = await createEvent({ price_cents: 1500, capacity: 50 });
  expect(await race(crowd.map((guest) => () => buy(guest, event)))).toEqual({ paid: 50, sold_out: 150 });
  expect(await expectBalancedBooks(event)).toBe(50 * 1380);
});

test('the app’s confirmation and the same webhook twice, all at once, give one set of tickets and one mail', async () => {
  await tellProvider('webhooks', { mode: 'drop' });
  const guest = await createGuest();
  const order = await startCheckout(guest, await createEvent({ price_cents: 1500 }), 2);
  await tryCard(order);
  const { id } = await paymentOf(order);
  const webhook = () => postWebhook(backend, { type: 'intent', id });

  expect(await race([() => settle(guest, order), webhook, webhook])).toEqual({ paid: 1, 200: 2 });
  expect(await ticketsOf(guest, order)).toHaveLength(2);
  expect(await mailsTo(guest)).toHaveLength(1);
});

test('simultaneous orders by one person stop at ten free tickets', async () => {
  const event = await createEvent();
  const order = () => placeOrder(crowd[0], event, 6);
  expect(await race([order, order, order])).toEqual({ paid: 1, free_ticket_limit: 2 });
});

test('a ticket refunded three times at once is refunded once', async () => {
  const organiser = await createOrganiser();
  const event = await createEvent({ organiser, price_cents: 1500 });
  const order = await buy(crowd[0], event, 3);
  const [ticket] = await ticketsOf(crowd[0], order);
  const refund = () => organiser.invoke('orders/refund-ticket', { ticketId: ticket.id });

  expect(await race([refund, refund, refund])).toEqual({ done: 3 });
  expect(await refundsOf(order)).toEqual([1500]);
  await expectBalancedBooks(event);
});

test('cancelling twice while payments land leaves no ticket, and refunds each payment once', async () => {
  await tellProvider('webhooks', { mode: 'drop' });
  const organiser = await createOrganiser();
  const event = await createEvent({ organiser, price_cents: 1500 });
  const buyers = crowd.slice(0, 6);
  await buy(crowd[6], event);
  const orders = await Promise.all(buyers.map((guest) => startCheckout(guest, event)));
  await Promise.all(orders.map((order) => tryCard(order)));
  const cancel = () => organiser.invoke('orders/cancel-event', { eventId: event.id });

  const tally = await race([cancel, cancel, ...buyers.map((guest, place) => () => settle(guest, orders[place]))]);
  expect(tally).not.toHaveProperty('server_error');
  expect(await Promise.all(orders.map(refundsOf))).toEqual(orders.map(() => [1500]));
  expect(await expectBalancedBooks(event)).toBe(0);
});
