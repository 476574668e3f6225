import fc from 'fast-check';
import { visitor } from '../../helpers/backend.js';
import { createEvent } from '../../helpers/events.js';
import { count, loosen, search } from '../../helpers/search.js';

const LYON = { lat: 45.76, lng: 4.83, radiusKm: 25 };
const REFUSED = { code: 'invalid_input', status: 400 };
const expectRefusal = (call) => expect(call).rejects.toMatchObject(REFUSED);

beforeAll(() => createEvent());

test.each([
  'jazz',
  [[1]],
  { text: 12 },
  { text: 'a'.repeat(201) },
  { from: '07/01/2027' },
  { from: '2027-02-30' },
  { to: 'infinity' },
  { from: '2027-03-02', to: '2027-03-01' },
  { when: 'soon' },
  { maxPriceCents: -1 },
  { maxPriceCents: 12.5 },
  { maxPriceCents: 1e12 },
  { ageMin: 40, ageMax: 30 },
  { categories: 'dinner' },
  { categories: ['brunch'] },
  { categories: [null] },
  { themeId: 'music' },
  { bookable: 'perhaps' },
  { publishedAfter: 'lately' },
  { sort: 'title' },
])('the filters %j are refused', async (filters) => {
  for (const ask of [search, count, loosen]) await expectRefusal(ask(filters));
  await expectRefusal(search(filters, { place: LYON }));
});

test.each(['', 'page 2', '(1,0,,)', '(0,0,2027-01-01,00000000-0000-0000-0000-000000000000)'])(
  'the cursor %j is refused',
  (after) => expectRefusal(search({}, { after })),
);

test.each([{ lat: 91 }, { lng: '4.83' }, { lng: null }, { radiusKm: 0 }, { radiusKm: 1e9 }])(
  'a place with %j is refused',
  (fault) => expectRefusal(search({}, { place: { ...LYON, ...fault } })),
);

test('half a point and an upside-down map are refused', async () => {
  await expectRefusal(visitor.invoke('places/home', { lat: 45 }));
  await expectRefusal(visitor.invoke('places/map', { north: 41, south: 51, east: 9, west: -5 }));
});

test('any text is answered', async () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom(...`'"\\&|!():*<->%$# `, 'jazz', 'st', 'la', '%s'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 12 }), async (pieces) => {
      expect(await search({ text: pieces.join('') })).toHaveProperty('events');
    }),
  );
});

test('any point and any area on Earth are answered', async () => {
  const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const point = fc.record({ lat: within(90), lng: within(180) });
  await fc.assert(
    fc.asyncProperty(point, point, fc.constantFrom(0.01, 25, 20000), async (one, other, radiusKm) => {
      const area = {
        north: Math.max(one.lat, other.lat),
        south: Math.min(one.lat, other.lat),
        east: one.lng,
        west: other.lng,
      };
      expect(await search({ sort: 'distance' }, { place: { ...one, radiusKm } })).toHaveProperty('events');
      expect(await visitor.invoke('places/map', area)).toHaveProperty('clusters');
    }),
    { numRuns: 50 },
  );
});
