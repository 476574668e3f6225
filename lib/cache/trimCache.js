// Android cannot read back an AsyncStorage value over 2 MB, and a character can take three bytes.
export const CACHE_CHARACTERS = 650_000;
const PAGES_KEPT = 3;

function firstPagesOf(query) {
  const { pages, pageParams } = query.state.data ?? {};
  if (!pageParams) return query;
  const data = { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
  return { ...query, state: { ...query.state, data } };
}

// A refresh that failed must not stop the last good data from opening as good.
const asSuccess = (query) => ({
  ...query,
  promise: undefined,
  state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
});

// The latest of each of these outranks everything: an offline launch needs them.
const ESSENTIAL = ['account', 'themes', 'home'];

function byWorth(queries) {
  const latestFirst = [...queries].sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const essential = ESSENTIAL.flatMap((name) => latestFirst.find(({ queryKey }) => queryKey[0] === name) ?? []);
  return [...new Set([...essential, ...latestFirst])];
}

/** The most recently fetched queries that fit on the phone. */
export function trimCache(queries) {
  let room = CACHE_CHARACTERS;
  return byWorth(queries)
    .map((query) => asSuccess(firstPagesOf(query)))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
}
