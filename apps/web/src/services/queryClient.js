import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const SESSION_QUERY_KEY = ['session'];

function handleQueryError(error) {
  if (error.code === 'invalid_session') {
    queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY });
  }
}

/** A failed mutation also refetches: it may have been applied, or have met a concurrent change. */
function invalidateAllQueries() {
  queryClient.invalidateQueries();
}

// The `always` mode reports a request made offline as an error instead of pausing it.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleQueryError }),
  mutationCache: new MutationCache({ onSettled: invalidateAllQueries }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
