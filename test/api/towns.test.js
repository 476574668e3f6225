import fc from 'fast-check';
import { refusalOf, sql, visitor } from '../helpers/backend.js';

const find = async (text) => (await visitor.invoke('places/towns', { text })).towns;
const townAt = async (lat, lng) => (await visitor.invoke('places/town-at', { lat, lng })).town;
const labelsIn = async (box) => (await visitor.invoke('places/labels', box)).towns;
const names = (towns) => towns.map(({ name }) => name);

describe('the table of towns', () => {
  test('holds every commune, in its time zone', async () => {
    expect(Object.fromEntries(await sql`select time_zone, count(*)::int from towns group by 1`.values())).toEqual({
      'Europe/Paris': 34746,
      'America/Guadeloupe': 32,
      'America/Martinique': 34,
      'America/Cayenne': 22,
      'Indian/Reunion': 24,
      'Indian/Mayotte': 17,
    });
  });

  test('marks the estimated points, where fewer than one person in ten lives', async () => {
    const [{ share }] = await sql`
      select sum(population) filter (where point_is_estimated)::float8 / sum(population) as share from towns`;
    expect(share).toBeGreaterThan(0);
    expect(share).toBeLessThan(0.1);
  });
});

describe('looking a town up', () => {
  test.each([
    ['st etienne', 'Saint-Étienne'],
    ['  SAINT-ÉTIENNE ', 'Saint-Étienne'],
    ['etienne', 'Saint-Étienne'],
    ['Ste-Maxime', 'Sainte-Maxime'],
    ['st', 'Strasbourg'],
    ["l'hay les roses", "L'Haÿ-les-Roses"],
    ['L’Haÿ', "L'Haÿ-les-Roses"],
    ['villeneuve dascq', "Villeneuve-d'Ascq"],
    ['marcq en baroeul', 'Marcq-en-Barœul'],
    ['havre', 'Le Havre'],
    ['y', 'Y'],
    ['m', 'Marseille'],
    ['montp', 'Montpellier'],
    ['69003', 'Lyon'],
    ['69 003', 'Lyon'],
    ['6900', 'Lyon'],
    ['01000', 'Bourg-en-Bresse'],
    ['69003 Lyon', 'Lyon'],
    ['Lyon 3', 'Lyon'],
    ['Paris 11e', 'Paris'],
    ['paris 11ème arrondissement', 'Paris'],
    ['Marseille 1er', 'Marseille'],
    ['Nantes Cedex 2', 'Nantes'],
    ['ajaccio 2A', 'Ajaccio'],
    ['62000 Arras', 'Arras'],
    ['Vienne, France', 'Vienne'],
    ['fort de france', 'Fort-de-France'],
    ['aix provence', 'Aix-en-Provence'],
    ['boulogne s/ mer', 'Boulogne-sur-Mer'],
  ])('"%s" gives %s first', async (text, name) => {
    expect((await find(text))[0].name).toBe(name);
  });

  test('a town comes with its department, point and time zone', async () => {
    expect(await find('97110')).toEqual([
      {
        code: '97120',
        name: 'Pointe-à-Pitre',
        department: 'Guadeloupe',
        departmentCode: '971',
        lat: expect.closeTo(16.24, 1),
        lng: expect.closeTo(-61.53, 1),
        timeZone: 'America/Guadeloupe',
      },
    ]);
  });

  test('each Saint-Denis is listed with its department, largest first, ahead of longer names', async () => {
    const departments = ['La Réunion', 'Seine-Saint-Denis', 'Aude', 'Gard'];
    const towns = await find('saint denis');
    expect(towns.slice(0, 4)).toMatchObject(departments.map((department) => ({ name: 'Saint-Denis', department })));
    expect(towns).toHaveLength(20);
  });

  test.each([
    ['saint denis 974', '97411'],
    ['Saint-Denis (93)', '93066'],
    ['30500 st denis', '30247'],
    ['Saint-Denis (La Réunion)', '97411'],
    ['st denis, aude', '11339'],
  ])('"%s" picks among namesakes', async (text, code) => {
    expect((await find(text)).filter(({ name }) => name === 'Saint-Denis')).toMatchObject([{ code }]);
  });

  test('exact matches are all listed, however many', async () => {
    const sharing = await sql`select code from towns where '51300' = any (postcodes) order by population desc, code`;
    expect(sharing.length).toBeGreaterThan(20);
    expect(await find('51300')).toMatchObject([...sharing]);
  });

  test('any town is found by its name, typed in capitals without accents or hyphens', async () => {
    const towns = await sql`select code, name from towns order by code`;
    await fc.assert(
      fc.asyncProperty(fc.nat(towns.length - 1), async (index) => {
        const { code, name } = towns[index];
        const typed = name.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('-', ' ').toUpperCase();
        expect(await find(typed)).toContainEqual(expect.objectContaining({ code }));
      }),
      { numRuns: 50 },
    );
  });

  test.each([
    ['bordaux', 'Bordeaux'],
    ['toullouse', 'Toulouse'],
    ['strazbourg', 'Strasbourg'],
    ['gernoble', 'Grenoble'],
    ['clermond fer', 'Clermont-Ferrand'],
  ])('the slip in "%s" is forgiven', async (text, name) => {
    expect((await find(text))[0].name).toBe(name);
  });

  test('no slip is assumed when the text matches', async () => {
    const found = names(await find('mantes'));
    expect(found).toContain('Mantes-la-Jolie');
    expect(found).not.toContain('Nantes');
  });

  test('any text gets a list without repeats', async () => {
    const piece = fc.oneof(fc.constantFrom(' ', 's', 'st', 'la', '2a', '69', 'france'), fc.string({ maxLength: 3 }));
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: piece }), async (text) => {
        const codes = (await find(text)).map(({ code }) => code);
        expect(codes).toEqual([...new Set(codes)]);
      }),
    );
  });

  test.each(['', '  ', '%', "'; --", '🎉', 'xqzwkj', '00000', 'bordeaux 75'])('"%s" finds nothing', async (text) => {
    expect(await find(text)).toEqual([]);
  });
});

describe('the town that a search names', () => {
  test.each([
    ['st etienne', '42218'],
    ['Saint-Denis', '97411'],
    ['69003', '69123'],
    ['etienne', null],
    ['havre', null],
    ['montp', null],
    ['', null],
  ])('"%s" names %s', async (text, code) => {
    expect(await sql`select code from private.town_named(${text})`).toEqual([{ code }]);
  });
});

describe('the town at a point', () => {
  test.each([
    ['Gerland', 45.728, 4.83, 'Lyon'],
    ['Vaise', 45.78, 4.805, 'Lyon'],
    ['Gratte-Ciel', 45.769, 4.88, 'Villeurbanne'],
    ['Luminy', 43.232, 5.438, 'Marseille'],
    ['Château-Gombert', 43.352, 5.44, 'Marseille'],
    ['Montmartre', 48.887, 2.343, 'Paris'],
    ['the harbour of Cassis', 43.214, 5.538, 'Cassis'],
    ['Le Barachois', -20.874, 55.448, 'Saint-Denis'],
  ])('%s (%d, %d) is in %s', async (_place, lat, lng, name) => {
    expect((await townAt(lat, lng)).name).toBe(name);
  });

  test('there is none in London', async () => {
    expect(await townAt(51.507, -0.128)).toBeNull();
  });
});

describe('names for a map', () => {
  test('France gets its cities, largest first, without their suburbs', async () => {
    const labels = names(await labelsIn({ north: 51.2, south: 41.3, east: 9.6, west: -5.2 }));
    expect(labels.slice(0, 3)).toEqual(['Paris', 'Marseille', 'Lyon']);
    expect(labels).toContain('Ajaccio');
    expect(labels).not.toContain('Villeurbanne');
  });

  test('a crowded region gets 30', async () => {
    expect(await labelsIn({ north: 49.1, south: 48.6, east: 2.7, west: 2 })).toHaveLength(30);
  });

  test('the countryside gets its villages, all inside the box', async () => {
    const box = { north: 44.4, south: 44.2, east: 3.7, west: 3.4 };
    const labels = await labelsIn(box);
    const isInside = ({ lat, lng }) => lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
    expect(labels[0].name).toBe('Florac Trois Rivières');
    expect(labels.filter(isInside)).toEqual(labels);
  });

  test('the open sea gets none, and a map wider than the globe still gets Paris', async () => {
    expect(await labelsIn({ north: 46, south: 45, east: -5, west: -6 })).toEqual([]);
    expect(names(await labelsIn({ north: 95, south: -95, east: 300, west: -300 }))).toContain('Paris');
  });
});

test.each([
  ['towns', {}],
  ['towns', { text: 69003 }],
  ['towns', { text: 'a'.repeat(101) }],
  ['towns', { text: 'ly\u0000on' }],
  ['town-at', { lat: 91, lng: 0 }],
  ['town-at', { lat: '45', lng: null }],
  ['labels', { north: 44, south: 45, east: 3, west: 2 }],
  ['labels', { north: 1e308, south: -1e308, east: 3, west: 2 }],
])('places/%s refuses %j', async (route, body) => {
  expect(await refusalOf(visitor.invoke(`places/${route}`, body))).toBe('invalid_input');
});
