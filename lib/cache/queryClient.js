import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppError } from '../AppError';
import { reportCrash } from '../crashReports/crashReports';

const reportIfUnexpected = (error) => error instanceof AppError || reportCrash(error);

// Requests fail at once when offline (see backend/requests), so nothing waits in a paused state.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportIfUnexpected }),
  mutationCache: new MutationCache({ onError: reportIfUnexpected }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      gcTime: 24 * 3_600_000,
      retry: (failures, error) => error.code === 'server_error' && failures < 1,
    },
    mutations: { networkMode: 'always' },
  },
});
