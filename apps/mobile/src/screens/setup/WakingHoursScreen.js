import { isValidWakingWindow } from '@nosenote/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { WakingHoursFields } from '../../components/common/WakingHoursFields';
import { SetupIntro } from '../../components/setup/SetupIntro';
import { useServices } from '../../context/ServicesContext';

const DEFAULT_WAKING_WINDOW = { wakeStart: '08:00', wakeEnd: '22:00' };

export function WakingHoursScreen() {
  const { t } = useTranslation();
  const { notifications, participant } = useServices();
  const [wakingWindow, setWakingWindow] = useState(DEFAULT_WAKING_WINDOW);

  // The study also starts without the permission: Home then leads to the system settings.
  async function startStudy() {
    await notifications.requestPermission();
    await participant.updateParticipant(wakingWindow);
  }

  const studyStart = useMutation({ mutationFn: startStudy });

  const footer = (
    <>
      <ErrorNotice error={studyStart.error} />
      <Button
        label={t('setup.wakingHours.submit')}
        isDisabled={!isValidWakingWindow(wakingWindow)}
        isLoading={studyStart.isPending}
        onPress={studyStart.mutate}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <SetupIntro title={t('setup.wakingHours.title')} body={t('setup.wakingHours.body')} />
      <WakingHoursFields value={wakingWindow} onChange={setWakingWindow} />
      <Notice
        icon="notifications"
        title={t('setup.wakingHours.notificationsTitle')}
        body={t('setup.wakingHours.notificationsBody')}
      />
    </Screen>
  );
}
