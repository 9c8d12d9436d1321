import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { TitledCard } from '../../components/common/TitledCard';
import { NotificationStatus } from '../../components/settings/NotificationStatus';
import { TestNotificationCard } from '../../components/settings/TestNotificationCard';
import { useDevice } from '../../context/ServicesContext';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { appInfo, systemSettings } = useDevice();

  return (
    <Screen>
      <NotificationStatus />
      <TestNotificationCard />
      {appInfo.platform === 'android' && (
        <TitledCard title={t('settings.notifications.batteryTitle')}>
          <AppText tone="secondary">{t('settings.notifications.batteryBody')}</AppText>
          <Button
            variant="secondary"
            label={t('settings.notifications.openBatterySettings')}
            onPress={systemSettings.openBatterySettings}
          />
        </TitledCard>
      )}
    </Screen>
  );
}
