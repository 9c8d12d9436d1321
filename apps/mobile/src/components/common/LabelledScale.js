import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * Labels both ends of the track in `children`. At large text a label can span the whole track, so
 * each gets its own line and a caret that points at its end.
 */
export function LabelledScale({ scale, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const lowLabel = (
    <AppText variant="label" tone="secondary">
      {t(`scales.${scale}.low`)}
    </AppText>
  );
  const highLabel = (
    <AppText variant="label" tone="secondary" style={styles.highLabel}>
      {t(`scales.${scale}.high`)}
    </AppText>
  );

  if (isLargeText) {
    return (
      <View>
        <View style={styles.lowEnd}>
          {lowLabel}
          <Icon name="caret-down" color={colors.textSecondary} />
        </View>
        {children}
        <View style={styles.highEnd}>
          <Icon name="caret-up" color={colors.textSecondary} />
          {highLabel}
        </View>
      </View>
    );
  }
  return (
    <View>
      {children}
      <View style={styles.row}>
        <View style={[styles.column, styles.lowEnd]}>{lowLabel}</View>
        <View style={[styles.column, styles.highEnd]}>{highLabel}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.base },
  column: { flex: 1 },
  lowEnd: { alignItems: 'flex-start' },
  highEnd: { alignItems: 'flex-end' },
  // React Native resolves `right` to the end edge of the layout direction.
  highLabel: { textAlign: 'right' },
});
