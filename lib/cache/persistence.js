import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { isPassing } from '../AppError';
import { currentUserId } from '../store/store';
import { accountStorage } from './accountStorage';
import { queryClient } from './queryClient';
import { trimCache } from './trimCache';

// Raise it when a cached reply changes shape.
const CACHE_VERSION = '2';

// A query opts in with `meta: { persist: true }`. What the server has since refused is not kept.
const belongsOnDisk = ({ meta, state }) =>
  Boolean(meta?.persist) && state.data !== undefined && (!state.error || isPassing(state.error));

let stopSaving;

/** Loads the current account's saved queries, and saves them from now on. */
export async function persistCache() {
  const owner = currentUserId();
  const persister = createAsyncStoragePersister({
    key: 'cache',
    // Saves are throttled, so one may come due after its owner has left.
    storage: { ...accountStorage, setItem: (...item) => currentUserId() === owner && accountStorage.setItem(...item) },
    serialize: (saved) =>
      JSON.stringify({ ...saved, clientState: { mutations: [], queries: trimCache(saved.clientState.queries) } }),
  });

  stopSaving?.();
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: belongsOnDisk },
  });
  stopSaving = stop;
  // The library has already discarded a cache that it could not read.
  await restored.catch(() => {});
}
