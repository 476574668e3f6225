/** A search as the app holds it. `place` is as in lib/location/places; without a radius it only gives distances. */
export const BLANK_SEARCH = {
  text: '',
  when: null,
  from: null,
  to: null,
  place: null,
  radiusKm: null,
  maxPriceCents: null,
  ageBand: null,
  categories: [],
  themeId: null,
  bookable: false,
  sort: 'relevance',
};

export const MAX_TEXT_LENGTH = 200;
export const PERIODS = ['tonight', 'weekend', 'week'];
export const SORTS = ['relevance', 'date', 'distance', 'price'];
export const DEFAULT_RADIUS_KM = 25;
export const RADII_KM = [1, 2, 5, 10, 25, 50, 100, 200, null];
export const BUDGETS_CENTS = [0, 500, 1000, 1500, 2000, 2500, 3000, 4000, 5000, 7500, 10_000, 20_000, null];

export const AGE_BANDS = {
  '18-25': { ageMin: 18, ageMax: 25 },
  '26-35': { ageMin: 26, ageMax: 35 },
  '36-50': { ageMin: 36, ageMax: 50 },
  '51-99': { ageMin: 51, ageMax: 99 },
};

// Each filter that a chip stands for, under the name that the server gives it, with the fields that it sets.
const FILTER_FIELDS = {
  dates: ['when', 'from', 'to'],
  radius: ['radiusKm', 'place'],
  price: ['maxPriceCents'],
  age: ['ageBand'],
  categories: ['categories'],
  theme: ['themeId'],
  bookable: ['bookable'],
  text: ['text'],
};

const isSet = (search, field) => JSON.stringify(search[field]) !== JSON.stringify(BLANK_SEARCH[field]);

/** The names of the filters in force, text apart. */
export const activeFilters = (search) =>
  Object.keys(FILTER_FIELDS).filter((name) => name !== 'text' && FILTER_FIELDS[name].some((at) => isSet(search, at)));

export const isBlank = (search) => !search.text.trim() && activeFilters(search).length === 0;

/** The change that removes a filter, or that widens it to `value`. */
export function loosened(name, value = null) {
  const fields = FILTER_FIELDS[name];
  if (value !== null) return { [fields[0]]: value };
  return Object.fromEntries(fields.map((field) => [field, BLANK_SEARCH[field]]));
}

/** Relevance needs a text and distance a place. Without, the order is by date. */
export function sortInForce({ sort, text, place }) {
  return (sort === 'relevance' && !text.trim()) || (sort === 'distance' && !place) ? 'date' : sort;
}

/** What the server takes. `point` is where the search's place lies. */
export function toRequest({ text, place, radiusKm, ageBand, bookable, ...filters }, point) {
  const words = [...text.trim()].slice(0, MAX_TEXT_LENGTH).join('');
  return {
    filters: { ...filters, ...AGE_BANDS[ageBand], text: words, bookable: bookable || null },
    ...(point && { ...point, radiusKm }),
  };
}
