import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const JUST_FETCHED_MS = 2000;

/** Screens stay mounted behind others, so coming back to one would not refresh it. Returns the query. */
export function useRefetchOnFocus(query) {
  const focused = useIsFocused();
  const refresh = useEffectEvent(() => {
    if (query.isEnabled && Date.now() - query.dataUpdatedAt > JUST_FETCHED_MS) query.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (focused) refresh();
  }, [focused]);
  return query;
}
