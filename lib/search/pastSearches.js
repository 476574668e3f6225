import { AppError } from '../AppError';
import { updateStored, useStored } from '../cache/useStored';
import { fromParams, searchId, toParams } from './searchParams';

const RECENT_KEPT = 6;
const MAX_SAVED = 10;

export const useRecentSearches = () => useStored('recentSearches') ?? [];

export function rememberText(typed) {
  const text = typed.trim();
  if (text.length < 2) return;
  const differs = (other) => other.toLowerCase() !== text.toLowerCase();
  updateStored('recentSearches', (recent) => [text, ...(recent ?? []).filter(differs)].slice(0, RECENT_KEPT));
}

export const forgetRecentSearches = () => updateStored('recentSearches', () => null);

// Stored as `{ params, seenAt }`: an address's parameters are a format that every later version must read anyway.
const isOf = (search) => (saved) => searchId(fromParams(saved.params)) === searchId(search);
const seenNow = (search) => ({ params: toParams(search), seenAt: new Date().toISOString() });
const updateSaved = (change) => updateStored('savedSearches', (saved) => change(saved ?? []));

export const useSavedSearches = () =>
  (useStored('savedSearches') ?? []).map(({ params, seenAt }) => ({ search: fromParams(params), seenAt }));

export const useIsSaved = (search) => Boolean(useStored('savedSearches')?.some(isOf(search)));

export const saveSearch = (search) =>
  updateSaved((saved) => {
    if (saved.length >= MAX_SAVED) throw new AppError('saved_searches_limit');
    return saved.some(isOf(search)) ? saved : [seenNow(search), ...saved];
  });

export const forgetSearch = (search) => updateSaved((saved) => saved.filter((one) => !isOf(search)(one)));

export const markSeen = (search) =>
  updateSaved((saved) => saved.map((one) => (isOf(search)(one) ? seenNow(search) : one)));
