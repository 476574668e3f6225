import fc from 'fast-check';
import { CATEGORIES } from '../../../supabase/functions/_shared/rules/categories.js';
import { sql, visitor } from '../../helpers/backend.js';
import { addDays, count, createProgramme, currentNight, search } from '../../helpers/search.js';
import { publishCatalogue, WORDS } from './catalogue.js';
import { addFrequentWord, removeFrequentWords } from './frequentWords.js';
import { inOrder, matching } from './reference.js';

// A search takes another path from 1,000 matches on, so the catalogue is large enough for both.
const SIZE = 3000;
const capped = ({ length }) => Math.min(length, 1000);
const sometimes = (arbitrary, odds = 6) =>
  fc.noBias(fc.oneof({ arbitrary: fc.constant(undefined), weight: odds - 1 }, { arbitrary, weight: 1 }));

describe.each([
  ['without postings', []],
  ['with postings', [...WORDS, 'sport', 'lyon']],
])('over a generated catalogue, %s', (_, frequentWords) => {
  let events, own, organiser, anyFilters, anyPlace;
  beforeAll(async () => {
    ({ own, organiser } = await createProgramme());
    const catalogue = await publishCatalogue(organiser, SIZE);
    for (const word of frequentWords) await addFrequentWord(word);
    const dayBetween = (min, max) => fc.integer({ min, max }).map((days) => addDays(currentNight('UTC').today, days));
    const words = fc.shuffledSubarray([...WORDS, 'sport', 'lyon'], { minLength: 1, maxLength: 2 });
    events = catalogue.events;
    anyFilters = fc.record({
      text: sometimes(
        words.map((chosen) => chosen.join(' ')),
        2,
      ),
      from: sometimes(dayBetween(-1, 5)),
      to: sometimes(dayBetween(5, 12)),
      when: sometimes(fc.constantFrom('tonight', 'weekend', 'week')),
      maxPriceCents: sometimes(fc.constantFrom(0, 1000, 2000)),
      ageMin: sometimes(fc.constantFrom(25, 26, 33)),
      ageMax: sometimes(fc.constantFrom(49, 50)),
      categories: sometimes(fc.subarray(CATEGORIES, { minLength: 1 })),
      themeId: sometimes(fc.constantFrom(...catalogue.themes.map(({ id }) => id))),
      featured: sometimes(fc.constant(true), 12),
      notStarted: sometimes(fc.constant(true)),
      bookable: sometimes(fc.constant(true)),
      sort: fc.constantFrom(undefined, 'relevance', 'date', 'distance', 'price'),
    });
    const places = catalogue.towns.flatMap(({ lat, lng }) =>
      [undefined, 15, 600].map((radiusKm) => ({ lat, lng, radiusKm })),
    );
    anyPlace = sometimes(fc.constantFrom(...places), 2);
  });

  afterAll(removeFrequentWords);
  afterAll(async () => await sql`delete from events where organiser_id = ${organiser.id}`);

  async function expectPages(filters, place, pages) {
    const expected = inOrder(matching(events, filters, place), filters, place);
    let page = await search(own(filters), { place });
    expect(page.total).toBe(capped(expected));
    for (let seen = 20; ; seen += 20) {
      expect(page.events.map(({ id, nearMatch }) => ({ id, nearMatch }))).toEqual(expected.slice(seen - 20, seen));
      expect(page.next !== null).toBe(expected.length > seen);
      if (!page.next || seen === 20 * pages) return;
      page = await search(own(filters), { place, after: page.next });
    }
  }

  test('the first pages of any search are the reference’s', () =>
    fc.assert(fc.asyncProperty(anyFilters, anyPlace, (filters, place) => expectPages(filters, place, 3))));

  test.each([
    [{ text: 'conte' }],
    [
      { text: 'comte', sort: 'distance' },
      { lat: 45.7, lng: 4.9 },
    ],
    [{ when: 'week', sort: 'price' }],
  ])('paging through all of %j repeats nothing and skips nothing', (...[filters, place]) =>
    expectPages(filters, place, Infinity),
  );

  test('counts are the reference’s, up to 1,000', () =>
    fc.assert(
      fc.asyncProperty(anyFilters, anyPlace, async (filters, place) => {
        const countWith = (change) => capped(matching(events, { ...filters, ...change }, place));
        const each = (options, change) =>
          Object.fromEntries(options.map((option) => [option, countWith(change(option))]));
        expect(await count(own(filters), { place })).toEqual({
          total: countWith({}),
          categories: each(CATEGORIES, (category) => ({ categories: [category] })),
          when: each(['tonight', 'weekend', 'week'], (when) => ({ when, from: undefined, to: undefined })),
        });
      }),
      { numRuns: 30 },
    ));

  test('the map shows or counts each match once', () =>
    fc.assert(
      fc.asyncProperty(anyFilters, fc.constantFrom(0.01, 0.1, 0.25), async (filters, reach) => {
        const area = { north: 45.75 + reach, south: 45.75 - reach, east: 4.85 + reach, west: 4.85 - reach };
        const isIn = (box, { lat, lng }) => lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
        const expected = matching(events, filters).filter((event) => isIn(area, event));

        const map = await visitor.invoke('places/map', { ...area, filters: own(filters) });
        expect(map.clusters.reduce((sum, cluster) => sum + cluster.count, map.events.length)).toBe(expected.length);
        const isOnMap = (event) =>
          map.events.some(({ id }) => id === event.id) || map.clusters.some((box) => isIn(box, event));
        expect(expected.filter((event) => !isOnMap(event))).toEqual([]);
      }),
      { numRuns: 40, examples: [[{}, 0.25]] },
    ));

  test('a cluster’s count stops at 1,000, and the others stay exact', async () => {
    const { clusters } = await visitor.invoke('places/map', {
      north: 52,
      south: 41,
      east: 10,
      west: -6,
      filters: own(),
    });
    const inAjaccio = matching(events, {}).filter((event) => event.town_code === '2A004');
    expect(clusters.toSorted((a, b) => a.lat - b.lat)).toMatchObject([
      { count: inAjaccio.length },
      { count: 1000, lat: expect.closeTo(45.75, 0), lng: expect.closeTo(4.85, 0) },
    ]);
  });
});
