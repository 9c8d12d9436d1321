import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useProgress } from '../../hooks/useProgress';
import { useResponseQueue } from '../../hooks/useResponseQueue';
import { useSyncError } from '../../hooks/useSyncError';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';
import { OfflineBanner } from '../common/OfflineBanner';

/** The state of the connection, and the number of responses that are waiting for it. */
export function SyncNotices() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const isOffline = useIsOffline();
  const syncError = useSyncError();
  const { pendingCount } = useResponseQueue();
  const { isStudyEnded } = useProgress();
  const flush = useMutation({ mutationFn: sync.flushResponseQueue });

  return (
    <>
      <OfflineBanner body={isStudyEnded ? t('home.end.offline') : undefined} />
      {!isOffline && <ErrorNotice error={syncError} onRetry={sync.syncAll} />}
      {pendingCount > 0 && (
        <Notice
          icon="cloud-upload"
          title={t('home.queue.pendingTitle', { count: pendingCount })}
          body={t('home.queue.pendingBody')}
        >
          {!isOffline && !syncError && (
            <Button
              variant="secondary"
              label={t('home.queue.sendNow')}
              isLoading={flush.isPending}
              onPress={flush.mutate}
            />
          )}
        </Notice>
      )}
    </>
  );
}
