import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePermissions } from '../../hooks/usePermissions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';
import { TitledCard } from '../common/TitledCard';

export function TestNotificationCard() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const canNotify = usePermissions().notifications === 'granted';
  const mutation = useMutation({ mutationFn: () => notifications.sendTestNotification() });
  const scheduledMessage =
    canNotify && mutation.isSuccess ? t('settings.notifications.testScheduled') : null;
  useAnnouncement(scheduledMessage);

  return (
    <TitledCard title={t('settings.notifications.testTitle')}>
      <AppText tone="secondary">{t('settings.notifications.testBody')}</AppText>
      <Button
        label={t('settings.notifications.sendTest')}
        isDisabled={!canNotify}
        onPress={mutation.mutate}
      />
      {scheduledMessage && <Notice icon="time" body={scheduledMessage} />}
      <ErrorNotice error={mutation.error} />
    </TitledCard>
  );
}
