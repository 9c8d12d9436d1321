import { RATING_SCALES } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { RatingCard } from './RatingCard';
import { StepPage } from './StepPage';

export function RatingsStep({ stepNavigation }) {
  const { t } = useTranslation();

  return (
    <StepPage step="ratings" stepNavigation={stepNavigation} hint={t('questionnaire.ratings.hint')}>
      {RATING_SCALES.map(scale => (
        <RatingCard key={scale} scale={scale} />
      ))}
    </StepPage>
  );
}
