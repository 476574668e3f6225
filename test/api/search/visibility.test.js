import { sql, visitor } from '../../helpers/backend.js';
import { giveTickets, inHours } from '../../helpers/events.js';
import { createGuest, createPerson } from '../../helpers/people.js';
import { count, createProgramme, loosen, newWord, search } from '../../helpers/search.js';

const venue = { lat: -30, lng: -20 };

/** Every reply in which an event at `venue` that holds this word could show. */
function everyReply(word, person = visitor) {
  const texts = [undefined, word, word.slice(0, 6), `a${word.slice(1)}`];
  const places = [undefined, { ...venue, radiusKm: 5 }];
  return Promise.all([
    ...[search, count, loosen].flatMap((ask) =>
      texts.flatMap((text) => places.map((place) => ask({ text }, { place, person }))),
    ),
    person.invoke('places/home'),
    person.invoke('places/home', venue),
    person.invoke('places/map', { north: -29, south: -31, east: -19, west: -21 }),
  ]);
}

let add, titles, organiser, word;
beforeEach(async () => {
  ({ add, titles, organiser } = await createProgramme());
  word = newWord();
});

test('publishing a private event changes no public reply, counts and spelling help included', async () => {
  const before = await everyReply(word);
  const event = await add(word, { visibility: 'private', description: word, venue: { ...venue, venue_name: word } });
  expect(await everyReply(word)).toEqual(before);
  expect((await visitor.client.from('listings').select('id').eq('id', event.id)).data).toEqual([]);
});

test.each([{ visibility: 'private' }, { status: 'suspended' }, { status: 'cancelled' }])(
  'an event that becomes %j leaves no trace',
  async (change) => {
    const before = await everyReply(word);
    const event = await add(word, { venue });
    expect(await everyReply(word)).not.toEqual(before);
    await sql`update events set ${sql(change)} where id = ${event.id}`;
    expect(await everyReply(word)).toEqual(before);
  },
);

test('a blocked organiser is hidden everywhere, from the person who blocked them alone', async () => {
  const [blocker, other] = [await createGuest(), await createGuest()];
  await sql`insert into blocked_organisers (user_id, organiser_id) values (${blocker.id}, ${organiser.id})`;
  const before = await everyReply(word, blocker);
  await add(word, { venue, featured: true, start_at: inHours(1), end_at: inHours(200) });
  expect(await everyReply(word, blocker)).toEqual(before);
  expect(await titles({ text: word }, { person: other })).toEqual([word]);
});

test('search follows a draft’s publication, and edits to the event and its address', async () => {
  const event = await add('Kermesse', { status: 'draft' });
  await sql`update events set status = 'published' where id = ${event.id}`;
  expect(await titles({ text: 'kermesse' })).toEqual(['Kermesse']);

  await sql`update events set title = 'Guinguette', price_cents = 500 where id = ${event.id}`;
  await sql`update event_addresses set venue_name = ${word}, lat = 44, lng = 3 where event_id = ${event.id}`;
  expect(await titles({ text: 'kermesse' })).toEqual([]);
  expect(await titles({ maxPriceCents: 0 })).toEqual([]);
  expect(await titles({ text: word }, { place: { lat: 44, lng: 3, radiusKm: 1 } })).toEqual(['Guinguette']);
});

test.each(['🎉🎉🎉', 'Вечеринка', '東京の夜'])('an event called %s is listed', async (title) => {
  await add(title, { description: 'a'.repeat(2000) });
  expect(await titles()).toEqual([title]);
});

test('selling out does not rewrite the listing', async () => {
  const event = await add('Small table', { capacity: 1 });
  const rowVersion = async () => (await sql`select xmin::text from listings where id = ${event.id}`)[0].xmin;
  const before = await rowVersion();
  await giveTickets(await createPerson(), event);
  expect(await rowVersion()).toBe(before);
});
