import { refusalOf, sql, visitor } from '../helpers/backend.js';
import { uploadPicture } from '../helpers/files.js';
import { createGuest, signIn } from '../helpers/people.js';

const bornAgo = async (interval) =>
  (await sql`select ((now() at time zone 'Europe/Paris') - ${interval}::interval)::date::text as day`)[0].day;

const complete = (person, fields) =>
  person.rpc('complete_profile', { display_name: 'Léa', birth_date: '1998-03-14', town_code: '69123', ...fields });

describe('profile setup', () => {
  test('someone a day short of 18 is refused and nothing is stored', async () => {
    const minor = await signIn();
    expect(await refusalOf(complete(minor, { birth_date: await bornAgo('18 years -1 day') }))).toBe('under_age');
    expect(await sql`select from profiles where id = ${minor.id}`).toHaveLength(0);
  });

  test('the 18th birthday is enough, and stray spaces in the name go', async () => {
    const fields = { birth_date: await bornAgo('18 years'), display_name: '  Léa \n Martin ' };
    expect(await complete(await signIn(), fields)).toMatchObject({
      name: 'Léa Martin',
      role: 'guest',
      town: { name: 'Lyon', department: 'Rhône' },
    });
  });

  test.each([
    [{ display_name: ' a ' }, 'name_length'],
    [{ display_name: 'a'.repeat(41) }, 'name_length'],
    [{ town_code: '00000' }, 'town_unknown'],
    [{ birth_date: '1850-01-01' }, 'birth_date_invalid'],
    [{ birth_date: '03/04/1990' }, 'birth_date_invalid'],
  ])('%j is refused as %s', async (fields, code) => {
    expect(await refusalOf(complete(await signIn(), fields))).toBe(code);
  });

  test('a second setup cannot change the birth date', async () => {
    const person = await signIn();
    await complete(person);
    expect(await complete(person, { birth_date: '1970-01-01' })).toMatchObject({ birthDate: '1998-03-14' });
  });

  test('29 February counts as 1 March in other years', async () => {
    const [ages] = await sql`
      select private.age_on('2008-02-29', '2026-02-28') as before, private.age_on('2008-02-29', '2026-03-01') as after`;
    expect(ages).toEqual({ before: 17, after: 18 });
  });

  test('a visitor cannot set up a profile', async () => {
    await expect(complete(visitor)).rejects.toMatchObject({ status: 401 });
  });
});

describe('profile editing', () => {
  test('changes the name, town, language and photo', async () => {
    const guest = await createGuest();
    const photoPath = await uploadPicture(guest, 'avatars');
    const changes = { name: 'Cam', townCode: '75056', language: 'fr', photoPath };
    expect(await guest.rpc('update_profile', { changes })).toMatchObject({
      name: 'Cam',
      town: { name: 'Paris' },
      language: 'fr',
      photoPath,
    });
  });

  test.each([{ role: 'staff' }, { birthDate: '1980-01-01' }, { language: 'de' }, { mutedTopics: 'all' }])(
    '%j is refused',
    async (changes) => {
      expect(await refusalOf((await createGuest()).rpc('update_profile', { changes }))).toBe('invalid_input');
    },
  );

  test('someone else’s file cannot become one’s photo', async () => {
    const [guest, other] = await Promise.all([createGuest(), createGuest()]);
    const changes = { photoPath: await uploadPicture(other, 'avatars') };
    expect(await refusalOf(guest.rpc('update_profile', { changes }))).toBe('image_missing');
  });
});
