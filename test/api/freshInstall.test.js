// A database made from the migrations alone, with no provider set: what a new hosted project starts as.
import { randomUUID } from 'node:crypto';
import { postWebhook } from '../../dev/fakes/payments/webhooks.js';
import { testInstance } from '../../dev/local/instances.js';
import { startSupabase, stopSupabase } from '../../dev/local/stack.js';
import { backend, refusalOf, sql, visitor } from '../helpers/backend.js';
import { mailsTo } from '../helpers/delivery.js';
import { createEvent } from '../helpers/events.js';
import { publishEvent } from '../helpers/hosting.js';
import { drainJobs, runJobs } from '../helpers/jobs.js';
import { placeOrder, seatsLeft, ticketsOf, toldOf } from '../helpers/payments.js';
import { createGuest, createOrganiser, signIn } from '../helpers/people.js';
import { search } from '../helpers/search.js';

async function restart(options) {
  await drainJobs();
  await stopSupabase(testInstance);
  await startSupabase(testInstance, options);
}

async function signUp(name) {
  const person = await signIn();
  const profile = { display_name: name, birth_date: '1990-01-01', town_code: '69123' };
  expect(await person.rpc('complete_profile', profile)).toMatchObject({ role: 'guest' });
  return person;
}

describe('a fresh install', () => {
  beforeAll(() => restart({ rebuild: true, providers: false }));
  afterAll(() => restart({ providers: true }));

  test('holds reference data only: no account, no staff and no event', async () => {
    const tables = await sql`
      select schemaname || '.' || tablename as name from pg_tables
      where schemaname in ('public', 'private') or tablename in ('users', 'objects') order by 1`;
    const filled = [];
    for (const { name } of tables) if ((await sql`select from ${sql(name)} limit 1`).length) filled.push(name);
    expect(filled).toEqual([
      'private.notification_kinds',
      'private.outbox_lanes',
      'private.ticket_key',
      'private.town_keys',
      'private.town_words',
      'public.themes',
      'public.towns',
    ]);
  });

  test('takes a free event from sign-up to the door, a return and a cancellation', async () => {
    const [host, guest] = [await signUp('Inès'), await signUp('Hugo')];
    await host.invoke('hosting/start', { legalName: 'Inès Roux', country: 'FR' });
    const { id: eventId } = await publishEvent(host);

    const [found] = (await search({ text: 'guitare' })).events;
    const order = await placeOrder(guest, found, 3);
    const [first, second] = await ticketsOf(guest, order);
    const verdict = await host.invoke('door/scan', { eventId, code: first.code, scanId: randomUUID() });
    expect(verdict).toMatchObject({ result: 'valid' });

    await guest.invoke('orders/return-ticket', { ticketId: second.id });
    await host.invoke('orders/cancel-event', { eventId });
    expect((await ticketsOf(guest, order)).map(({ status }) => status)).toEqual(['void', 'refunded', 'void']);
    expect(await toldOf(guest, 'event_cancelled')).toMatchObject([{ eventId, amountCents: 0 }]);

    expect(await runJobs()).toEqual({ failedChores: [] });
    expect(await sql`select from private.outbox`).toHaveLength(0);
    expect(await mailsTo(guest)).toEqual([]);
  });

  test('says that payments and the wallet are closed, and holds no seat', async () => {
    const [organiser, guest] = [await createOrganiser(), await createGuest()];
    const event = await createEvent({ price_cents: 1500 });
    expect(await visitor.invoke('payments/availability')).toEqual({ open: false });
    expect(await visitor.invoke('wallet/availability')).toEqual({ open: false });
    expect(await refusalOf(placeOrder(guest, event))).toBe('payments_closed');
    expect(await refusalOf(organiser.invoke('payments/onboard', { returnTo: 'app' }))).toBe('payments_closed');
    expect(await seatsLeft(event)).toBe(event.capacity);
  });

  test('refuses a webhook signed with an empty secret', async () => {
    expect((await postWebhook(backend, { type: 'intent', id: 'any' }, '')).status).toBe(401);
  });
});
