import { refusalOf, sql, visitor } from '../helpers/backend.js';
import { createEvent, inHours } from '../helpers/events.js';
import { createGuest } from '../helpers/people.js';

const save = (person, event, saved = true) => person.rpc('set_favourite', { event_id: event.id, saved });
const savedIds = async (person) => (await person.rpc('my_favourites')).map((favourite) => favourite.eventId);

let guest;
beforeEach(async () => {
  guest = await createGuest();
});

test('favourites come newest first, each with its whole page', async () => {
  const [first, second] = await Promise.all([createEvent(), createEvent()]);
  await save(guest, first);
  await save(guest, second);

  const favourites = await guest.rpc('my_favourites');
  expect(favourites).toMatchObject([{ eventId: second.id, withdrawn: false }, { eventId: first.id }]);
  expect(favourites[0].event).toEqual(await guest.rpc('event_detail', { event_id: second.id }));
});

test('saving and removing can both be repeated, and touch nobody else’s list', async () => {
  const [event, other] = await Promise.all([createEvent(), createGuest()]);
  await Promise.all([save(guest, event), save(guest, event), save(other, event)]);
  expect(await savedIds(guest)).toEqual([event.id]);

  await Promise.all([save(guest, event, false), save(guest, event, false)]);
  expect(await savedIds(guest)).toEqual([]);
  expect(await savedIds(other)).toEqual([event.id]);
});

test('ended and cancelled events stay, with their status', async () => {
  await save(guest, await createEvent({ start_at: inHours(-9) }));
  await save(guest, await createEvent({ status: 'cancelled' }));
  expect(await guest.rpc('my_favourites')).toMatchObject([
    { event: { status: 'cancelled' } },
    { event: { status: 'ended' } },
  ]);
});

test.each([{ visibility: 'private' }, { status: 'draft' }, { status: 'suspended' }])(
  'a stranger cannot save an event with %j',
  async (columns) => {
    expect(await refusalOf(save(guest, await createEvent(columns)))).toBe('event_not_found');
  },
);

test.each([
  ['its link is replaced', 'private', (id) => sql`update event_links set token = default where event_id = ${id}`],
  ['its link is turned off', 'private', (id) => sql`delete from event_links where event_id = ${id}`],
  ['it is suspended', 'public', (id) => sql`update events set status = 'suspended' where id = ${id}`],
  ['it is made private', 'public', (id) => sql`update events set visibility = 'private' where id = ${id}`],
])('a favourite says only that it was withdrawn once %s', async (_, visibility, withdraw) => {
  const event = await createEvent({ visibility });
  if (event.token) await guest.invoke('invitations/open', { token: event.token });
  await save(guest, event);
  await withdraw(event.id);

  expect(await guest.rpc('my_favourites')).toEqual([
    { eventId: event.id, savedAt: expect.any(String), withdrawn: true, event: null },
  ]);
  await save(guest, event, false);
  expect(await savedIds(guest)).toEqual([]);
});

test('a blocked organiser’s events leave the list until the block is lifted', async () => {
  const event = await createEvent();
  await save(guest, event);
  await sql`insert into blocked_organisers (user_id, organiser_id) values (${guest.id}, ${event.organiser_id})`;
  expect(await savedIds(guest)).toEqual([]);

  await sql`delete from blocked_organisers where user_id = ${guest.id}`;
  expect(await savedIds(guest)).toEqual([event.id]);
});

test('the 201st favourite is refused', async () => {
  const event = await createEvent();
  await sql`
    with drafts as (
      insert into events (organiser_id, title) select ${event.organiser_id}, '' from generate_series(1, 200) returning id)
    insert into favourites (user_id, event_id) select ${guest.id}, id from drafts`;
  expect(await refusalOf(save(guest, event))).toBe('favourites_limit');
  expect(await savedIds(guest)).toHaveLength(200);
});

test('a visitor has no favourites', async () => {
  await expect(visitor.rpc('my_favourites')).rejects.toMatchObject({ status: 401 });
  await expect(save(visitor, await createEvent())).rejects.toMatchObject({ status: 401 });
});
