import { TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProgress } from '../../hooks/useProgress';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { MessagePage } from './MessagePage';

const ICONS_BY_STATUS = {
  sending: 'cloud-upload-outline',
  pending: 'cloud-offline-outline',
  synced: 'checkmark',
  failed: 'alert',
};

export function OutcomePage({ responseId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useUploadStatus(responseId);
  const { completedCount } = useProgress();

  return (
    <MessagePage
      icon={ICONS_BY_STATUS[status]}
      title={t(`questionnaire.outcome.titles.${status}`)}
      body={t(`questionnaire.outcome.explanations.${status}`)}
      footer={<Button label={t('questionnaire.done')} onPress={navigation.goBack} />}
    >
      <AppText tone="accent" isBold isCentered>
        {t('home.progress.label', { completedCount, targetCount: TARGET_RESPONSE_COUNT })}
      </AppText>
    </MessagePage>
  );
}
