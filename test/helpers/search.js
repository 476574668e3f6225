import { randomInt } from 'node:crypto';
import { visitor } from './backend.js';
import { createEvent } from './events.js';
import { createPerson, organiserColumns } from './people.js';

/** A word that no other test's event holds. */
export const newWord = () => Array.from({ length: 12 }, () => 'bcdfgjklmnpqrvwz'[randomInt(16)]).join('');

export const titlesOf = (events) => events.map((event) => event.title);

/** Asks the RPC, or the `places` route when there is a place, as the app does. */
const asker =
  (rpc, route) =>
  (filters, { place, person = visitor, ...others } = {}) =>
    place ? person.invoke(route, { ...place, filters, ...others }) : person.rpc(rpc, { filters, ...others });

export const search = asker('search_events', 'places/nearby');
export const count = asker('count_events', 'places/counts');
export const loosen = asker('loosen_search', 'places/loosen');

/** A new organiser, with searches limited to their events. */
export async function createProgramme(profile) {
  const organiser = await createPerson(organiserColumns(profile));
  const own = (filters) => ({ ...filters, organiserId: organiser.id });
  return {
    organiser,
    own,
    add: (title, columns) => createEvent({ organiser, title, description: '', ...columns }),
    titles: async (filters, options) => titlesOf((await search(own(filters), options)).events),
  };
}

/** What a clock in that zone reads, as `YYYY-MM-DD HH:MM:SS`. */
export const wallClock = (timeZone, instant = new Date()) => instant.toLocaleString('sv', { timeZone });

export const addDays = (day, days) => new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

/** The day whose evening is tonight in that zone, and the Friday of its weekend. */
export function currentNight(timeZone) {
  const [today, time] = wallClock(timeZone).split(' ');
  const evening = time < '06:00' ? addDays(today, -1) : today;
  return { today, time, evening, friday: addDays(evening, 5 - (new Date(evening).getUTCDay() || 7)) };
}
