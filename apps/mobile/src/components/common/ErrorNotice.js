import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessage';
import { Notice } from './Notice';

/** Shows and announces the message for `error.code`. Renders nothing if `error` is null. */
export function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(t, error) : null;
  useAnnouncement(message);

  if (!message) return null;
  return <Notice tone="error" body={message} actionLabel={t('common.retry')} onAction={onRetry} />;
}
