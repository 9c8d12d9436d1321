import { useTranslation } from 'react-i18next';
import { useIsFirstPromptTomorrow } from '../../hooks/useIsFirstPromptTomorrow';
import { usePermissions } from '../../hooks/usePermissions';
import { usePrompts } from '../../hooks/usePrompts';
import { AppText } from '../common/AppText';
import { NotificationStatus } from '../settings/NotificationStatus';
import { NotificationPermissionCard } from './NotificationPermissionCard';
import { OpenPromptCard } from './OpenPromptCard';
import { StatusCard } from './StatusCard';

/** Missing permission replaces the waiting state, but never hides a prompt that can be answered. */
export function PromptState() {
  const { t } = useTranslation();
  const { openPrompt } = usePrompts();
  const permissions = usePermissions();
  const canNotify = permissions.notifications === 'granted';
  const waitingTitle = useIsFirstPromptTomorrow()
    ? t('home.waiting.firstPromptTomorrow')
    : t('home.waiting.title');

  return (
    <>
      {openPrompt && <OpenPromptCard prompt={openPrompt} />}
      {!canNotify && (
        <NotificationPermissionCard
          permission={permissions.notifications}
          buttonVariant={openPrompt ? 'secondary' : 'primary'}
        />
      )}
      {canNotify && permissions.exactAlarms === false && <NotificationStatus />}
      {canNotify && !openPrompt && (
        <StatusCard icon="hourglass-outline" title={waitingTitle}>
          <AppText variant="label" tone="secondary">
            {t('home.waiting.body')}
          </AppText>
        </StatusCard>
      )}
    </>
  );
}
