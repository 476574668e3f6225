import { randomUUID } from 'node:crypto';
import { refusalOf, sql, visitor } from '../../helpers/backend.js';
import { giveCrowd } from '../../helpers/crowd.js';
import { createEvent, giveTickets } from '../../helpers/events.js';
import { createGuest, createOrganiser, createPerson } from '../../helpers/people.js';

const NAMES = ['Zoé Cœur', 'Stéphane', 'Émile Roux', 'Jean-Luc N’Diaye', 'anaïs', '李娜'];

let organiser;
let event;
const tickets = [];
beforeAll(async () => {
  organiser = await createOrganiser();
  event = await createEvent({ organiser, price_cents: 1500 });
  for (const name of NAMES) tickets.push(...(await giveTickets(await createPerson({ display_name: name }), event)));
  await organiser.invoke('door/check-in', { ticketId: tickets[2].id, scanId: randomUUID() });
});

const list = (args) => organiser.rpc('list_attendees', { event_id: event.id, ...args });
const namesFor = async (args) => (await list(args)).attendees.map(({ holder }) => holder.name);

test('attendees are sorted by name, whatever its accents and case', async () => {
  expect(await namesFor()).toEqual(['anaïs', 'Émile Roux', 'Jean-Luc N’Diaye', 'Stéphane', 'Zoé Cœur', '李娜']);
});

test.each([
  ['EMILE', ['Émile Roux']],
  ['  roux   e\u0301mi', ['Émile Roux']],
  ['ste', ['Stéphane']],
  ['coeur', ['Zoé Cœur']],
  ['ndiaye jean luc', ['Jean-Luc N’Diaye']],
  ["jean-luc n'diaye", ['Jean-Luc N’Diaye']],
  ['娜', ['李娜']],
  ['n° 2', ['Stéphane']],
  ['%', []],
  ['_', []],
  ['\\', []],
])('searching for %j finds %j', async (search, names) => {
  expect(await namesFor({ search })).toEqual(names);
});

test('the counts follow the search and ignore the status filter', async () => {
  expect(await namesFor({ status: 'used' })).toEqual(['Émile Roux']);
  expect((await list({ status: 'used' })).counts).toEqual({ all: 6, valid: 5, used: 1, refunded: 0 });
  expect((await list({ search: 'o' })).counts).toEqual({ all: 2, valid: 1, used: 1, refunded: 0 });
  expect(await organiser.rpc('door_summary', { event_id: event.id })).toMatchObject({
    arrivals: { arrived: 1, expected: 6 },
    refundsOpen: true,
  });
});

test('an organiser sees the price paid and a public face, and no code or e-mail', async () => {
  await sql`update events set price_cents = 2000 where id = ${event.id}`;
  const [attendee] = (await list({ search: 'zoe' })).attendees;
  expect(attendee.priceCents).toBe(1500);
  expect(Object.keys(attendee.holder).sort()).toEqual(['id', 'name', 'photoPath', 'verified']);
  for (const hidden of [tickets[0].code, tickets[0].short_code]) expect(JSON.stringify(attendee)).not.toContain(hidden);
});

test('a guest is found under their new name, and under none once their account is deleted', async () => {
  const [guest, party] = [await createGuest(), await createEvent({ organiser })];
  await giveTickets(guest, party);
  const found = () => namesFor({ event_id: party.id, search: 'maelle' });
  await guest.rpc('update_profile', { changes: { name: 'Maëlle' } });
  expect(await found()).toEqual(['Maëlle']);
  await guest.invoke('account/delete');
  expect(await found()).toEqual([]);
});

test('nobody else reads the list or the counter', async () => {
  const rival = await createOrganiser();
  for (const name of ['list_attendees', 'door_summary']) {
    expect(await refusalOf(rival.rpc(name, { event_id: event.id }))).toBe('event_not_found');
    expect(await refusalOf(visitor.rpc(name, { event_id: event.id }))).toMatch(/permission denied/);
  }
});

test('a broken cursor or an endless search is refused', async () => {
  for (const args of [{ after: 'x' }, { after: '99999999999 a' }, { search: 'a'.repeat(101) }]) {
    expect(await refusalOf(list(args))).toBe('invalid_input');
  }
});

test('pages list each of 5,000 tickets once, although people arrive meanwhile', async () => {
  const arena = await createEvent({ organiser, capacity: 5000 });
  await giveCrowd(arena, 5000);

  const seen = [];
  let after = null;
  do {
    const page = await list({ event_id: arena.id, status: 'valid', after });
    if (!after) await organiser.invoke('door/check-in', { ticketId: page.attendees[0].id, scanId: randomUUID() });
    seen.push(...page.attendees.map(({ id }) => id));
    after = page.next;
  } while (after);
  expect([seen.length, new Set(seen).size]).toEqual([5000, 5000]);
});
