import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** Describes the position of `rating` on `scale` for screen readers. It is never displayed. */
export function useRatingText(scale, rating) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  if (rating === null) return t('questionnaire.ratings.unanswered');
  return t('questionnaire.ratings.position', {
    percent: formatPercent(rating),
    low: t(`scales.${scale}.low`),
    high: t(`scales.${scale}.high`),
  });
}
