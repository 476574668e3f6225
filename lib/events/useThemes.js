import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../cache/queryClient';
import { fetchThemes } from './themesRepository';

export const THEMES_KEY = ['themes'];

// A default, so that it also applies when Home fills this query with setQueryData.
queryClient.setQueryDefaults(THEMES_KEY, { meta: { persist: true } });

export const useThemes = () => useQuery({ queryKey: THEMES_KEY, queryFn: fetchThemes, staleTime: 3_600_000 });
