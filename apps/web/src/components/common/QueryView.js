import { ErrorNotice } from './ErrorNotice.js';
import { LoadingView } from './LoadingView.js';

/**
 * Renders `children(data)` with the query's loading and error states. A failed refetch keeps the
 * last data and any form inside it, unless the resource no longer exists.
 */
export function QueryView({ query, children }) {
  if (query.isPending) return <LoadingView />;
  if (query.error?.code === 'not_found') return <ErrorNotice error={query.error} />;
  return (
    <>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
