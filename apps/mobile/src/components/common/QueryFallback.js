import { ErrorNotice } from './ErrorNotice';
import { LoadingView } from './LoadingView';

/** The loading or error state of a react-query result that has no data. */
export function QueryFallback({ query }) {
  return query.error ? (
    <ErrorNotice error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingView />
  );
}
