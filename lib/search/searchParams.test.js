import fc from 'fast-check';
import { CATEGORIES } from '../../supabase/functions/_shared/rules/categories';
import { HERE } from '../location/places';
import { AGE_BANDS, BLANK_SEARCH, BUDGETS_CENTS, PERIODS, RADII_KM, SORTS, toRequest } from './criteria';
import { fromParams, toParams } from './searchParams';

const oneOf = (values) => fc.constantFrom(...values);
const POINTE_A_PITRE = { name: 'Pointe-à-Pitre', departmentCode: '971', lat: 16.241, lng: -61.533 };

const searches = fc
  .record({
    text: fc.string({ unit: 'grapheme' }),
    when: oneOf([null, ...PERIODS]),
    from: oneOf([null, '2028-02-29']),
    to: oneOf([null, '2028-02-29', '2028-12-31']),
    place: oneOf([null, HERE, POINTE_A_PITRE]),
    radiusKm: oneOf(RADII_KM),
    maxPriceCents: oneOf(BUDGETS_CENTS),
    ageBand: oneOf([null, ...Object.keys(AGE_BANDS)]),
    categories: fc.subarray(CATEGORIES),
    themeId: fc.option(fc.uuid()),
    bookable: fc.boolean(),
    sort: oneOf(SORTS),
  })
  .map((search) => ({ ...search, radiusKm: search.place && search.radiusKm }));

test('any search comes back whole from its address', () => {
  fc.assert(fc.property(searches, (search) => void expect(fromParams(toParams(search))).toEqual(search)));
});

test('what makes no sense in an address is left out', () => {
  const edited = {
    when: 'soon',
    from: '2027-02-30',
    km: '25',
    near: 'Lyon',
    at: '99_0_69',
    max: '-3',
    theme: 'x',
    q: [1],
  };
  expect(fromParams(edited)).toEqual(BLANK_SEARCH);
  expect(fromParams({ from: '2027-03-02', to: '2027-03-01' })).toMatchObject({ from: '2027-03-02', to: null });
});

test('a long paste is cut to what the server takes, between two characters', () => {
  expect(toRequest({ ...BLANK_SEARCH, text: '🎉'.repeat(300) }).filters.text).toBe('🎉'.repeat(200));
});
