import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Notice } from './Notice';

/** Renders nothing while online. `body` replaces the default text, which is about prompts. */
export function OfflineBanner({ body }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const title = t('common.offline.title');
  useAnnouncement(isOffline ? title : null);

  if (!isOffline) return null;
  return <Notice icon="cloud-offline" title={title} body={body ?? t('common.offline.body')} />;
}
