import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../cache/queryClient';
import { useRefetchOnFocus } from '../cache/useRefetchOnFocus';
import { THEMES_KEY } from '../events/useThemes';
import { followDevice } from '../location/position';
import { usePoint } from '../location/usePlace';
import { fetchHome } from '../search/searchRepository';

async function fetchHomeAndKeepThemes(point, options) {
  const home = await fetchHome(point, options);
  queryClient.setQueryData(THEMES_KEY, home.themes);
  return home;
}

export function useHome(place) {
  const point = usePoint(place);
  const home = useQuery({
    queryKey: ['home', point],
    queryFn: ({ signal }) => fetchHomeAndKeepThemes(point, { signal }),
    enabled: place !== undefined,
    meta: { persist: true },
  });

  // Only after a reply: offline, a new position would have no saved Home to show.
  const answeredAt = home.isFetchedAfterMount && home.isSuccess && home.dataUpdatedAt;
  useEffect(() => {
    if (answeredAt) followDevice().catch(() => {});
  }, [answeredAt]);

  return useRefetchOnFocus(home);
}
