import { visitor } from '../../helpers/backend.js';
import { inHours } from '../../helpers/events.js';
import { createProgramme, search, titlesOf } from '../../helpers/search.js';

const home = (point) => visitor.invoke('places/home', point);
const kmNorthOf = ({ lat, lng }, km) => ({ lat: lat + km / 111.2, lng });

let add, own;
beforeEach(async () => {
  ({ add, own } = await createProgramme());
});

// Home takes no filter, so these tests are held far out at sea, away from every other event.
describe('Home', () => {
  test('Near you widens until it has events, and says how far', async () => {
    const here = { lat: -45, lng: 80 };
    for (const [km, radiusKm] of [
      [300, null],
      [150, 200],
      [80, 100],
      [30, 50],
      [24, 25],
    ]) {
      await add(`${km} km away`, { venue: kmNorthOf(here, km) });
      const { nearby } = await home(here);
      expect(nearby.radiusKm).toBe(radiusKm);
      expect(nearby.events[0]).toMatchObject({ title: `${km} km away`, distanceKm: expect.closeTo(km, 0) });
    }
  });

  test('its rows hold only events that have not started', async () => {
    const here = { lat: -45, lng: -120 };
    const allWeek = { end_at: inHours(200), featured: true };
    await add('Started', { ...allWeek, venue: here, start_at: inHours(-1) });
    await add('About to start', { ...allWeek, venue: kmNorthOf(here, 40), start_at: inHours(0.01) });
    await add('Next month', { venue: here, start_at: inHours(700) });

    const rows = await home(here);
    expect(rows.featured[0].title).toBe('About to start');
    expect(rows).toMatchObject({
      nearby: { radiusKm: 25, events: [{ title: 'Next month' }] },
      weekend: [{ title: 'About to start' }],
      weekendRadiusKm: 50,
    });
  });

  test('without a point it covers all France, and a theme’s count is that of its list', async () => {
    await add('Yoga', { theme: 'wellbeing', featured: true });
    const { themes, featured, nearby, weekendRadiusKm } = await home();
    expect({ nearby, weekendRadiusKm }).toEqual({ nearby: null, weekendRadiusKm: null });
    expect(new Set(featured.map((event) => event.featured))).toEqual(new Set([true]));
    expect(themes).toHaveLength(12);
    for (const theme of themes) expect(theme.count).toBe((await search({ themeId: theme.id })).total);
  });
});

describe('the map', () => {
  const map = (area) => visitor.invoke('places/map', { ...area, filters: own() });

  test('neighbours form a cluster, which zooming to its bounds splits', async () => {
    await add('Lille', { venue: { lat: 50.631, lng: 3.062 } });
    await add('Bellecour', { venue: { lat: 45.758, lng: 4.832 } });
    await add('Croix-Rousse', { venue: { lat: 45.778, lng: 4.828 } });

    const france = await map({ north: 52, south: 41, east: 10, west: -6 });
    const bounds = { north: 45.778, south: 45.758, east: 4.832, west: 4.828 };
    expect(france).toMatchObject({
      events: [{ title: 'Lille' }],
      clusters: [{ count: 2, lat: 45.768, lng: 4.83, ...bounds }],
    });
    expect(titlesOf((await map(bounds)).events).sort()).toEqual(['Bellecour', 'Croix-Rousse']);
  });

  test('a town on a line of the grid gets one marker', async () => {
    await add('West', { venue: { lat: 44.5, lng: 1.99 } });
    await add('East', { venue: { lat: 44.5, lng: 2.01 } });
    expect(await map({ north: 49, south: 42, east: 5, west: 0 })).toMatchObject({
      events: [],
      clusters: [{ count: 2 }],
    });
  });

  test.each([
    { north: 140, south: -140, east: 400, west: -400 },
    { north: 80, south: -80, east: -170, west: -100 },
    { north: 45, south: 45, east: 4, west: 4 },
  ])('it draws the area %j', async (area) => {
    await add('Somewhere', { venue: { lat: 45, lng: 4 } });
    expect(titlesOf((await map(area)).events)).toEqual(['Somewhere']);
  });
});
