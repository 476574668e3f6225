import { sql, visitor } from '../../helpers/backend.js';
import { giveTickets, inHours, themeId } from '../../helpers/events.js';
import { waitUntil } from '../../helpers/waitUntil.js';
import { runJobs } from '../../helpers/jobs.js';
import { createGuest, createPerson } from '../../helpers/people.js';
import { count, createProgramme, loosen, newWord, search } from '../../helpers/search.js';
import { addFrequentWord, removeFrequentWords } from './frequentWords.js';

// A search reads the postings of a term only when they fill a page.
const PAGE_SIZE = 20;
const FRANCE = { north: 52, south: 41, east: 10, west: -6 };

let addEvent, organiser, word;
beforeEach(async () => {
  ({ add: addEvent, organiser } = await createProgramme());
  word = newWord();
});
afterEach(removeFrequentWords);

async function publishEvents(eventCount, title) {
  await sql`
    insert into events (organiser_id, title, theme_id, category, town_code, capacity, status, start_at, end_at)
    select ${organiser.id}, ${title}, ${await themeId('music')}, 'culture', '69123', 10, 'published',
      ${inHours(48)}, ${inHours(50)}
    from generate_series(1, ${eventCount}::int)`;
}

const countMatches = async (filters, options) => (await count({ text: word, ...filters }, options)).total;

const fetchResponses = (text) =>
  Promise.all([
    search({ text }),
    search({ text, sort: 'date' }),
    count({ text }),
    loosen({ text, categories: ['sport'] }),
    visitor.invoke('places/map', { ...FRANCE, filters: { text } }),
  ]);

describe('adding postings changes no response', () => {
  test.each([
    ['the word', () => word],
    ['its plural', () => `${word}s`],
    ['its first letters', () => word.slice(0, 8)],
    ['a typo', () => `a${word.slice(1)}`],
    ['the word and a second one', () => `${word} piano`],
  ])('to a search for %s', async (_, getText) => {
    await publishEvents(PAGE_SIZE, `${word} piano`);
    // Seven longer words turn the query into a prefix.
    const longerWords = [...'abcdef1'].map((suffix) => word + suffix);
    for (const title of [...longerWords, `${word} ${longerWords[0]}`, `${word}s`, `e${word.slice(1)}`])
      await addEvent(title);
    const expected = await fetchResponses(getText());

    await addFrequentWord(word);
    expect(await fetchResponses(getText())).toEqual(expected);
  });

  test('when the word has too few matches to disable typo correction in descriptions', async () => {
    await addEvent(word);
    await addEvent('Kermesse', { description: `a${word.slice(1)}` });
    await addFrequentWord(word);
    expect(await countMatches()).toBe(2);
  });
});

describe('for a word that has postings', () => {
  beforeEach(async () => {
    await publishEvents(PAGE_SIZE, word);
    await addFrequentWord(word);
  });

  test('counts are read from the postings', async () => {
    const event = await addEvent(word);
    await sql`delete from private.postings where id = ${event.id}`;
    expect(await countMatches()).toBe(PAGE_SIZE);
  });

  test('a new event is counted', async () => {
    await addEvent('Kermesse', { description: word });
    expect(await countMatches()).toBe(PAGE_SIZE + 1);
  });

  test('filters apply to the edited event', async () => {
    const event = await addEvent(word);
    await sql`update events set category = 'sport' where id = ${event.id}`;
    expect((await count({ text: word })).categories).toMatchObject({ culture: PAGE_SIZE, sport: 1 });
  });

  test('an event that becomes private is not counted', async () => {
    const event = await addEvent(word);
    await sql`update events set visibility = 'private' where id = ${event.id}`;
    expect(await countMatches()).toBe(PAGE_SIZE);
  });

  test('a blocked organiser’s events are not counted', async () => {
    const person = await createGuest();
    await sql`insert into blocked_organisers (user_id, organiser_id) values (${person.id}, ${organiser.id})`;
    expect(await countMatches({}, { person })).toBe(0);
  });

  test('selling out does not rewrite the postings', async () => {
    const event = await addEvent(word, { capacity: 1 });
    const readRowVersions = () => sql`select xmin::text from private.postings where id = ${event.id}`;
    const expected = await readRowVersions();
    await giveTickets(await createPerson(), event);
    expect(await readRowVersions()).toEqual(expected);
  });
});

test('an event published while postings are being built is counted', async () => {
  await publishEvents(PAGE_SIZE, word);
  let publication;
  let isPublished = false;
  const isBlocked = async () =>
    (await sql`select from pg_locks where relation = 'listings'::regclass and not granted`).length > 0;

  await sql.begin(async (transaction) => {
    await addFrequentWord(word, transaction);
    publication = addEvent(word).then(() => (isPublished = true));
    await waitUntil(() => isPublished || isBlocked());
  });
  await publication;
  expect(await countMatches()).toBe(PAGE_SIZE + 1);
});

describe('the scheduled job', () => {
  const hasPostings = async () => (await sql`select from private.postings where term = ${word} limit 1`).length > 0;

  async function runJobsUntilTermsAreStable() {
    const countTerms = async () => (await sql`select from private.frequent_terms`).length;
    await sql`analyze listings`;
    let previousCount;
    do {
      previousCount = await countTerms();
      await runJobs();
    } while ((await countTerms()) !== previousCount);
  }

  afterEach(async () => {
    await sql`delete from events where organiser_id = ${organiser.id}`;
    await sql`analyze listings`;
  });

  test('builds postings for a word that 1,100 events contain', async () => {
    await publishEvents(1100, word);
    await runJobsUntilTermsAreStable();
    expect(await hasPostings()).toBe(true);
  });

  test('removes the postings of a word that is no longer frequent', async () => {
    await addEvent(word);
    await addFrequentWord(word);
    await publishEvents(200, 'Kermesse');
    await runJobsUntilTermsAreStable();
    expect(await hasPostings()).toBe(false);
  });
});
