import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getApiError } from './apiErrors';

/** For the record in a form, which loads once per visit so that no refresh replaces typed text. */
export const LOAD_ONCE_OPTIONS = {
  staleTime: ({ state }: { state: { data: unknown } }) => (state.data === undefined ? 0 : 'static'),
  gcTime: 0,
} as const;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // With 'always', an offline request fails and shows Retry. The default mode pauses it.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < 1 && !getApiError(error),
    },
    mutations: { networkMode: 'always' },
  },
  // Most writes affect several views (lists, dashboard, pending changes), so all are refreshed.
  mutationCache: new MutationCache({ onSuccess: () => void queryClient.invalidateQueries() }),
});
