// expo-file-system has no web implementation, so the browser uses the Cache API, keyed by eventId.
const CACHE_NAME = 'pending-covers';

const getCacheKey = (eventId) => `/${eventId}`;

export async function savePendingCover(eventId, sourceUri) {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(eventId), await fetch(sourceUri));
}

export async function getPendingCoverUri(eventId) {
  const response = await caches.match(getCacheKey(eventId), { cacheName: CACHE_NAME });
  return response ? URL.createObjectURL(await response.blob()) : null;
}

export async function deletePendingCover(eventId) {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(getCacheKey(eventId));
}

export async function deleteAllPendingCovers() {
  await caches.delete(CACHE_NAME);
}
