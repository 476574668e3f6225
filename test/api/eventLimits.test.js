import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DAY, shiftWall } from '../../supabase/functions/_shared/rules/wallTime.js';
import { refusalOf, sql } from '../helpers/backend.js';
import { dayIn, publishEvent, storedEvent, venueIn } from '../helpers/hosting.js';
import { createOrganiser } from '../helpers/people.js';

const NEXT_YEAR = new Date().getUTCFullYear() + 1;

let host;
beforeAll(async () => {
  host = await createOrganiser();
});
beforeEach(() => sql`delete from private.rate_counters where subject = ${host.id}`);

function lastSundayOf(month) {
  const last = new Date(Date.UTC(NEXT_YEAR, month, 0));
  return new Date(last - last.getUTCDay() * DAY).toISOString().slice(0, 10);
}

describe('limits', () => {
  test.each([
    ['a title of 3', { title: 'Bal' }, { title: 'Bal' }],
    ['a title of 80 emoji', { title: '🎸'.repeat(80) }, { title: '🎸'.repeat(80) }],
    ['no description', { description: '' }, { description: '' }],
    ['a description of 2,000', { description: 'é'.repeat(2000) }, { description: 'é'.repeat(2000) }],
    ['1 seat', { capacity: '1' }, { capacity: 1 }],
    ['5,000 seats', { capacity: '5 000' }, { capacity: 5000 }],
    ['0 €', { price: '0' }, { price_cents: 0 }],
    ['1 €', { price: '1' }, { price_cents: 100 }],
    ['500 €', { price: '500' }, { price_cents: 50_000 }],
    ['18 to 18', { ageMin: '18', ageMax: '18' }, { age_min: 18, age_max: 18 }],
    ['99 to 99', { ageMin: 99, ageMax: 99 }, { age_min: 99, age_max: 99 }],
    ['90 days', { end: `${dayIn(100)}T20:00` }, { status: 'published' }],
  ])('%s is accepted', async (_, typed, stored) => {
    expect(await publishEvent(host, typed)).toMatchObject(stored);
  });

  test.each([
    ['a title of 2', { title: ' DJ ' }, { title: 'title_length' }],
    ['a title of 81', { title: 'a'.repeat(81) }, { title: 'title_length' }],
    ['a description of 2,001', { description: 'a'.repeat(2001) }, { description: 'description_length' }],
    ['0 seats', { capacity: '0' }, { capacity: 'capacity_range' }],
    ['5,001 seats', { capacity: '5001' }, { capacity: 'capacity_range' }],
    ['no seats given', { capacity: '' }, { capacity: 'capacity_range' }],
    ['0,99 €', { price: '0,99' }, { price: 'price_range' }],
    ['0,50 €', { price: '0,50' }, { price: 'price_range' }],
    ['500,01 €', { price: '500,01' }, { price: 'price_range' }],
    ['12,345 €', { price: '12,345' }, { price: 'price_decimals' }],
    ['an age of 17', { ageMin: '17' }, { ageMin: 'age_range' }],
    ['an age of 100', { ageMax: '100' }, { ageMax: 'age_range' }],
    ['31 to 30', { ageMin: '31', ageMax: '30' }, { ageMax: 'ages_out_of_order' }],
    ['an end at the start', { end: `${dayIn(10)}T20:00` }, { end: 'end_before_start' }],
    ['90 days and a minute', { end: `${dayIn(100)}T20:01` }, { end: 'event_too_long' }],
    ['30 February', { start: `${NEXT_YEAR}-02-30T20:00` }, { start: 'date_invalid' }],
    ['an instant for a wall time', { start: `${dayIn(10)}T20:00Z` }, { start: 'date_invalid' }],
    ['no theme', { themeId: null }, { themeId: 'theme_required' }],
    ['a blank address', { venue: venueIn('69123', { address: ' ' }) }, { 'venue.address': 'address_required' }],
  ])('%s is refused, naming the field', async (_, typed, fields) => {
    await expect(publishEvent(host, typed)).rejects.toEqual(expect.objectContaining({ status: 400, fields }));
  });

  test.each([
    ['start_in_past', { start: `${dayIn(-2)}T20:00` }],
    ['start_too_far', { start: `${dayIn(740)}T20:00`, end: `${dayIn(740)}T23:00` }],
    ['town_unknown', { venue: venueIn('00000') }],
    ['theme_required', { themeId: randomUUID() }],
    ['pin_too_far', { venue: venueIn('69123', { point: { lat: 48.85, lng: 2.35 } }) }],
  ])('the database refuses with %s and stores nothing', async (code, typed) => {
    const eventId = randomUUID();
    expect(await refusalOf(publishEvent(host, { ...typed, eventId }))).toBe(code);
    expect(await storedEvent(eventId)).toBeUndefined();
  });

  test.each([
    ['8,50', 850],
    ['19.99', 1999],
    [' 12 € ', 1200],
  ])('the price %j is stored as %i cents', async (price, cents) => {
    expect((await publishEvent(host, { price })).price_cents).toBe(cents);
  });
});

describe('times are read on the venue’s clock', () => {
  const startOf = async (start, town) => {
    const event = await publishEvent(host, { start, end: shiftWall(start, DAY), venue: venueIn(town) });
    return event.start_at.toISOString().slice(0, 16);
  };

  test.each([
    ['Lyon in summer time', '69123', '04-03T20:00', '04-03T18:00'],
    ['Lyon in winter', '69123', '01-15T20:00', '01-15T19:00'],
    ['Guadeloupe', '97120', '06-11T21:00', '06-12T01:00'],
    ['Réunion', '97411', '06-11T21:00', '06-11T17:00'],
  ])('%s, whatever the season in which it is entered', async (_, town, wall, utc) => {
    expect(await startOf(`${NEXT_YEAR}-${wall}`, town)).toBe(`${NEXT_YEAR}-${utc}`);
  });

  test('a time that the spring clock change skips is refused, as a start or as an end', async () => {
    const skipped = `${lastSundayOf(3)}T02:30`;
    expect(await refusalOf(startOf(skipped, '75056'))).toBe('start_in_clock_change');
    const night = { start: shiftWall(skipped, -DAY), end: skipped };
    expect(await refusalOf(publishEvent(host, night))).toBe('end_in_clock_change');
  });

  test('a time that the autumn clock change repeats is its first occurrence', async () => {
    expect(await startOf(`${lastSundayOf(10)}T02:30`, '75056')).toBe(`${lastSundayOf(10)}T00:30`);
  });

  test('moving an event overseas keeps what its clock reads', async () => {
    const event = await publishEvent(host);
    const moved = (await event.edit({ venue: venueIn('97120') })).event;
    expect(moved).toMatchObject({ localStart: event.form.start, timeZone: 'America/Guadeloupe' });
  });

  test('around both clock changes, a wall time leads back to the first instant that shows it', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(3, 10), fc.integer({ min: -180, max: 180 }), async (month, minutes) => {
        const instant = new Date(Date.parse(`${lastSundayOf(month)}T01:00Z`) + minutes * 60_000);
        const wall = instant.toLocaleString('sv-SE', { timeZone: 'Europe/Paris' });
        const [{ read }] = await sql`select private.instant_of(${wall}::text::timestamp, 'Europe/Paris', '') as read`;
        const isRepeat = month === 10 && minutes >= 0 && minutes < 60;
        expect(instant - read).toBe(isRepeat ? 3_600_000 : 0);
      }),
    ));
});
