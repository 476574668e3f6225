import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { findTowns } from './townsRepository';

export function useTownSearch(typed) {
  const [text] = useDebounce(typed.trim(), 120);
  return useQuery({
    queryKey: ['towns', text],
    queryFn: ({ signal }) => findTowns(text, { signal }),
    enabled: text !== '',
    staleTime: Infinity,
    gcTime: 60_000,
    placeholderData: keepPreviousData,
  });
}
