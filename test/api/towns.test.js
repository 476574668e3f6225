import { sql, visitor } from '../helpers/backend.js';

test('every commune is there', async () => {
  expect(await sql`select count(*)::int from towns`).toEqual([{ count: 34875 }]);
  expect(await sql`select (private.town_named('st etienne')).code`).toEqual([{ code: '42218' }]);
  expect((await visitor.invoke('places/towns', { text: 'y' })).towns[0].name).toBe('Y');
});
