import { QueryClient } from '@tanstack/react-query';

/** Offline, a query or mutation fails instead of pausing, so that its screen shows the error. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
