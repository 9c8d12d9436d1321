import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { iconSizes, radii, spacing } from '../../../styles/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { ResponseDot } from './ResponseDot';
import { ScentLines } from './ScentLines';

const DECORATION_SIZE_POINTS = 104;

function LegendItem({ isSmell, label }) {
  return (
    <View style={styles.legendItem}>
      <ResponseDot isSmell={isSmell} width={iconSizes.small} />
      <AppText variant="label" tone="onPrimary" style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

/** The share of "nothing" reports, above a grid with one dot for each response. */
export function NothingShareCard({ nothingShare, responseCount, smellCount }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();

  return (
    <LinearGradient colors={colors.primaryGradient} style={styles.card}>
      {!isLargeText && (
        <View style={styles.decoration}>
          <ScentLines size={DECORATION_SIZE_POINTS} color="white" />
        </View>
      )}
      <AppText role="heading" variant="subheading" tone="onPrimary">
        {t('summary.hero.title')}
      </AppText>
      <View accessible>
        <AppText variant="display" tone="onPrimary">
          {formatNumber(nothingShare, { style: 'percent', maximumFractionDigits: 1 })}
        </AppText>
        <AppText tone="onPrimary">{t('summary.hero.nothingShare')}</AppText>
      </View>
      <View aria-hidden style={styles.grid}>
        {Array.from({ length: responseCount }, (_, index) => (
          <View key={index} style={styles.cell}>
            <ResponseDot isSmell={index < smellCount} width="100%" />
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        <LegendItem isSmell label={t('summary.hero.smellCount', { value: smellCount })} />
        <LegendItem label={t('summary.hero.nothingCount', { value: responseCount - smellCount })} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.base,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
  decoration: { position: 'absolute', top: 0, end: 0, opacity: 0.25 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  // Ten cells fit in a row.
  cell: { width: '9.2%', paddingHorizontal: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.base, rowGap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
});
