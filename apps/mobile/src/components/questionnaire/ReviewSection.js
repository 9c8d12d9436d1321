import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

export function ReviewSection({ step, onEdit, children }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const title = t(`questionnaire.review.sections.${step}`);
  const heading = (
    <AppText role="heading" variant="label" tone="secondary" isBold>
      {title}
    </AppText>
  );
  const editButtonProps = {
    label: t('questionnaire.review.edit'),
    'aria-label': t('questionnaire.review.editSection', { section: title }),
    onPress: () => onEdit(step),
  };

  if (isLargeText) {
    return (
      <Card>
        {heading}
        <View>{children}</View>
        <Button variant="secondary" {...editButtonProps} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {heading}
        <Button variant="text" style={styles.editButton} {...editButtonProps} />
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
