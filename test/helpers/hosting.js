import { randomUUID } from 'node:crypto';
import { sql } from './backend.js';
import { inHours, themeId } from './events.js';

export const dayIn = (days) =>
  inHours(days * 24)
    .toISOString()
    .slice(0, 10);

export const venueIn = (code, changes) => ({
  town: { code },
  name: 'L’Atelier des Soies',
  address: '12 rue d’Ivry',
  point: null,
  ...changes,
});

/** What the event form sends for a free public event in Lyon, ten days from now. */
export async function eventForm(changes) {
  return {
    eventId: randomUUID(),
    title: 'Guitare manouche à la nuit tombée',
    description: 'Deux guitares et une contrebasse.',
    themeId: await themeId('music'),
    category: 'culture',
    visibility: 'public',
    start: `${dayIn(10)}T20:00`,
    end: `${dayIn(10)}T23:00`,
    venue: venueIn('69123'),
    capacity: '30',
    price: '',
    ...changes,
  };
}

export const storedEvent = async (id) => (await sql`select * from events where id = ${id}`)[0];

/** Publishes as the app does. Returns the event's row, and `edit`, which sends the same form with some changes. */
export async function publishEvent(organiser, changes) {
  const form = await eventForm(changes);
  await organiser.invoke('hosting/publish', form);
  const edit = (edits) => organiser.invoke('hosting/publish', { ...form, ...edits });
  return { ...(await storedEvent(form.eventId)), form, edit };
}
