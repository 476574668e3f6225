import { CATEGORIES } from '../../supabase/functions/_shared/rules/categories';
import { HERE } from '../location/places';
import { AGE_BANDS, BLANK_SEARCH, BUDGETS_CENTS, PERIODS, RADII_KM, SORTS } from './criteria';

// A search as the parameters of an address. The device's position never goes into one.

const HERE_PARAM = 'me';

function placeParams(place) {
  if (!place) return {};
  return place.here
    ? { near: HERE_PARAM }
    : { near: place.name, at: [place.lat, place.lng, place.departmentCode].join('_') };
}

export function toParams(search) {
  const params = {
    q: search.text,
    when: search.when,
    from: search.from,
    to: search.to,
    ...placeParams(search.place),
    km: search.radiusKm,
    max: search.maxPriceCents === null ? null : search.maxPriceCents / 100,
    age: search.ageBand,
    categories: search.categories.join('_'),
    theme: search.themeId,
    bookable: search.bookable ? 'yes' : null,
    sort: search.sort === BLANK_SEARCH.sort ? null : search.sort,
  };
  return Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) => (value === null || value === '' ? [] : [[name, String(value)]])),
  );
}

const among = (options, given) => options.find((option) => String(option) === given) ?? null;

const readDay = (given) => (new Date(given).toJSON()?.slice(0, 10) === given ? given : null);

function readPlace(near, at) {
  if (near === HERE_PARAM) return HERE;
  const [lat, lng, departmentCode] = at.split('_');
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return near && departmentCode && isOnEarth
    ? { name: near, departmentCode, lat: Number(lat), lng: Number(lng) }
    : null;
}

/** Anyone can edit an address, so whatever makes no sense is left out. */
export function fromParams(params) {
  const given = (name) => (typeof params?.[name] === 'string' ? params[name] : '');
  const place = readPlace(given('near'), given('at'));
  const [from, to] = [readDay(given('from')), readDay(given('to'))];
  return {
    text: given('q'),
    when: among(PERIODS, given('when')),
    from,
    to: from && to && to < from ? null : to,
    place,
    radiusKm: place && among(RADII_KM, given('km')),
    maxPriceCents: given('max') ? among(BUDGETS_CENTS, String(given('max') * 100)) : null,
    ageBand: among(Object.keys(AGE_BANDS), given('age')),
    categories: CATEGORIES.filter((category) => given('categories').split('_').includes(category)),
    themeId: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(given('theme')) ? given('theme') : null,
    bookable: given('bookable') === 'yes',
    sort: among(SORTS, given('sort')) ?? BLANK_SEARCH.sort,
  };
}

/** Equal for equal searches. */
export const searchId = (search) => JSON.stringify(toParams(search));
