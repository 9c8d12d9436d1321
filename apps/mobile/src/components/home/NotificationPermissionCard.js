import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { StatusCard } from './StatusCard';

/** `permission` is `undetermined` or `denied`. Only the system settings can reverse a denial. */
export function NotificationPermissionCard({ permission, buttonVariant }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device, notifications } = useServices();
  const isDenied = permission === 'denied';

  return (
    <StatusCard
      icon="notifications-off"
      title={t(`home.permission.titles.${permission}`)}
      outlineColor={isDenied ? colors.error : colors.primary}
      action={
        <Button
          variant={buttonVariant}
          label={t(`home.permission.actions.${permission}`)}
          onPress={
            isDenied ? device.systemSettings.openAppSettings : notifications.requestPermission
          }
        />
      }
    >
      <AppText variant="label" tone="secondary">
        {t(`home.permission.explanations.${permission}`)}
      </AppText>
    </StatusCard>
  );
}
