import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { usePermissions } from '../../hooks/usePermissions';
import { getNotificationState } from '../../utils/notificationState';
import { Notice } from '../common/Notice';

/** Whether prompts can be announced on time, with the action that grants what is missing. */
export function NotificationStatus() {
  const { t } = useTranslation();
  const { device, notifications } = useServices();
  const permissions = usePermissions();
  const state = getNotificationState(permissions);
  const texts = {
    title: t(`settings.notifications.titles.${state}`),
    body: t(`settings.notifications.explanations.${state}`),
  };

  if (state === 'on') return <Notice tone="success" {...texts} />;
  if (permissions.notifications === 'undetermined') {
    return (
      <Notice
        icon="notifications-off"
        actionLabel={t('settings.notifications.allow')}
        onAction={notifications.requestPermission}
        {...texts}
      />
    );
  }
  const { openAppSettings, openExactAlarmSettings } = device.systemSettings;
  return (
    <Notice
      tone="error"
      actionLabel={t('settings.openPhoneSettings')}
      onAction={state === 'late' ? openExactAlarmSettings : openAppSettings}
      {...texts}
    />
  );
}
