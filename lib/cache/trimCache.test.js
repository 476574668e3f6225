import { CACHE_CHARACTERS, trimCache } from './trimCache';

const query = (name, dataUpdatedAt, data) => ({ queryKey: [name], state: { data, dataUpdatedAt } });

test('the account and the latest lists are kept, within the limit', () => {
  const lists = Array.from({ length: 30 }, (_, index) => query(`list ${index}`, 10 + index, 'é'.repeat(100_000)));
  const kept = trimCache([query('account', 1, 'é'.repeat(100_000)), ...lists]);
  expect(JSON.stringify(kept).length).toBeLessThan(CACHE_CHARACTERS);
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual([
    'account',
    ...[29, 28, 27, 26, 25].map((at) => `list ${at}`),
  ]);
});

test('a long list keeps its first pages, with their cursors', () => {
  const [{ state }] = trimCache([
    query('results', 1, { pages: [1, 2, 3, 4, 5], pageParams: [null, 'a', 'b', 'c', 'd'] }),
  ]);
  expect(state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'a', 'b'] });
});
