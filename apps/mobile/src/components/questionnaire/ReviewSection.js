import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

export function ReviewSection({ step, onEdit, children }) {
  const { t } = useTranslation();
  const title = t(`questionnaire.review.sections.${step}`);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" tone="secondary" isBold>
          {title}
        </AppText>
        <Button
          variant="text"
          label={t('questionnaire.review.edit')}
          aria-label={t('questionnaire.review.editSection', { section: title })}
          onPress={() => onEdit(step)}
          style={styles.editButton}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.base,
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
    // The answer overlaps the bottom of the edit button, and must not receive its taps.
    zIndex: 1,
  },
  // Aligns the label with the card's content while the touch target keeps its padding.
  editButton: { marginHorizontal: -spacing.md },
});
