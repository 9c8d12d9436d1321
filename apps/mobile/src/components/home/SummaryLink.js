import { TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useParticipant } from '../../hooks/useParticipant';
import { useProgress } from '../../hooks/useProgress';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { StatusCard } from './StatusCard';

/** Renders nothing if the summary can no longer be unlocked, or its data is being deleted. */
export function SummaryLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDeletionRequested } = useParticipant();
  const { completedCount, isStudyEnded } = useProgress();
  const title = t('navigation.summary');

  if (isDeletionRequested) return null;
  if (completedCount >= TARGET_RESPONSE_COUNT) {
    return (
      <ListRow
        icon="sparkles"
        title={title}
        value={t('home.summary.ready')}
        onPress={() => navigation.navigate('Summary')}
      />
    );
  }
  if (isStudyEnded) return null;
  return (
    <StatusCard icon="lock-closed-outline" title={title}>
      <AppText variant="label" tone="secondary">
        {t('home.summary.locked', { count: TARGET_RESPONSE_COUNT })}
      </AppText>
    </StatusCard>
  );
}
