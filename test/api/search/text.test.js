import { inHours } from '../../helpers/events.js';
import { createProgramme, newWord, search } from '../../helpers/search.js';

describe('spelling', () => {
  const TITLES = {
    'Soirée mousse': ['soiree', 'SOIRÉES MOUSSE', 'soire\u0301e', '  mousse   soiree ', 'mou'],
    'Dîner libanais': ['DINERS', 'diner liba', 'diner l', 'le diner du libanais'],
    'Œnologie pour tous': ['oenologie', 'œnologie', 'OENO'],
    'Été indien': ['été', 'ete'],
    'Techno hangar': ['tehcno', 'tecno', 'techhno', 'texhno', 'etchno hangar'],
    'Feu de la Saint-Jean': ['st jean', 'St-Jean', 'feux saint jean'],
    'Vignes de St Émilion': ['saint emilion', 'saint-émilion'],
    'L’heure d’aujourd’hui': ["l'heure", 'aujourdhui', "aujourd'hui", 'heure'],
    'Battle hip-hop': ['hip hop', 'hiphop', 'hip-hop', 'battle ho'],
    'Chevaux et vitraux': ['cheval', 'vitrail chevaux'],
    'Rock & stand-up': ['rock & ', 'rock st', '"rock"', '🎸 rock'],
    '100% vinyle': ['100%'],
  };
  let programme;
  beforeAll(async () => {
    programme = await createProgramme();
    for (const title of Object.keys(TITLES)) await programme.add(title);
  });

  test.each(Object.entries(TITLES).flatMap(([title, texts]) => texts.map((text) => [text, title])))(
    '%j finds %s',
    async (text, title) => expect(await programme.titles({ text })).toEqual([title]),
  );

  test.each([
    "'",
    '\\',
    '🎉',
    'xqzvw',
    '%',
    '_',
    ':*',
    '!(a|',
    "'); select 1; --",
    '#1rock',
    'rock xqzvw',
    'rick',
    'z'.repeat(200),
  ])('%j finds nothing, without an error', async (text) => expect(await programme.titles({ text })).toEqual([]));

  test('blank text is no filter', async () => {
    expect(await programme.titles({ text: ' \u00a0\n' })).toHaveLength(Object.keys(TITLES).length);
  });
});

test('a title outranks a theme, a category, a venue and a description, whatever their dates', async () => {
  const { add, titles } = await createProgramme();
  await add('In the description', { description: 'Un peu de sport.', start_at: inHours(10) });
  await add('In the venue', { venue: { venue_name: 'Palais des Sports' }, start_at: inHours(20) });
  await add('In the category', { category: 'sport', start_at: inHours(30) });
  await add('In the theme', { theme: 'sport', start_at: inHours(40) });
  await add('Sport en famille', { start_at: inHours(50) });
  await add('Sport', { start_at: inHours(60) });

  const ranked = ['Sport', 'Sport en famille', 'In the theme', 'In the category', 'In the venue', 'In the description'];
  expect(await titles({ text: 'sport' })).toEqual(ranked);
  expect(await titles({ text: 'sport', sort: 'date' })).toEqual(ranked.toReversed());
});

test('a town outranks a venue, and words may come from different fields', async () => {
  const { add, titles } = await createProgramme();
  await add('Polyphonies', { venue: { venue_name: 'Café d’Ajaccio' }, start_at: inHours(10) });
  await add('Tango', { town_code: '2A004', start_at: inHours(20) });
  expect(await titles({ text: 'ajaccio' })).toEqual(['Tango', 'Polyphonies']);
  expect(await titles({ text: 'musique tango ajaccio' })).toEqual(['Tango']);
});

test.each(['relevance', 'date', 'price'])(
  'by %s, a slip that spells another word follows exact matches, marked',
  async (sort) => {
    const { add, own } = await createProgramme();
    await add('Films courts', { start_at: inHours(10) });
    await add('Réduire ses coûts', { start_at: inHours(20), price_cents: 500 });
    expect((await search(own({ text: 'couts', sort }))).events).toMatchObject([
      { title: 'Réduire ses coûts', nearMatch: false },
      { title: 'Films courts', nearMatch: true },
    ]);
  },
);

test('a slip is forgiven in a description', async () => {
  const { add, titles } = await createProgramme();
  const word = newWord();
  await add('Veillée', { description: `Avec ${word}.` });
  expect(await titles({ text: `a${word.slice(1)}` })).toEqual(['Veillée']);
  expect(await titles({ text: `aa${word.slice(2)}` })).toEqual([]);
});

test('text that names a commune offers it', async () => {
  expect((await search({ text: 'st etienne' })).town).toMatchObject({ code: '42218', name: 'Saint-Étienne' });
  expect((await search({ text: 'jazz manouche' })).town).toBeNull();
});
