import fc from 'fast-check';
import { completeEvent, draftEvent } from './eventFields.js';
import { formatMoney } from './money.js';

const read = (fields) => draftEvent.safeParse({ visibility: 'public', ...fields });
const faultsOf = ({ error }) => Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));

test.each([
  ['8,5', 850],
  ['8€50', 850],
  ['€ 7', 700],
  ['12,', 1200],
  ['20 Euros', 2000],
  ['0,00', 0],
  ['Gratuit', 0],
  ['', 0],
  [19.99, 1999],
])('the price %j is %i cents', (price, cents) => {
  expect(read({ price }).data.price).toBe(cents);
});

test.each(['-5', '1e2', '€', ',', '1,2,3', '1 2', 'dix', '$5'])('the price %j is not guessed at', (price) => {
  expect(faultsOf(read({ price }))).toEqual({ price: 'price_unreadable' });
});

test('any price reads back from the way either language prints it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 50_000 }), fc.constantFrom('fr', 'en'), (cents, language) => {
      expect(read({ price: formatMoney(cents, language) }).data.price).toBe(cents);
    }),
    { seed: 2027, numRuns: 1000 },
  );
});

test('pasted text loses its stray spaces and control characters, and a description keeps its lines', () => {
  expect(read({ title: ' Soire\u0301e\u00a0 \n\u202ejeux ', description: 'Un\r\n\r\nDeux\u0000 ' }).data).toMatchObject(
    {
      title: 'Soirée jeux',
      description: 'Un\n\nDeux',
    },
  );
});

test('every fault of a form is reported at once', () => {
  const form = {
    visibility: 'public',
    start: '2030-01-30T20:00',
    end: '2030-01-30T19:00',
    venue: { town: { code: '69123' } },
    price: '0,50',
    ageMin: '40',
    ageMax: '30',
  };
  expect(faultsOf(completeEvent.safeParse(form))).toEqual({
    title: 'title_length',
    themeId: 'theme_required',
    category: 'category_required',
    end: 'end_before_start',
    'venue.name': 'venue_name_required',
    'venue.address': 'address_required',
    capacity: 'capacity_range',
    price: 'price_range',
    ageMax: 'ages_out_of_order',
  });
});

test('no value in any field makes the schema throw', () => {
  const value = fc.oneof(fc.jsonValue(), fc.constantFrom('2030-01-30T20:00', '9999-12-31T23:59', '2030-13-45T99:99'));
  const form = fc.dictionary(fc.constantFrom(...Object.keys(completeEvent.shape)), value, { minKeys: 10 });
  fc.assert(
    fc.property(fc.oneof(form, value), (input) => {
      expect(completeEvent.safeParse(input).success).toBe(false);
    }),
    { seed: 2027, numRuns: 500 },
  );
});
