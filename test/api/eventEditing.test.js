import { randomUUID } from 'node:crypto';
import { refusalOf, sql, visitor } from '../helpers/backend.js';
import { giveTickets, inHours } from '../helpers/events.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { dayIn, publishEvent, storedEvent, venueIn } from '../helpers/hosting.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

const PIN = { lat: 45.7765, lng: 4.8345 };
const pinned = (changes) => ({ venue: venueIn('69123', { point: PIN, ...changes }) });

let host, guest;
beforeEach(async () => {
  [host, guest] = await Promise.all([createOrganiser(), createGuest()]);
});

const order = (buyer, event, quantity) =>
  buyer.invoke('orders/create', { eventId: event.id, quantity, requestId: randomUUID() });

const changeNotices = (person) =>
  sql`select data from notifications where user_id = ${person.id} and kind = 'event_changed'`;

async function eventWithTickets(changes) {
  const event = await publishEvent(host, { price: '15', ...pinned(), ...changes });
  return { ...event, tickets: await giveTickets(guest, event, 2) };
}

describe('once tickets exist', () => {
  const RULES = { ageMin: '25', ageMax: '45', visibility: 'private' };
  const TIGHTER = [
    ['age_min_tightened', { ageMin: '26' }],
    ['age_max_tightened', { ageMax: '44' }],
    ['verification_tightened', { verifiedOnly: true }],
    ['must_stay_private', { visibility: 'public' }],
    ['capacity_below_sold', { capacity: '1' }],
  ];

  test.each(TIGHTER)('%s refuses an edit that is free before the first ticket', async (code, edits) => {
    const event = await eventWithTickets(RULES);
    const before = await storedEvent(event.id);
    expect(await refusalOf(event.edit({ ...edits, title: 'Un autre titre' }))).toBe(code);
    expect(await storedEvent(event.id)).toEqual(before);

    await expect((await publishEvent(host, RULES)).edit(edits)).resolves.toHaveProperty('event.status', 'published');
  });

  test('the rules can be loosened', async () => {
    const event = await eventWithTickets({ ...RULES, verifiedOnly: true });
    const loosened = await event.edit({ ageMin: '', ageMax: '', verifiedOnly: false, capacity: '60' });
    expect(loosened.event).toMatchObject({ ageMin: 18, ageMax: 99, verifiedOnly: false, seatsLeft: 58 });
  });

  test('capacity covers the seats held in checkout, until their hold lapses', async () => {
    const event = await eventWithTickets();
    const held = await order(await createGuest(), event, 3);
    expect(await refusalOf(event.edit({ capacity: '4' }))).toBe('capacity_below_sold');
    expect((await event.edit({ capacity: '5' })).event.seatsLeft).toBe(0);

    await sql`update orders set created_at = now() - interval '16 minutes' where id = ${held.order.id}`;
    expect((await event.edit({ capacity: '2' })).event.capacity).toBe(2);
  });

  test('an edit that meets an order in flight waits for it, and counts its seats', async () => {
    const event = await publishEvent(host, { price: '15' });
    let outcome;
    await sql.begin(async (checkout) => {
      await checkout`select create_order(${guest.id}, ${event.id}, 5, ${randomUUID()}, true)`;
      outcome = refusalOf(event.edit({ capacity: '2' }));
      await waitUntil(async () => {
        const waiting = await checkout`select from pg_locks where pg_backend_pid() = any (pg_blocking_pids(pid))`;
        return waiting.length;
      });
    });
    expect(await outcome).toBe('capacity_below_sold');
  });

  test('a new price applies to new orders only', async () => {
    const event = await eventWithTickets();
    await event.edit({ price: '20' });
    expect((await order(await createGuest(), event, 1)).order.amountCents).toBe(2000);
    expect(await host.rpc('hosted_event', { event_id: event.id })).toMatchObject({ sold: 2, grossCents: 3000 });
  });

  test('a restricted account can still edit an event that was already paid', async () => {
    const event = await eventWithTickets();
    await sql`update profiles set payout_status = 'restricted' where id = ${host.id}`;
    expect((await event.edit({ title: 'Jazz au grenier' })).event.title).toBe('Jazz au grenier');
  });
});

describe('a new date or place', () => {
  test.each([
    ['start', { start: `${dayIn(10)}T19:00` }],
    ['end', { end: `${dayIn(10)}T21:00` }],
    ['commune', pinned({ town: { code: '69266' } })],
    ['venue', pinned({ name: 'Le Périscope' })],
    ['street', pinned({ address: '14 rue d’Ivry' })],
    ['pin', pinned({ point: { ...PIN, lat: 45.75 } })],
  ])('another %s needs consent, tells each holder once, and lets them have a refund', async (_, edits) => {
    const event = await eventWithTickets();
    const giveBack = () => guest.invoke('orders/return-ticket', { ticketId: event.tickets[0].id });
    expect(await refusalOf(event.edit(edits))).toBe('holders_must_be_told');
    expect(await refusalOf(giveBack())).toBe('ticket_not_returnable');

    const moved = (await event.edit({ ...edits, tellHolders: true })).event;
    await event.edit({ ...edits, tellHolders: true });
    const notices = await changeNotices(guest);
    expect(notices).toHaveLength(1);
    expect(notices[0].data).toMatchObject({
      localStart: moved.localStart,
      city: moved.city,
      orderId: event.tickets[0].order_id,
    });
    expect(await giveBack()).toEqual({ refundCents: 1500 });
  });

  test('mending the text or nudging the pin tells nobody', async () => {
    const event = await eventWithTickets();
    const mended = pinned({ name: "l'atelier des soies", address: '12, Rue d’Ivry', point: { ...PIN, lat: 45.777 } });
    await event.edit({ ...mended, title: 'Guitare manouche', description: 'Apportez un coussin.' });
    expect(await changeNotices(guest)).toHaveLength(0);
    expect((await storedEvent(event.id)).rescheduled_at).toBeNull();
    expect((await guest.rpc('event_detail', { event_id: event.id })).venue.address).toBe('12, Rue d’Ivry');
  });
});

describe('visibility', () => {
  const tokensOf = (event) => sql`select token from event_links where event_id = ${event.id}`;

  test('turning private unfeatures and unlists the event, and gives it a link; turning public takes it away', async () => {
    const event = await publishEvent(host, { title: 'Concert de nyckelharpa' });
    await sql`update events set featured = true where id = ${event.id}`;
    expect((await event.edit({ visibility: 'private' })).event.featured).toBe(false);
    expect((await visitor.rpc('search_events', { filters: { text: 'nyckelharpa' } })).events).toEqual([]);
    expect(await tokensOf(event)).toHaveLength(1);

    await event.edit({ visibility: 'public' });
    expect(await tokensOf(event)).toHaveLength(0);
  });

  test('an edit neither replaces a link nor turns it back on', async () => {
    const event = await publishEvent(host, { visibility: 'private' });
    const before = await tokensOf(event);
    await event.edit({ title: 'Chopin au salon' });
    expect(await tokensOf(event)).toEqual(before);

    await sql`delete from event_links where event_id = ${event.id}`;
    await event.edit({ title: 'Chopin dans mon salon' });
    expect(await tokensOf(event)).toHaveLength(0);
  });
});

describe('later in an event’s life', () => {
  test('one that has started can be edited, but not made to have ended', async () => {
    const event = await eventWithTickets();
    await sql`update events set start_at = ${inHours(-72)}, end_at = ${inHours(2)} where id = ${event.id}`;
    const { localStart: start, localEnd: end } = await host.rpc('hosted_event', { event_id: event.id });

    expect((await event.edit({ start, end, title: 'Dernier soir' })).event.title).toBe('Dernier soir');
    expect(await changeNotices(guest)).toHaveLength(0);
    expect(await refusalOf(event.edit({ start, end: `${dayIn(-2)}T12:00`, tellHolders: true }))).toBe('end_in_past');
  });

  test.each([
    ['event_ended', { start_at: inHours(-4), end_at: inHours(-1) }],
    ['event_cancelled', { status: 'cancelled' }],
    ['event_suspended', { status: 'suspended' }],
  ])('%s: it cannot be published again', async (code, columns) => {
    const event = await publishEvent(host);
    await sql`update events set ${sql(columns)} where id = ${event.id}`;
    expect(await refusalOf(event.edit())).toBe(code);
  });
});
