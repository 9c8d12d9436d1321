import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionRequest } from '../../components/settings/DeletionRequest';
import { WithdrawalForm } from '../../components/settings/WithdrawalForm';
import { useParticipant } from '../../hooks/useParticipant';

export function WithdrawalScreen({ navigation }) {
  const { t } = useTranslation();
  const isActive = useParticipant().status === 'active';

  useLayoutEffect(() => {
    if (!isActive) navigation.setOptions({ title: t('settings.deletion.screenTitle') });
  }, [isActive, navigation, t]);

  return isActive ? <WithdrawalForm /> : <DeletionRequest />;
}
