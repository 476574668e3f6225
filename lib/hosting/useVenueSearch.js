import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { findVenues } from './hostingRepository';

/** `{ venues, towns }`. With nothing typed, the organiser's latest venues. */
export function useVenueSearch(typed) {
  const [text] = useDebounce(typed, 120);
  return useQuery({
    queryKey: ['hosting', 'venues', text],
    queryFn: ({ signal }) => findVenues(text, { signal }),
    gcTime: 60_000,
    placeholderData: keepPreviousData,
  });
}
