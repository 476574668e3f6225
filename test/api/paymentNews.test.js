import { postWebhook } from '../../dev/fakes/payments/webhooks.js';
import { expectBalancedBooks } from '../helpers/audit.js';
import { backend, refusalOf, visitor } from '../helpers/backend.js';
import { createEvent } from '../helpers/events.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { drainJobs, runJobs } from '../helpers/jobs.js';
import {
  ageOrder,
  buy,
  healProvider,
  orderRow,
  paymentOf,
  refundsOf,
  settle,
  startCheckout,
  tellProvider,
  ticketsOf,
  toldOf,
  tryCard,
} from '../helpers/payments.js';
import { createGuest } from '../helpers/people.js';

let guest, event, order, announcement;

beforeEach(async () => {
  await tellProvider('webhooks', { mode: 'hold' });
  guest = await createGuest();
  event = await createEvent({ price_cents: 1500, capacity: 2 });
  order = await startCheckout(guest, event, 2);
  announcement = { type: 'intent', id: (await paymentOf(order)).id };
});
afterEach(healProvider);

const alterPayment = (changes) => tellProvider('change', { ...announcement, changes });

async function payAtMinute14AndWaitUntil16() {
  await alterPayment({ status: 'succeeded', paidAt: new Date(Date.now() - 2 * 60_000) });
  await ageOrder(order, 16);
}

async function expectTickets() {
  expect(await ticketsOf(guest, order)).toHaveLength(2);
  expect(await toldOf(guest, 'purchase')).toHaveLength(1);
  await expectBalancedBooks(event);
}

async function expectOneRefundAndNoTicket(amountCents = 3000) {
  await drainJobs();
  expect(await orderRow(order)).toMatchObject({ status: 'failed' });
  expect(await ticketsOf(guest, order)).toEqual([]);
  expect(await refundsOf(order)).toEqual([amountCents]);
  expect(await toldOf(guest, 'late_payment_refund')).toMatchObject([{ amountCents }]);
  await expectBalancedBooks(event);
}

describe('a payment made in time', () => {
  test.each(['send', 'duplicate'])('gets its tickets from the webhook (%s) if the app was closed', async (mode) => {
    await tellProvider('webhooks', { mode });
    await tryCard(order);
    await waitUntil(async () => (await orderRow(order)).status === 'paid');
    await expectTickets();
  });

  test('is not undone by older news that arrives after it', async () => {
    await tryCard(order, 'decline');
    await tryCard(order, 'success');
    await tellProvider('release-webhooks');
    await expectTickets();
  });

  test('gets its tickets though the sheet timed out and the buyer gave up', async () => {
    await tryCard(order, 'timeout_charged');
    expect(await guest.invoke('orders/abandon', { orderId: order.id })).toMatchObject({ order: { status: 'paid' } });
    await expectTickets();
  });

  test('gets its tickets from the job when its webhook is lost', async () => {
    await payAtMinute14AndWaitUntil16();
    await runJobs();
    await expectTickets();
  });

  test('is refunded when its webhook is lost and the seats have gone to someone else', async () => {
    await payAtMinute14AndWaitUntil16();
    expect(await buy(await createGuest(), event)).toMatchObject({ status: 'paid' });
    await runJobs();
    await expectOneRefundAndNoTicket();
  });

  test('is refunded if it is for another amount', async () => {
    await alterPayment({ amountCents: 100 });
    await tryCard(order);
    await settle(guest, order);
    await expectOneRefundAndNoTicket(100);
  });
});

describe('money that arrives too late is refunded once, with a notice', () => {
  test('at minute 16, however often it is announced', async () => {
    await ageOrder(order, 16);
    await tryCard(order);
    await Promise.all([settle(guest, order), postWebhook(backend, announcement), runJobs()]);
    await drainJobs();
    await tellProvider('lapse-keys');
    await tellProvider('release-webhooks');
    await expectOneRefundAndNoTicket();
  });

  test('from a slow bank, even with no webhook', async () => {
    await tryCard(order, 'processing');
    await ageOrder(order, 16);
    await runJobs();
    expect(await orderRow(order)).toMatchObject({ status: 'failed' });

    await tryCard(order, 'success');
    await runJobs({ retry: true });
    await expectOneRefundAndNoTicket();
  });

  test('from a declined card that was tried again before its payment could be cancelled', async () => {
    await tellProvider('fault', { operation: 'cancel_intent', mode: 'fail' });
    await tryCard(order, 'decline');
    await settle(guest, order);
    await tryCard(order, 'success');
    await healProvider();
    await expectOneRefundAndNoTicket();
  });
});

describe('a webhook', () => {
  test('changes nothing unless it is signed with the secret', async () => {
    await tryCard(order);
    expect(await refusalOf(visitor.invoke('payments/webhook', announcement))).toBe('invalid_signature');
    expect((await postWebhook(backend, announcement, 'another-secret')).status).toBe(401);
    expect(await orderRow(order)).toMatchObject({ status: 'pending' });

    expect((await postWebhook(backend, announcement)).status).toBe(200);
    await expectTickets();
  });

  test('is not taken at its word', async () => {
    expect((await postWebhook(backend, { ...announcement, status: 'succeeded' })).status).toBe(200);
    expect(await orderRow(order)).toMatchObject({ status: 'pending' });
  });

  test('about something else is acknowledged, so that the provider stops sending it', async () => {
    expect((await postWebhook(backend, { type: 'invoice', id: 'invoice_1' })).status).toBe(200);
    expect((await postWebhook(backend, { type: 'intent', id: 'demo_500_of_no_order' })).status).toBe(200);
  });
});
