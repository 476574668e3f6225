import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FAKE_KEYS } from '../../dev/fakes/keys.js';
import { fakePayments } from '../../dev/fakes/payments/index.js';
import { testInstance } from '../../dev/local/instances.js';
import { startSupabase, stopSupabase } from '../../dev/local/stack.js';
import { expectBalancedBooks } from '../helpers/audit.js';
import { backend, sql } from '../helpers/backend.js';
import { CROWD, CROWD_PATIENCE_MS as PATIENCE_MS, giveCrowd } from '../helpers/crowd.js';
import { createEvent } from '../helpers/events.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { endLeases, runJobs } from '../helpers/jobs.js';
import { settle, startCheckout, tellProvider, tryCard } from '../helpers/payments.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

jest.setTimeout(3 * PATIENCE_MS);

let organiser, guest;
beforeAll(async () => ([organiser, guest] = await Promise.all([createOrganiser(), createGuest()])));
afterEach(() => tellProvider('behave'));

test('stopping Supabase during a payment and half-way through a cancellation loses and doubles nothing', async () => {
  const onSale = await createEvent({ price_cents: 1500 });
  const order = await startCheckout(guest, onSale);
  const cancelled = await createEvent({ organiser, price_cents: 1500, capacity: CROWD });
  await giveCrowd(cancelled, CROWD);

  // From half-way on, the provider pays and the worker is stopped before it hears so.
  await tellProvider('fault', { operation: 'create_refund', mode: 'work', times: CROWD / 2 });
  await tellProvider('fault', { operation: 'create_refund', mode: 'hang_after' });
  await organiser.invoke('orders/cancel-event', { eventId: cancelled.id });
  await waitUntil(async () => {
    const owed = await sql`select attempts from private.unpaid_transfers where event_id = ${cancelled.id}`;
    return owed.length <= CROWD / 2 && owed.some(({ attempts }) => attempts > 0);
  }, PATIENCE_MS);
  await stopSupabase(testInstance);
  await tryCard(order).finally(() => startSupabase(testInstance));

  await tellProvider('behave');
  await tellProvider('lapse-keys');
  await endLeases();
  await runJobs({ retry: true, patienceMs: PATIENCE_MS });

  expect(await settle(guest, order)).toMatchObject({ status: 'paid' });
  expect(await expectBalancedBooks(onSale)).toBe(1380);
  expect(await expectBalancedBooks(cancelled)).toBe(0);
  const refunds = await sql`
    select from refunds join orders on orders.id = order_id
    where event_id = ${cancelled.id} and refunds.paid_at is not null`;
  const told = await sql`
    select distinct user_id from notifications where kind = 'event_cancelled' and data ->> 'eventId' = ${cancelled.id}`;
  expect([refunds.length, told.length]).toEqual([CROWD, CROWD]);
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
