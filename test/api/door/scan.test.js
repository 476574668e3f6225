import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { refusalOf, sql, visitor } from '../../helpers/backend.js';
import { createEvent, giveTickets, inHours } from '../../helpers/events.js';
import { waitUntil } from '../../helpers/waitUntil.js';
import { createGuest, createOrganiser } from '../../helpers/people.js';

let guest;
let organiser;
let event;
let ticket;
let second;
beforeAll(async () => {
  guest = await createGuest({ display_name: 'Léa', id_status: 'verified' });
});
beforeEach(async () => {
  organiser = await createOrganiser();
  event = await createEvent({ organiser });
  [ticket, second] = await giveTickets(guest, event, 2);
});

const scan = (code, { by = organiser, at = event, scanId = randomUUID() } = {}) =>
  by.invoke('door/scan', { eventId: at.id, code, scanId });
const checkIn = ({ id }, by = organiser) => by.invoke('door/check-in', { ticketId: id, scanId: randomUUID() });
const undo = ({ id }, by = organiser) => by.invoke('door/undo', { ticketId: id });
const statusOf = async ({ id }) => (await sql`select status from tickets where id = ${id}`)[0].status;

/** Holds the ticket's row until every call is waiting for it, so that they truly overlap. */
async function atOnce(calls) {
  const { replies } = await sql.begin(async (transaction) => {
    await transaction`select from tickets where id = ${ticket.id} for update`;
    const started = Promise.all(calls.map((call) => call()));
    await waitUntil(async () => {
      const waiting = await sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock' and query like '%scan_ticket%'`;
      return waiting.length === calls.length;
    });
    return { replies: started };
  });
  return (await replies).map(({ result }) => result).sort();
}

test('a ticket is valid once, then already used, with the time at which it came in', async () => {
  const first = await scan(second.code);
  expect(first).toMatchObject({
    result: 'valid',
    ticket: { status: 'used', positionInOrder: 2, orderSize: 2, holder: { name: 'Léa', verified: true } },
    arrivals: { arrived: 1, expected: 2 },
  });
  expect(first.ticket.localCheckIn).toMatch(/T\d\d:\d\d$/);
  expect(await scan(second.code)).toEqual({ ...first, result: 'already_used' });
  expect([await statusOf(ticket), await statusOf(second)]).toEqual(['valid', 'used']);
});

test('a scan whose reply was lost gets the same answer when it is sent again', async () => {
  const [lost, refused] = [randomUUID(), randomUUID()];
  const first = await scan(ticket.code, { scanId: lost });
  expect((await scan(ticket.code, { scanId: refused })).result).toBe('already_used');
  expect(await scan(ticket.code, { scanId: lost })).toEqual(first);

  await undo(ticket);
  expect((await scan(ticket.code, { scanId: refused })).result).toBe('already_used');
  expect(await statusOf(ticket)).toBe('valid');
});

test('a scan’s id vouches for no other code', async () => {
  const scanId = randomUUID();
  await scan(second.code);
  await scan(ticket.code, { scanId });
  expect((await scan(second.code, { scanId })).result).toBe('already_used');
  expect((await scan('nonsense!', { scanId })).result).toBe('invalid');
});

test('two phones on one ticket get exactly one Valid', async () => {
  expect(await atOnce([() => scan(ticket.code), () => scan(ticket.code)])).toEqual(['already_used', 'valid']);
});

test('a retry that overtakes its first try is valid too', async () => {
  const scanId = randomUUID();
  const send = () => scan(ticket.code, { scanId });
  expect(await atOnce([send, send])).toEqual(['valid', 'valid']);
});

test('a ticket for another event is the wrong event, named only to its own organiser', async () => {
  const at = await createEvent({ organiser });
  for (const code of [ticket.code, ticket.short_code]) {
    expect(await scan(code, { at })).toMatchObject({ result: 'wrong_event', otherEvent: { id: event.id } });
  }
  expect(await statusOf(ticket)).toBe('valid');

  const [foreign] = await giveTickets(guest, await createEvent({ visibility: 'private' }));
  await sql`update tickets set status = 'refunded' where id = ${foreign.id}`;
  expect(await scan(foreign.code)).toEqual({ result: 'wrong_event', otherEvent: null });
  expect(await scan(foreign.short_code)).toEqual({ result: 'invalid', reason: 'unknown' });
});

test('a code with any one character changed is invalid', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(ticket.code.length - 1), async (place) => {
      const forged = [...ticket.code].with(place, ticket.code[place] === 'A' ? 'B' : 'A').join('');
      expect(await scan(forged)).toEqual({ result: 'invalid', reason: 'unknown' });
    }),
    { numRuns: 40 },
  ));

test('whatever else a camera reads is invalid', async () => {
  for (const code of [
    'https://example.test/menu',
    ' ',
    'L1...',
    '\0\ud800',
    '🎟️',
    '9'.repeat(7000),
    `${ticket.code}0`,
  ]) {
    expect((await scan(code)).result).toBe('invalid');
  }
});

test.each(['refunded', 'void'])('a %s ticket is invalid, with the reason, and no undo revives it', async (status) => {
  await sql`update tickets set status = ${status} where id = ${ticket.id}`;
  expect(await scan(ticket.code)).toMatchObject({ result: 'invalid', reason: status });
  expect(await checkIn(ticket)).toMatchObject({ result: 'invalid', reason: status });
  await undo(ticket);
  expect(await statusOf(ticket)).toBe(status);
});

test('a short code is read in any case, with spaces or a dash', async () => {
  const [head, tail] = ticket.short_code.match(/.{4}/g);
  expect((await scan(` ${head}-${tail} `.toLowerCase())).result).toBe('valid');
  expect((await scan(`${head} – ${tail}`)).result).toBe('already_used');
});

test('ten wrong short codes pause typing but not the camera, and right ones do not count', async () => {
  for (let tries = 0; tries < 12; tries++) await scan(second.short_code);
  for (let tries = 0; tries < 10; tries++) expect((await scan('AAAAAAAA')).result).toBe('invalid');
  expect(await refusalOf(scan(ticket.short_code))).toBe('too_many_wrong_codes');
  expect((await scan(ticket.code)).result).toBe('valid');

  await sql`update private.rate_counters set resets_at = now() where subject = ${organiser.id}`;
  expect((await scan(ticket.short_code)).result).toBe('already_used');
});

test('a check-in by name uses the ticket, and undoing it lets the ticket in again', async () => {
  expect((await checkIn(ticket)).result).toBe('valid');
  expect((await scan(ticket.code)).result).toBe('already_used');
  expect(await undo(ticket)).toMatchObject({
    ticket: { status: 'valid', checkedInAt: null },
    arrivals: { arrived: 0 },
  });
  expect((await scan(ticket.code)).result).toBe('valid');
});

test('latecomers get in after the start', async () => {
  await sql`update events set start_at = ${inHours(-1)} where id = ${event.id}`;
  expect((await scan(ticket.code)).result).toBe('valid');
});

test('only the organiser keeps the door', async () => {
  await checkIn(second);
  for (const by of [guest, await createOrganiser(), visitor]) {
    const calls = [scan(ticket.code, { by }), scan(ticket.short_code, { by }), checkIn(ticket, by), undo(second, by)];
    const expected = by === visitor ? 'sign_in_required' : 'event_not_found';
    expect(await Promise.all(calls.map(refusalOf))).toEqual(calls.map(() => expected));
  }
  expect([await statusOf(ticket), await statusOf(second)]).toEqual(['valid', 'used']);
});

test('a suspended event lets nobody in', async () => {
  await sql`update events set status = 'suspended' where id = ${event.id}`;
  expect(await refusalOf(scan(ticket.code))).toBe('event_suspended');
  expect(await refusalOf(checkIn(ticket))).toBe('event_suspended');
});

test('malformed scans are refused', async () => {
  for (const code of ['', null, 12345678, 'A'.repeat(8000)]) expect(await refusalOf(scan(code))).toBe('invalid_input');
  expect(await refusalOf(scan(ticket.code, { scanId: 'first' }))).toBe('invalid_input');
  expect(await statusOf(ticket)).toBe('valid');
});
