import { refusalOf, visitor } from '../helpers/backend.js';
import { createEvent, VENUE } from '../helpers/events.js';
import { createOrganiser, createPerson, organiserColumns } from '../helpers/people.js';

let host;
beforeEach(async () => {
  host = await createOrganiser();
});

const namesFor = async (text) => (await host.invoke('places/venues', { text })).venues.map((venue) => venue.name);

const use = (name, times, columns) =>
  Promise.all(Array.from({ length: times }, () => createEvent({ venue: { venue_name: name }, ...columns })));

test('communes are offered', async () => {
  const { towns } = await host.invoke('places/venues', { text: 'st etienne' });
  expect(towns[0]).toMatchObject({ name: 'Saint-Étienne', timeZone: 'Europe/Paris' });
});

test('an organiser’s own venues are offered once each, last used first, private ones included', async () => {
  await use('Le Grenier d’Émile', 2, { organiser: host, visibility: 'private' });
  await use('La Péniche bleue', 1, { organiser: host });

  expect(await namesFor('')).toEqual(['La Péniche bleue', 'Le Grenier d’Émile']);
  expect((await host.invoke('places/venues', { text: 'EMILE lyon gren' })).venues).toMatchObject([
    { own: true, address: VENUE.address, town: { code: '69123' }, point: { lat: VENUE.lat, lng: VENUE.lng } },
  ]);
});

test('another’s venue is offered once three organisers have held public events there', async () => {
  await use('Salle Rameau', 3, { organiser: await createPerson(organiserColumns()) });
  await use('salle rameau', 1);
  expect(await namesFor('rameau')).toEqual([]);

  await use('SALLE RAMEAU', 1);
  expect(await namesFor('rame')).toEqual(['Salle Rameau']);

  await use('Salle Rameau', 1, { organiser: host });
  expect((await host.invoke('places/venues', { text: 'rameau' })).venues).toMatchObject([{ own: true }]);
});

test('private events, drafts and suspended events do not count', async () => {
  await use('Villa Zéphyrine', 2);
  await use('Villa Zéphyrine', 1, { visibility: 'private' });
  await use('Villa Zéphyrine', 1, { status: 'draft' });
  await use('Villa Zéphyrine', 1, { status: 'suspended' });
  expect(await namesFor('zephyrine')).toEqual([]);
});

test.each(['rock & ', "'", '\\', '100%', '🎸', 'a:* | !b'])('%j finds nothing, without an error', async (text) => {
  expect(await namesFor(text)).toEqual([]);
});

test('a visitor gets no addresses', async () => {
  expect(await refusalOf(visitor.invoke('places/venues', { text: 'salle' }))).toBe('sign_in_required');
});
