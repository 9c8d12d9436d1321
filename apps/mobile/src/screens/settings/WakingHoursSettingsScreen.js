import { isValidWakingWindow } from '@nosenote/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { WakingHoursFields } from '../../components/common/WakingHoursFields';
import { SaveFooter } from '../../components/settings/SaveFooter';
import { useServices } from '../../context/ServicesContext';
import { useParticipant } from '../../hooks/useParticipant';

export function WakingHoursSettingsScreen() {
  const { t } = useTranslation();
  const { participant } = useServices();
  const { wakeStart, wakeEnd } = useParticipant();
  const [wakingWindow, setWakingWindow] = useState({ wakeStart, wakeEnd });
  const mutation = useMutation({ mutationFn: participant.updateParticipant });
  const hasChanges = wakingWindow.wakeStart !== wakeStart || wakingWindow.wakeEnd !== wakeEnd;

  return (
    <Screen
      footer={
        <SaveFooter
          mutation={mutation}
          hasChanges={hasChanges}
          isDisabled={!hasChanges || !isValidWakingWindow(wakingWindow)}
          savedMessage={t('settings.wakingHours.saved')}
          onSave={() => mutation.mutate(wakingWindow)}
        />
      }
    >
      <AppText tone="secondary">{t('settings.wakingHours.intro')}</AppText>
      <WakingHoursFields value={wakingWindow} onChange={setWakingWindow} />
    </Screen>
  );
}
