import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { formatMeanRating, getRatingScore } from '../../utils/ratingScore';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LabelledValue } from './LabelledValue';
import { RatingLineChart } from './RatingLineChart';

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

/** Large text does not fit four columns, so only the icons stay under the chart. */
function StackedLabels({ entries }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <>
      <View style={styles.columns}>
        {entries.map(({ timeOfDay }) => (
          <Icon key={timeOfDay} name={TIME_OF_DAY_ICONS[timeOfDay]} color={colors.accent} />
        ))}
      </View>
      {entries.map(({ timeOfDay, meanPleasantness }) => (
        <LabelledValue
          key={timeOfDay}
          label={t(`summary.timesOfDay.${timeOfDay}`)}
          value={formatMeanRating(t, meanPleasantness)}
        />
      ))}
    </>
  );
}

export function TimeOfDayChart({ entries }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <>
      <View aria-hidden>
        <AppText variant="caption" tone="secondary">
          {t('scales.pleasantness.high')}
        </AppText>
        <RatingLineChart values={entries.map(entry => entry.meanPleasantness)} />
        <AppText variant="caption" tone="secondary">
          {t('scales.pleasantness.low')}
        </AppText>
      </View>
      {isLargeText ? (
        <StackedLabels entries={entries} />
      ) : (
        <View style={styles.columns}>
          {entries.map(({ timeOfDay, meanPleasantness }) => (
            <ColumnLabel
              key={timeOfDay}
              timeOfDay={timeOfDay}
              meanPleasantness={meanPleasantness}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'space-around' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
