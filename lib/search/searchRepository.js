import { invoke, rpc } from '../backend/requests';

// A request is `{ filters }`, with `lat`, `lng` and `radiusKm` when it has a point. Only those need the function.
const byRpcOrPlaces = (rpcName, route) => (request, options) =>
  'lat' in request ? invoke(`places/${route}`, request, options) : rpc(rpcName, request, options);

export const fetchResults = byRpcOrPlaces('search_events', 'nearby');
export const fetchCounts = byRpcOrPlaces('count_events', 'counts');
export const fetchLoosenings = byRpcOrPlaces('loosen_search', 'loosen');

export const fetchMarkers = (request, options) => invoke('places/map', request, options);
export const fetchHome = (point, options) => invoke('places/home', { ...point }, options);
