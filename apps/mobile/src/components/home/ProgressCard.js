import { BASE_AWARD_RESPONSE_COUNT, TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressRing } from './ProgressRing';
import { TodayPrompts } from './TodayPrompts';

export function ProgressCard({ completedCount }) {
  const { t } = useTranslation();
  const nextAwardText =
    completedCount < BASE_AWARD_RESPONSE_COUNT
      ? t('home.progress.untilBase', { count: BASE_AWARD_RESPONSE_COUNT - completedCount })
      : t('home.progress.untilBonus', { count: TARGET_RESPONSE_COUNT - completedCount });

  return (
    <Card>
      <ProgressRing completedCount={completedCount} />
      <AppText isCentered>{nextAwardText}</AppText>
      <TodayPrompts />
    </Card>
  );
}
