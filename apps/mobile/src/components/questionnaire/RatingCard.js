import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useDraftField } from '../../hooks/useDraftField';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LabelledScale } from '../common/LabelledScale';
import { RatingSlider } from './RatingSlider';

export function RatingCard({ scale }) {
  const { t } = useTranslation();
  const [rating, setRating] = useDraftField(scale);
  const isAnswered = rating !== null;

  return (
    <Card style={styles.card}>
      {/* The slider gives screen readers the question and its state. */}
      <View aria-hidden>
        <AppText variant="caption" tone={isAnswered ? 'secondary' : 'accent'}>
          {isAnswered ? t('questionnaire.ratings.answered') : t('questionnaire.ratings.unanswered')}
        </AppText>
        <AppText isBold>{t(`scales.${scale}.question`)}</AppText>
      </View>
      <LabelledScale scale={scale}>
        <RatingSlider scale={scale} rating={rating} onChange={setRating} />
      </LabelledScale>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
