import {QueryClient} from '@tanstack/react-query';

import {MINUTE_MS} from '@/domain/time';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a request must fail and say so; the default would pause it and look like loading.
        networkMode: 'always',
        retry: false,
        staleTime: MINUTE_MS,
        gcTime: Infinity,
        refetchInterval: query =>
          (query.state.status === 'error' ? 0.5 : 10) * MINUTE_MS,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
