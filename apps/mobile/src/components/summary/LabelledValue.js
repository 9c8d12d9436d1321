import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';

/** A label and its value on one line, or on two if they do not fit or the text is large. */
export function LabelledValue({ label, value }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View
      accessible
      role="group"
      aria-label={t('summary.labelledValue', { label, value })}
      style={!isLargeText && styles.row}
    >
      <AppText>{label}</AppText>
      <AppText variant="label" tone="accent" isBold>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
