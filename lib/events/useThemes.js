import { useQuery } from '@tanstack/react-query';
import { fetchThemes } from './themesRepository';

export const THEMES_KEY = ['themes'];

export const useThemes = () =>
  useQuery({ queryKey: THEMES_KEY, queryFn: fetchThemes, staleTime: 3_600_000, meta: { persist: true } });
