import { RATING_SCALES } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../styles/layout';
import { useDraft } from '../../hooks/useDraft';
import { AppText } from '../common/AppText';
import { DraftPhoto } from './DraftPhoto';
import { ReviewRating } from './ReviewRating';
import { ReviewSection } from './ReviewSection';

const LIST_SEPARATOR = ' · ';
const THUMBNAIL_SIZE_POINTS = 96;

export function ReviewAnswers({ onEdit }) {
  const { t } = useTranslation();
  const draft = useDraft();
  const categoryLabels = draft.categories.map(category => t(`categories.${category}`));
  const placeLabels = [
    t(`places.${draft.placeType}`),
    draft.indoor ? t('questionnaire.place.indoors') : t('questionnaire.place.outdoors'),
  ];

  return (
    <View style={styles.sections}>
      <ReviewSection step="smell" onEdit={onEdit}>
        <AppText>
          {draft.smelledSomething ? t('questionnaire.smell.yes') : t('questionnaire.smell.no')}
        </AppText>
      </ReviewSection>
      {draft.smelledSomething && (
        <>
          <ReviewSection step="description" onEdit={onEdit}>
            <AppText>{draft.description.trim()}</AppText>
            {categoryLabels.length > 0 && (
              <AppText variant="label" tone="secondary">
                {categoryLabels.join(LIST_SEPARATOR)}
              </AppText>
            )}
          </ReviewSection>
          <ReviewSection step="ratings" onEdit={onEdit}>
            <View style={styles.ratings}>
              {RATING_SCALES.map(scale => (
                <ReviewRating key={scale} scale={scale} rating={draft[scale]} />
              ))}
            </View>
          </ReviewSection>
        </>
      )}
      <ReviewSection step="place" onEdit={onEdit}>
        <AppText>{placeLabels.join(LIST_SEPARATOR)}</AppText>
      </ReviewSection>
      <ReviewSection step="photo" onEdit={onEdit}>
        {draft.photoFileName ? (
          <DraftPhoto fileName={draft.photoFileName} style={styles.thumbnail} />
        ) : (
          <AppText>{t('questionnaire.review.noPhoto')}</AppText>
        )}
      </ReviewSection>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
  ratings: { gap: spacing.md, marginTop: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE_POINTS,
    height: THUMBNAIL_SIZE_POINTS,
    borderRadius: radii.control,
  },
});
