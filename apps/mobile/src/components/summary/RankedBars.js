import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { iconSizes, radii, spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { LabelledValue } from './LabelledValue';

const BAR_HEIGHT_POINTS = 10;
const MAX_BAR_COUNT = 6;

/** Draws the top `items`, which are `{ label, icon, count }` in descending order of `count`. */
export function RankedBars({ items }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const maxCount = items[0].count;

  return items.slice(0, MAX_BAR_COUNT).map(({ label, icon, count }) => (
    <View key={label} style={styles.row}>
      {!isLargeText && (
        <View style={[styles.iconTile, { backgroundColor: colors.accentSurface }]}>
          <Icon name={icon} size={iconSizes.small} color={colors.accent} />
        </View>
      )}
      <View style={styles.content}>
        <LabelledValue label={label} value={t('summary.reportCount', { count })} />
        <LinearGradient
          colors={colors.primaryGradient}
          style={[styles.bar, { width: `${(count / maxCount) * 100}%` }]}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: iconSizes.large,
    height: iconSizes.large,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: spacing.xs },
  bar: {
    height: BAR_HEIGHT_POINTS,
    minWidth: BAR_HEIGHT_POINTS,
    borderRadius: BAR_HEIGHT_POINTS / 2,
  },
});
