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

// Without the account, no member's screen would open offline.
const worth = ({ queryKey, state }) => (queryKey[0] === 'account' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt);

/** The most recently fetched queries that fit on the phone. */
export function trimCache(queries) {
  let room = CACHE_CHARACTERS;
  return queries
    .map((query) => asSuccess(firstPagesOf(query)))
    .sort((first, second) => worth(second) - worth(first))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
}
