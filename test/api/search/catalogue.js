import { randomUUID } from 'node:crypto';
import { seededChance } from '../../../dev/listings/chance.js';
import { CATEGORIES } from '../../../supabase/functions/_shared/rules/categories.js';
import { sql } from '../../helpers/backend.js';
import { wallClock } from '../../helpers/search.js';
import { periodsIn } from './reference.js';

const HOUR = 3_600_000;
const COLUMNS = `id organiser_id title description theme_id category start_at end_at town_code capacity sold_count
  price_cents age_min age_max featured status`.split(/\s+/);

export const WORDS = ['jazz', 'conte', 'piano', 'comte', 'cirque', 'tango'];

/** Publishes events with many ties in date, price and place, and returns them as the reference reads them. */
export async function publishCatalogue(organiser, size) {
  const { between, oneIn, pick, pickEarly } = seededChance(2027);
  const themes = await sql`select id, slug from themes where slug in ('music', 'sport') order by slug`;
  const towns = (
    await sql`select * from towns where code in ('69123', '2A004', '97120', '97411') order by population desc`
  ).map((town) => ({ ...town, periods: periodsIn(town.time_zone) }));
  const someWords = (most) => Array.from({ length: between(1, most) }, () => pickEarly(WORDS));
  // Nothing starts or ends in the coming hour, so the clock changes no answer while the test runs.
  const onTheHour = (hours) => new Date((Math.floor(Date.now() / HOUR) + (hours > 0 ? hours + 1 : hours)) * HOUR);

  const events = Array.from({ length: size }, () => {
    const [theme, town, category, hours] = [pick(themes), pickEarly(towns), pickEarly(CATEGORIES), between(-20, 300)];
    const [title, venue, description] = [someWords(2), someWords(1), someWords(3)];
    const [start, end] = [onTheHour(hours), onTheHour(hours + pick([1, 3, 7, 50]))];
    const ageMin = pick([18, 18, 25, 50]);
    return {
      id: randomUUID(),
      organiser_id: organiser.id,
      title: title.join(' '),
      description: description.join(' '),
      venue_name: venue.join(' '),
      theme_id: theme.id,
      category,
      start_at: start,
      end_at: end,
      town_code: town.code,
      capacity: 10,
      sold_count: oneIn(10) ? 10 : 0,
      price_cents: pick([0, 0, 1000, 2000, 2001]),
      age_min: ageMin,
      age_max: pick([ageMin + 7, 99]),
      featured: oneIn(2),
      status: 'published',
      lat: (Math.round(town.lat * 1000) + 7 * between(-30, 30)) / 1000,
      lng: (Math.round(town.lng * 1000) + 7 * between(-30, 30)) / 1000,
      fields: [title, [theme.slug], [category], [town.name.toLowerCase()], venue, description],
      localStart: wallClock(town.time_zone, start),
      localEnd: wallClock(town.time_zone, end),
      periods: town.periods,
    };
  });
  const addresses = events.map(({ id, venue_name, lat, lng }) => ({ event_id: id, venue_name, address: '', lat, lng }));
  await sql`insert into events ${sql(events, COLUMNS)}`;
  await sql`insert into event_addresses ${sql(addresses)}`;
  // Closes the gaps that other tests left, so that search samples these events and finds their words common.
  await sql`vacuum full analyze listings`;
  return { events, themes, towns };
}
