import { randomUUID } from 'node:crypto';
import { sql, visitor } from '../helpers/backend.js';
import { createEvent, giveTickets, inHours } from '../helpers/events.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

let organiser, guest;
beforeEach(async () => {
  [organiser, guest] = await Promise.all([createOrganiser(), createGuest()]);
});

async function sell(quantity, columns) {
  const event = await createEvent({ organiser, price_cents: 1500, ...columns });
  return { event, tickets: await giveTickets(guest, event, quantity) };
}

const idsIn = async (section) => (await organiser.rpc('hosted_events', { section })).events.map(({ id }) => id);

test('a new organiser’s figures are all zero', async () => {
  const summary = await organiser.rpc('hosting_summary');
  expect(summary).toMatchObject({
    sold: 0,
    grossCents: 0,
    netCents: 0,
    counts: { upcoming: 0, drafts: 0, past: 0 },
    payouts: { dueCents: 0, heldCents: 0, paidCents: 0, next: null },
  });
  expect(summary.salesByDay.map(({ tickets }) => tickets)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test('totals leave out refunds, unpaid orders, cancelled events and other people’s events', async () => {
  const { event, tickets } = await sell(3, { price_cents: 1005 });
  await organiser.invoke('orders/refund-ticket', { ticketId: tickets[0].id });
  await guest.invoke('orders/create', { eventId: event.id, quantity: 4, requestId: randomUUID() });
  await sell(5, { price_cents: 0 });
  await organiser.invoke('orders/cancel-event', { eventId: (await sell(2)).event.id });
  await sell(2, { organiser: undefined });

  const takings = { grossCents: 2010, netCents: 1849 };
  const summary = await organiser.rpc('hosting_summary');
  expect(summary).toMatchObject({ ...takings, sold: 7 });
  expect(summary.salesByDay.at(-1).tickets).toBe(7);
  expect(await organiser.rpc('hosted_event', { event_id: event.id })).toMatchObject({
    ...takings,
    sold: 2,
    held: 4,
    payout: { state: 'due', amountCents: 1849 },
  });
});

test('a sale counts on the day that the venue’s clock showed', async () => {
  const { event, tickets } = await sell(2, { town_code: '97120' });
  const [later] = await giveTickets(guest, event, 3);
  const paidAt = (ticket, shift) => sql`
    update orders set paid_at = date_trunc('day', now(), 'America/Guadeloupe') + ${shift}::interval
    where id = ${ticket.order_id}`;
  await paidAt(tickets[0], '-24 hours -1 second');
  await paidAt(later, '-24 hours');

  const { salesByDay } = await organiser.rpc('hosted_event', { event_id: event.id });
  expect(salesByDay.map((day) => day.tickets)).toEqual([0, 0, 0, 0, 2, 3, 0]);
  expect(salesByDay.at(-1).day).toBe(new Date().toLocaleDateString('sv-SE', { timeZone: 'America/Guadeloupe' }));
});

test('the net is split into due, held and paid, and the next payout is the soonest', async () => {
  const { event } = await sell(1, { start_at: inHours(24) });
  await sell(2, { start_at: inHours(240) });
  await sell(3, { status: 'suspended' });
  const paid = await sell(4, { start_at: inHours(-24) });
  await sql`insert into payouts (event_id, amount_cents, paid_at) values (${paid.event.id}, 5520, now())`;

  const day = new Date(+event.end_at + 48 * 3_600_000).toLocaleDateString('sv-SE', { timeZone: 'Europe/Paris' });
  expect(await organiser.rpc('hosting_summary')).toMatchObject({
    netCents: 13_800,
    payouts: { dueCents: 4140, heldCents: 4140, paidCents: 5520, next: { day, amountCents: 1380 } },
  });
});

test('events are filed as upcoming, drafts or past, by the clock', async () => {
  const [later, running, draft, ended, cancelled] = await Promise.all(
    [{}, { start_at: inHours(-1) }, { status: 'draft' }, { start_at: inHours(-5) }, { status: 'cancelled' }].map(
      async (columns) => (await createEvent({ organiser, ...columns })).id,
    ),
  );
  expect(await idsIn('upcoming')).toEqual([running, later]);
  expect(await idsIn('drafts')).toEqual([draft]);
  expect(await idsIn('past')).toEqual([cancelled, ended]);
  expect((await organiser.rpc('hosting_summary')).counts).toEqual({ upcoming: 2, drafts: 1, past: 2 });
});

test('pages neither skip nor repeat events that start at the same instant', async () => {
  const columns = { organiser, start_at: inHours(50), visibility: 'private' };
  const made = await Promise.all(Array.from({ length: 40 }, () => createEvent(columns)));

  const first = await organiser.rpc('hosted_events', { section: 'upcoming' });
  const second = await organiser.rpc('hosted_events', { section: 'upcoming', after: first.next });
  expect(second.next).toBeNull();
  expect([...first.events, ...second.events].map(({ id }) => id)).toEqual(made.map(({ id }) => id).sort());
});

test.each([
  { section: 'all' },
  { section: null },
  { section: 'past', after: {} },
  { section: 'past', after: ['x', 1] },
])('%j is refused', async (args) => {
  await expect(organiser.rpc('hosted_events', args)).rejects.toMatchObject({ status: 400 });
});

test('a visitor has no dashboard', async () => {
  await expect(visitor.rpc('hosting_summary')).rejects.toMatchObject({ status: 401 });
});
