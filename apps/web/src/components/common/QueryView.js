import { ERROR_MESSAGES } from '../../utils/errorMessages.js';
import { ErrorNotice } from './ErrorNotice.js';
import { LoadingView } from './LoadingView.js';
import { Notice } from './Notice.js';

// A query fails validation when the page's URL holds a malformed value, such as a truncated id.
const NOT_FOUND_CODES = ['not_found', 'validation_failed'];

/**
 * Renders `children(data)` with the query's loading and error states. A failed refetch keeps the
 * last data and any form inside it, unless the resource no longer exists.
 */
export function QueryView({ query, children }) {
  if (query.isPending) return <LoadingView />;
  if (NOT_FOUND_CODES.includes(query.error?.code)) {
    return <Notice tone="error">{ERROR_MESSAGES.not_found}</Notice>;
  }
  return (
    <>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
