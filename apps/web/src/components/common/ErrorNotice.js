import { getErrorMessage } from '../../utils/errorMessages.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/** Explains an ApiError, or renders nothing if `error` is null. */
export function ErrorNotice({ error, onRetry }) {
  if (!error) return null;
  const retryButton = onRetry && <Button onClick={() => onRetry()}>Try again</Button>;
  return (
    <Notice tone="error" action={retryButton}>
      {getErrorMessage(error)}
    </Notice>
  );
}
