import { useQuery } from '@tanstack/react-query';
import { AppError } from '../../lib/AppError';
import { queryClient } from '../../lib/cache/queryClient';

let pieces = 0;

function asOffline(error) {
  throw error.name === 'AsyncRequireError' ? new AppError('offline', { cause: error }) : error;
}

/**
 * A component whose code a browser fetches when it first shows, or at `preload()`. Unlike React's `lazy`, it draws at
 * once when preloaded, and tries again when the network is back. Meanwhile `Failed` is drawn, with the failed `query`.
 */
export function onDemand(load, Failed) {
  const piece = {};
  const queryKey = ['code', ++pieces];
  const preload = async () => Boolean(Object.assign(piece, { Loaded: (await load()).default }));

  function OnDemand(props) {
    const query = useQuery(
      { queryKey, queryFn: () => preload().catch(asOffline), enabled: !piece.Loaded, notifyOnChangeProps: ['status'] },
      queryClient,
    );
    if (piece.Loaded) return <piece.Loaded {...props} />;
    return query.error && Failed ? <Failed query={query} /> : null;
  }
  return Object.assign(OnDemand, { preload });
}
