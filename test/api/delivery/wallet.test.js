import { refusalOf, sql, visitor } from '../../helpers/backend.js';
import { recordsOf, whileFaulty } from '../../helpers/delivery.js';
import { createEvent, giveTickets, VENUE } from '../../helpers/events.js';
import { createGuest } from '../../helpers/people.js';

let holder;
beforeAll(async () => {
  holder = await createGuest();
});

const ticketFor = async (columns) => (await giveTickets(holder, await createEvent(columns)))[0];
const askPass = (ticket, person = holder) => person.invoke('wallet/pass', { ticketId: ticket.id });
const passesFor = (ticket) => recordsOf('wallet', { ticketId: ticket.id });

test('a pass carries the ticket’s own code, and its page opens', async () => {
  expect(await visitor.invoke('wallet/availability')).toEqual({ open: true });
  const ticket = await ticketFor({ price_cents: 1500 });
  const { url } = await askPass(ticket);
  expect(await (await fetch(url)).text()).toContain('Pass added');
  expect(await passesFor(ticket)).toMatchObject([
    { code: ticket.code, holderName: 'Camille', priceCents: 1500, venue: { address: VENUE.address } },
  ]);
});

test('a private event’s address is not handed to the provider', async () => {
  const ticket = await ticketFor({ visibility: 'private' });
  await askPass(ticket);
  expect(await passesFor(ticket)).toMatchObject([{ venue: null }]);
});

test('there is no pass for someone else’s ticket or a refunded one', async () => {
  const ticket = await ticketFor();
  expect(await refusalOf(askPass(ticket, await createGuest()))).toBe('ticket_not_found');
  await sql`update tickets set status = 'refunded' where id = ${ticket.id}`;
  expect(await refusalOf(askPass(ticket))).toBe('ticket_not_valid');
  expect(await passesFor(ticket)).toEqual([]);
});

test('a provider that is down is reported as such', async () => {
  const ticket = await ticketFor();
  expect(await whileFaulty('wallet', 'fail', () => refusalOf(askPass(ticket)))).toBe('wallet_unavailable');
});
