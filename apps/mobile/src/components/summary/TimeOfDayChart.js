import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { formatMeanRating, getRatingScore } from '../../utils/ratingScore';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MeanRating } from './MeanRating';
import { RatingLineChart } from './RatingLineChart';
import { ScaleEndLabels } from './ScaleEndLabels';

const TIME_OF_DAY_ICONS = {
  morning: 'partly-sunny-outline',
  afternoon: 'sunny-outline',
  evening: 'cloudy-night-outline',
  night: 'moon-outline',
};

function ColumnLabel({ timeOfDay, meanPleasantness }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const label = t(`summary.timesOfDay.${timeOfDay}`);
  const value = formatMeanRating(t, meanPleasantness);

  return (
    <View
      accessible
      role="group"
      aria-label={t('summary.labelledValue', { label, value })}
      style={styles.column}
    >
      <Icon name={TIME_OF_DAY_ICONS[timeOfDay]} color={colors.accent} />
      <AppText variant="caption" isCentered>
        {label}
      </AppText>
      {meanPleasantness === null ? (
        <AppText variant="caption" tone="secondary" isCentered>
          {value}
        </AppText>
      ) : (
        <AppText variant="subheading" tone="accent" isCentered>
          {formatNumber(getRatingScore(meanPleasantness))}
        </AppText>
      )}
    </View>
  );
}

/** Mean pleasantness by time of day. Large text does not fit four columns, so it gets rows. */
export function TimeOfDayChart({ entries }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    return (
      <>
        {entries.map(({ timeOfDay, meanPleasantness }) => (
          <MeanRating
            key={timeOfDay}
            label={t(`summary.timesOfDay.${timeOfDay}`)}
            meanRating={meanPleasantness}
          />
        ))}
        <ScaleEndLabels scale="pleasantness" />
      </>
    );
  }

  return (
    <View>
      <AppText aria-hidden variant="caption" tone="secondary">
        {t('scales.pleasantness.high')}
      </AppText>
      <RatingLineChart values={entries.map(entry => entry.meanPleasantness)} />
      <AppText aria-hidden variant="caption" tone="secondary">
        {t('scales.pleasantness.low')}
      </AppText>
      <View style={styles.columns}>
        {entries.map(({ timeOfDay, meanPleasantness }) => (
          <ColumnLabel key={timeOfDay} timeOfDay={timeOfDay} meanPleasantness={meanPleasantness} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', marginTop: spacing.base },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
