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

function latestHome() {
  const homes = queryClient.getQueryCache().findAll({ queryKey: ['home'] });
  return homes.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)[0]?.state.data;
}

export function useHome(place) {
  const point = usePoint(place);
  const home = useQuery({
    queryKey: ['home', point],
    queryFn: ({ signal }) => fetchHomeAndKeepThemes(point, { signal }),
    // The device has moved: its last Home stays up until the new one comes.
    initialData: () => (place?.here ? latestHome() : undefined),
    initialDataUpdatedAt: 1,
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
