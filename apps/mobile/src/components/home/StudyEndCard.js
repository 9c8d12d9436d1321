import { BASE_AWARD_RESPONSE_COUNT, TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { useParticipant } from '../../hooks/useParticipant';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressRing } from './ProgressRing';

function getEndReason(status, completedCount) {
  if (completedCount >= TARGET_RESPONSE_COUNT) return 'completed';
  return status === 'withdrawn' ? 'withdrawn' : 'lastDayPassed';
}

export function StudyEndCard({ completedCount }) {
  const { t } = useTranslation();
  const reason = getEndReason(useParticipant().status, completedCount);

  return (
    <Card>
      <ProgressRing completedCount={completedCount} />
      <AppText role="heading" variant="heading" isCentered>
        {t(`home.end.titles.${reason}`)}
      </AppText>
      <AppText tone="secondary" isCentered>
        {t(`home.end.explanations.${reason}`)}
      </AppText>
      <AppText isBold isCentered>
        {t('home.end.completedCount', { count: completedCount })}
      </AppText>
      {completedCount < BASE_AWARD_RESPONSE_COUNT && (
        <AppText variant="label" tone="secondary" isCentered>
          {t('home.end.noPayment', { count: BASE_AWARD_RESPONSE_COUNT })}
        </AppText>
      )}
    </Card>
  );
}
