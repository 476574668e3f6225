import { queryClient } from '../cache/queryClient';

/** Passes news of events on to their saved pages, so that none shows an old date or a lost address offline. */
export function updateSavedPages(events) {
  const news = new Map(events.filter(Boolean).map((event) => [event.id, event]));
  const isConcerned = ({ queryKey, state }) =>
    ['event', 'invitation'].includes(queryKey[0]) && news.has(state.data?.id);
  queryClient.setQueriesData({ predicate: isConcerned }, (page) => ({ ...page, ...news.get(page.id) }));
}
