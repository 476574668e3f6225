import { localeOf } from './locales.js';

// A wall time is what a clock at the venue reads: "2027-04-03T20:00", or a bare day. PostgreSQL converts to and from
// instants. Here it is handled as if it were UTC, so that the phone's own zone and clock changes never touch it.

const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DAY_STYLES = {
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  shortWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
};

const ZONE_NAMES = {
  'Europe/Paris': { fr: 'heure de Paris', en: 'Paris time' },
  'America/Guadeloupe': { fr: 'heure de Guadeloupe', en: 'Guadeloupe time' },
  'America/Martinique': { fr: 'heure de Martinique', en: 'Martinique time' },
  'America/Cayenne': { fr: 'heure de Guyane', en: 'French Guiana time' },
  'Indian/Reunion': { fr: 'heure de La Réunion', en: 'Réunion time' },
  'Indian/Mayotte': { fr: 'heure de Mayotte', en: 'Mayotte time' },
};

export const dayOf = (wall) => wall.slice(0, 10);
export const clockOf = (wall) => wall.slice(11, 16);

const toMillis = (wall) => Date.parse(`${dayOf(wall)}T${clockOf(wall) || '00:00'}:00Z`);
const toWall = (millis) => new Date(millis).toISOString().slice(0, 16);

export const shiftWall = (wall, millis) => toWall(toMillis(wall) + millis);
export const millisBetween = (from, to) => toMillis(to) - toMillis(from);

/** What this device's own clock reads at an instant. */
export function deviceWall(instant = Date.now()) {
  const date = new Date(instant);
  return toWall(date.getTime() - date.getTimezoneOffset() * MINUTE);
}

/** What the venue's clock reads at an instant close to the event's start, whose offset it borrows. */
export function venueWall({ startAt, localStart }, instant = Date.now()) {
  const startMinute = Math.floor(Date.parse(startAt) / MINUTE) * MINUTE;
  return toWall(instant + toMillis(localStart) - startMinute);
}

const formats = new Map();

export function formatDay(wall, language, style = 'short') {
  const key = `${language} ${style}`;
  if (!formats.has(key)) {
    formats.set(key, new Intl.DateTimeFormat(localeOf(language), { ...DAY_STYLES[style], timeZone: 'UTC' }));
  }
  const text = formats.get(key).format(toMillis(wall)).replace(',', '');
  return language === 'fr' ? text.replace(/\b1 /, '1er ') : text;
}

export const zoneName = (timeZone, language) => ZONE_NAMES[timeZone][language];
