import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../styles/layout';
import { useTheme } from '../../hooks/useTheme';

const SEGMENT_HEIGHT_POINTS = 6;

/** One segment per step, filled up to and including the zero-based `stepIndex`. */
export function StepIndicator({ stepIndex, stepCount, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.step', { stepNumber: stepIndex + 1, stepCount })}
      style={[styles.row, style]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? colors.accent : colors.track },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  segment: { flex: 1, height: SEGMENT_HEIGHT_POINTS, borderRadius: radii.round },
});
