import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { findTownsToLabel } from './townsRepository';

export function useTownsToLabel(area) {
  const { data = [] } = useQuery({
    queryKey: ['townsToLabel', area],
    queryFn: ({ signal }) => findTownsToLabel(area, { signal }),
    staleTime: Infinity,
    gcTime: 60_000,
    placeholderData: keepPreviousData,
  });
  return data;
}
