import { refusalOf, visitor } from '../helpers/backend.js';
import { createEvent, giveTickets, inHours, VENUE } from '../helpers/events.js';
import { createGuest } from '../helpers/people.js';

const detail = (person, event) => person.rpc('event_detail', { event_id: event.id });

let guest;
beforeAll(async () => {
  guest = await createGuest();
});

test('a public event’s street needs sign-in', async () => {
  const event = await createEvent();
  expect(await detail(visitor, event)).toMatchObject({ city: 'Lyon', venue: null, organiser: { name: 'Malik' } });
  expect((await detail(guest, event)).venue).toMatchObject({ address: VENUE.address, lat: VENUE.lat });
});

test('a private event is unknown until one holds a ticket', async () => {
  const event = await createEvent({ visibility: 'private' });
  const rowsSeen = async () => (await guest.client.from('events').select('id').eq('id', event.id)).data;
  expect(await refusalOf(detail(guest, event))).toBe('event_not_found');
  expect(await rowsSeen()).toHaveLength(0);

  await giveTickets(guest, event, 2);
  expect(await detail(guest, event)).toMatchObject({ holdsTicket: true, seatsLeft: 38, venue: { lat: VENUE.lat } });
  expect(await rowsSeen()).toHaveLength(1);
});

test.each([
  [{}, null],
  [{ verified_only: true }, 'verification_required'],
  [{ age_min: 80, verified_only: true }, 'age_out_of_range'],
  [{ start_at: inHours(-1) }, 'sales_closed'],
  [{ start_at: inHours(-9) }, 'event_ended'],
  [{ status: 'cancelled' }, 'event_cancelled'],
])('with %j the reason not to book is %s', async (columns, reason) => {
  expect((await detail(guest, await createEvent(columns))).bookingRefusal).toBe(reason);
});
