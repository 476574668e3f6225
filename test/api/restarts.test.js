import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FAKE_KEYS } from '../../dev/fakes/keys.js';
import { fakePayments } from '../../dev/fakes/payments/index.js';
import { postWebhook } from '../../dev/fakes/payments/webhooks.js';
import { testInstance } from '../../dev/local/instances.js';
import { startSupabase, stopSupabase } from '../../dev/local/stack.js';
import { expectBalancedBooks } from '../helpers/audit.js';
import { backend, refusalOf, sql, visitor } from '../helpers/backend.js';
import { createEvent, giveTickets } from '../helpers/events.js';
import { eventually } from '../helpers/eventually.js';
import { drainJobs } from '../helpers/jobs.js';
import {
  healProvider,
  noticesOf,
  placeOrder,
  seatsLeft,
  settle,
  startCheckout,
  tellProvider,
  ticketsOf,
  tryCard,
} from '../helpers/payments.js';
import { createGuest, createOrganiser, createPerson } from '../helpers/people.js';

let organiser, guest;
beforeAll(async () => ([organiser, guest] = await Promise.all([createOrganiser(), createGuest()])));

test('stopping Supabase during a payment and half-way through a cancellation loses and doubles nothing', async () => {
  const onSale = await createEvent({ price_cents: 1500 });
  const cancelled = await createEvent({ organiser, price_cents: 1500 });
  const holders = await Promise.all(Array.from({ length: 40 }, () => createPerson()));
  for (const holder of holders) await giveTickets(holder, cancelled);
  const order = await startCheckout(guest, onSale);

  // The provider pays, and the worker is stopped before it hears so.
  await tellProvider('fault', { operation: 'create_refund', mode: 'hang_after' });
  await organiser.invoke('orders/cancel-event', { eventId: cancelled.id });
  const owed = (await sql`select id from private.unpaid_transfers where event_id = ${cancelled.id}`).map(
    ({ id }) => id,
  );
  await eventually(async () => (await tellProvider('calls')).some(({ input }) => owed.includes(input.reference)));
  await stopSupabase(testInstance);
  await tryCard(order).finally(() => startSupabase(testInstance));

  await sql`update private.outbox set leased_until = now() where leased_until is not null`;
  await tellProvider('lapse-keys');
  await healProvider();
  expect(await settle(guest, order)).toMatchObject({ status: 'paid' });
  expect(await expectBalancedBooks(onSale)).toBe(1380);
  expect(await expectBalancedBooks(cancelled)).toBe(0);
  for (const holder of holders) expect(await noticesOf(holder, 'event_cancelled')).toHaveLength(1);
});

test('the development fake refunds a payment that it took before it was restarted, and no more', async () => {
  const instance = { name: 'dev', workdir: await mkdtemp(path.join(tmpdir(), 'lampion-')) };
  async function askNewFake(route, body) {
    const request = {
      method: 'POST',
      headers: { Authorization: `Bearer ${FAKE_KEYS.payments}` },
      body: JSON.stringify(body),
    };
    return (await fakePayments(instance, backend).request(route, request)).json();
  }
  const { id, clientSecret } = await askNewFake('/intents', { amountCents: 1500 });
  await askNewFake('/confirm', { clientSecret, outcome: 'success' });

  expect(await askNewFake('/refunds', { destination: id, amountCents: 1500 })).toMatchObject({ status: 'succeeded' });
  expect(await askNewFake('/refunds', { destination: id, amountCents: 1 })).toMatchObject({ status: 'failed' });
  await rm(instance.workdir, { recursive: true });
});

describe('with no provider set', () => {
  async function restart({ providers }) {
    await drainJobs();
    await stopSupabase(testInstance);
    await startSupabase(testInstance, { providers });
  }
  beforeAll(() => restart({ providers: false }));
  afterAll(() => restart({ providers: true }));

  test('a free event can be booked, returned and cancelled', async () => {
    const event = await createEvent({ organiser });
    const order = await placeOrder(guest, event, 2);
    const [ticket] = await ticketsOf(guest, order);
    await guest.invoke('orders/return-ticket', { ticketId: ticket.id });
    await organiser.invoke('orders/cancel-event', { eventId: event.id });

    expect(await ticketsOf(guest, order)).toMatchObject([{ status: 'refunded' }, { status: 'void' }]);
    expect(await noticesOf(guest, 'event_cancelled')).toMatchObject([{ eventId: event.id, amountCents: 0 }]);
  });

  test('paying and onboarding say that payments are closed, and hold no seat', async () => {
    const event = await createEvent({ price_cents: 1500 });
    expect(await visitor.invoke('payments/availability')).toEqual({ open: false });
    expect(await refusalOf(placeOrder(guest, event))).toBe('payments_closed');
    expect(await refusalOf(organiser.invoke('payments/onboard', { returnTo: 'app' }))).toBe('payments_closed');
    expect(await seatsLeft(event)).toBe(event.capacity);
  });

  test('a webhook signed with an empty secret is refused', async () => {
    expect((await postWebhook(backend, { type: 'intent', id: 'any' }, '')).status).toBe(401);
  });
});
