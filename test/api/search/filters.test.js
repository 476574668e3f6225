import { sql } from '../../helpers/backend.js';
import { giveTickets, inHours, VENUE } from '../../helpers/events.js';
import { createGuest, createPerson, signIn } from '../../helpers/people.js';
import { count, createProgramme, loosen, search } from '../../helpers/search.js';

let add, own, titles, organiser;
beforeEach(async () => {
  ({ add, own, titles, organiser } = await createProgramme());
});

test('20 € at most, the next 7 days and dinners leave only the public, published events that match', async () => {
  const dinner = { category: 'dinner', price_cents: 2000 };
  await add('At the limit', dinner);
  await add('Free', { ...dinner, price_cents: 0, start_at: inHours(100) });
  await add('A cent too dear', { ...dinner, price_cents: 2001 });
  await add('Too late', { ...dinner, start_at: inHours(9 * 24) });
  await add('Not a dinner', { ...dinner, category: 'party' });
  await add('Private', { ...dinner, visibility: 'private' });
  for (const status of ['draft', 'cancelled', 'suspended', 'ended']) await add(status, { ...dinner, status });

  expect(await titles({ maxPriceCents: 2000, when: 'week', categories: ['dinner'] })).toEqual(['At the limit', 'Free']);
  expect(await titles({ maxPriceCents: 0 })).toEqual(['Free']);
});

test('an age band matches every range that it overlaps', async () => {
  await add('18 to 25', { age_max: 25, start_at: inHours(10) });
  await add('34 to 50', { age_min: 34, age_max: 50, start_at: inHours(20) });
  expect(await titles({ ageMin: 25, ageMax: 34 })).toEqual(['18 to 25', '34 to 50']);
  expect(await titles({ ageMin: 26, ageMax: 33 })).toEqual([]);
  expect(await titles({ ageMin: 50 })).toEqual(['34 to 50']);
});

test('filters that are null, false or empty are not set', async () => {
  await add('Anything', { price_cents: 500, start_at: inHours(-1) });
  const unset = { text: '', from: null, maxPriceCents: null, categories: [], featured: false, bookable: false };
  expect(await titles(unset)).toEqual(['Anything']);
});

describe('only what I can book', () => {
  test('a sold-out event stays listed, and is bookable again once it has a seat', async () => {
    const event = await add('Small table', { capacity: 2 });
    await giveTickets(await createPerson(), event, 2);
    expect((await search(own())).events).toMatchObject([{ seatsLeft: 0 }]);
    expect(await titles({ bookable: true })).toEqual([]);

    await sql`update events set capacity = 3 where id = ${event.id}`;
    expect(await titles({ bookable: true })).toEqual(['Small table']);
  });

  test('held seats count until the hold lapses', async () => {
    const event = await add('Last seat', { capacity: 1, price_cents: 1000 });
    const hold = {
      user_id: (await createPerson()).id,
      event_id: event.id,
      quantity: 1,
      amount_cents: 1000,
      fee_cents: 80,
    };
    await sql`insert into orders ${sql(hold)}`;
    expect(await titles({ bookable: true })).toEqual([]);

    await sql`update orders set created_at = now() - interval '16 minutes' where event_id = ${event.id}`;
    expect(await titles({ bookable: true })).toEqual(['Last seat']);
  });

  test('it applies sales and my own age', async () => {
    await add('Verified guests', { verified_only: true, start_at: inHours(10) });
    await add('Seniors', { age_min: 90, start_at: inHours(20) });
    await add('Started', { start_at: inHours(-1) });
    await add('Sales paused', { price_cents: 500 });
    await sql`update profiles set payout_status = 'restricted' where id = ${organiser.id}`;

    expect(await titles({ bookable: true })).toEqual(['Verified guests', 'Seniors']);
    expect(await titles({ bookable: true }, { person: await createGuest() })).toEqual(['Verified guests']);
    expect(await titles({ bookable: true }, { person: await signIn(organiser.email) })).toEqual([]);
  });
});

test('a saved search counts what was published since, and an edit is nothing new', async () => {
  const seen = await add('Seen', { published_at: inHours(-2) });
  await add('New');
  await sql`update events set title = 'Seen, then edited' where id = ${seen.id}`;
  expect(await search(own({ publishedAfter: inHours(-1) }))).toMatchObject({ total: 1, events: [{ title: 'New' }] });
});

test('a list carries a rounded point, and a distance to it only when asked from somewhere', async () => {
  await add('At home');
  const [card] = (await search(own())).events;
  expect(card).toMatchObject({ lat: 45.777, lng: 4.835 });
  expect(card).not.toHaveProperty('distanceKm');
  expect(JSON.stringify(card)).not.toContain(VENUE.address);

  const fromParis = await search(own(), { place: { lat: 48.857, lng: 2.352 } });
  expect(fromParis.events[0].distanceKm).toBeCloseTo(390, 0);
  // A tiny circle cannot be used to feel for the exact point.
  expect(await titles({}, { place: { lat: VENUE.lat, lng: VENUE.lng, radiusKm: 0.01 } })).toEqual([]);
});

test('a count beside an option ignores that option’s own filter', async () => {
  await add('Dinner soon', { category: 'dinner' });
  await add('Dinner later', { category: 'dinner', start_at: inHours(500) });
  await add('Party soon', { category: 'party' });
  await add('Dear party soon', { category: 'party', price_cents: 5000 });

  const filters = { categories: ['dinner'], maxPriceCents: 0 };
  expect(await count(own({ ...filters, when: 'week' }))).toMatchObject({
    total: 1,
    categories: { dinner: 1, party: 1, sport: 0 },
  });
  expect(await count(own({ ...filters, from: '2999-01-01' }))).toMatchObject({ total: 0, when: { week: 1 } });
});

test('with no result, it names each filter worth loosening and what that brings', async () => {
  const here = { lat: 45, lng: 4 };
  await add('Too dear', { category: 'dinner', price_cents: 1200, venue: here });
  await add('Too far', { category: 'dinner', venue: { lat: 45.3, lng: 4 } });
  await add('Not a dinner', { venue: here });
  await add('Nor this', { venue: here });

  const filters = own({ categories: ['dinner'], maxPriceCents: 0, when: 'week' });
  expect((await loosen(filters, { place: { ...here, radiusKm: 10 } })).options).toEqual([
    { filter: 'radius', value: 50, count: 1 },
    { filter: 'price', value: 1500, count: 1 },
    { filter: 'categories', value: null, count: 2 },
  ]);
});

test('events that come and go between two pages cause no repeat and no gap', async () => {
  const events = [];
  for (let hour = 10; hour < 35; hour++) events.push(await add(`Hour ${hour}`, { start_at: inHours(hour) }));
  const first = await search(own());
  await add('Earlier', { start_at: inHours(1) });
  await sql`update events set status = 'cancelled' where id in ${sql([events[3].id, events[19].id])}`;

  const second = await search(own(), { after: first.next });
  expect([...first.events, ...second.events].map(({ id }) => id)).toEqual(events.map(({ id }) => id));
  expect(second.next).toBeNull();
});
