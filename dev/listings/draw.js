import { seededChance } from './chance.js';

const CATEGORIES_OF_THEME = {
  drinks: ['party', 'other'],
  music: ['culture', 'party'],
  wine: ['dinner', 'workshop'],
  dinners: ['dinner'],
  games: ['party', 'other'],
  arts: ['culture', 'workshop'],
  dance: ['party'],
  handmade: ['workshop'],
  sport: ['sport', 'outdoor'],
  outdoors: ['outdoor', 'sport'],
  meetups: ['other', 'culture'],
  wellbeing: ['sport', 'workshop'],
};
const PRICES = [0, 0, 0, 0, 500, 800, 1000, 1200, 1500, 1800, 2000, 2500, 3500, 6000];
const AGE_RANGES = [...Array(6).fill([18, 99]), [18, 30], [25, 45], [35, 60], [55, 99]];
const START_HOURS = [9, 10, 11, 14, 15, 17, 18, 19, 19, 20, 20, 21, 23];
const DAYS_AHEAD = 120;

/**
 * Returns a function that gives the next event, with the dates, price and theme that a listing lacks.
 * Once every listing is used they repeat, each within a kilometre or so of another listing's place.
 */
export function eventDrawer(listings, organiserIds) {
  const { between, oneIn, pick } = seededChance(2);
  let drawn = 0;

  return function drawEvent() {
    const serial = drawn++;
    const listing = listings[serial % listings.length];
    const isRepeat = serial >= listings.length;
    const place = isRepeat ? pick(listings) : listing;
    const stray = () => (isRepeat || place.lat == null ? between(-100, 100) / 10_000 : 0);
    const theme = pick(Object.keys(CATEGORIES_OF_THEME));
    const [ageMin, ageMax] = pick(AGE_RANGES);
    return {
      serial,
      organiser_id: pick(organiserIds),
      title: listing.title,
      description: listing.description ?? '',
      theme,
      category: pick(CATEGORIES_OF_THEME[theme]),
      starts_after: `${between(1, DAYS_AHEAD)} days ${pick(START_HOURS)} hours ${pick([0, 0, 30])} minutes`,
      lasts: `${oneIn(20) ? between(24, 72) : between(2, 6)} hours`,
      capacity: pick([8, 12, 20, 40, 80, 200]),
      price_cents: pick(PRICES),
      age_min: ageMin,
      age_max: ageMax,
      verified_only: oneIn(15),
      featured: oneIn(400),
      venue: listing.venue,
      town_code: place.townCode,
      lat: place.lat,
      lng: place.lng,
      lat_stray: stray(),
      lng_stray: stray(),
    };
  };
}
