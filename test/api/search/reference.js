// Discovery's rules in plain JavaScript, for events whose words have no plural, accent or shared beginning.
import { addDays, currentNight } from '../../helpers/search.js';

const SLIPS = { conte: 'comte', comte: 'conte' };

function kilometres(from, to) {
  const radians = Math.PI / 180;
  const haversine = (degrees) => Math.sin((degrees * radians) / 2) ** 2;
  const share =
    haversine(to.lat - from.lat) +
    Math.cos(from.lat * radians) * Math.cos(to.lat * radians) * haversine(to.lng - from.lng);
  return 2 * 6371 * Math.asin(Math.sqrt(share));
}

export function periodsIn(timeZone) {
  const { today, evening, friday } = currentNight(timeZone);
  return {
    tonight: [`${evening} 18:00:00`, `${addDays(evening, 1)} 06:00:00`],
    weekend: [`${friday} 18:00:00`, `${addDays(friday, 3)} 06:00:00`],
    week: ['', addDays(today, 8)],
  };
}

/** How well an event matches the text, lower being better, or null if it does not. */
function textMatch({ fields }, text) {
  if (!text) return { isNear: false, rank: 0 };
  const words = text.split(' ');
  const [title] = fields;
  const places = words.map((word) => fields.findIndex((field) => field.includes(word)));
  const isWholeTitle = String(words.toSorted()) === String(title.toSorted());
  if (!places.includes(-1)) return { isNear: false, rank: isWholeTitle ? -1 : Math.max(...places) };

  const mended = words.map((word, index) => (title.includes(SLIPS[word]) ? 0 : places[index]));
  return mended.includes(-1) ? null : { isNear: true, rank: Math.sign(Math.max(...mended)) };
}

const PASSES = {
  text: (event, text) => textMatch(event, text),
  from: (event, day) => event.localStart >= day || event.localEnd > `${day} 06:00:00`,
  to: (event, day) => event.localStart.slice(0, 10) <= day,
  when: ({ localStart, localEnd, periods }, name) => localEnd > periods[name][0] && localStart < periods[name][1],
  maxPriceCents: (event, cents) => event.price_cents <= cents,
  ageMin: (event, age) => event.age_max >= age,
  ageMax: (event, age) => event.age_min <= age,
  categories: (event, categories) => categories.includes(event.category),
  themeId: (event, id) => event.theme_id === id,
  featured: (event) => event.featured,
  notStarted: (event) => event.start_at > Date.now(),
  bookable: (event) => event.start_at > Date.now() && event.sold_count < event.capacity,
  sort: () => true,
};

export const matching = (events, filters, place) =>
  events.filter(
    (event) =>
      event.end_at > Date.now() &&
      (!place?.radiusKm || kilometres(place, event) <= place.radiusKm) &&
      Object.entries(filters).every(([name, value]) => value === undefined || PASSES[name](event, value)),
  );

export function inOrder(events, { text, sort = 'relevance' }, place) {
  return events
    .map((event) => {
      const { isNear, rank } = textMatch(event, text);
      const metres = place ? Math.round(1000 * kilometres(place, event)) : 0;
      return { event, isNear, measure: { relevance: rank, date: 0, price: event.price_cents, distance: metres }[sort] };
    })
    .sort(
      (a, b) =>
        a.isNear - b.isNear ||
        a.measure - b.measure ||
        a.event.start_at - b.event.start_at ||
        (a.event.id < b.event.id ? -1 : 1),
    )
    .map(({ event, isNear }) => ({ id: event.id, nearMatch: isNear }));
}
