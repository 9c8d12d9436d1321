import { AWARD_THRESHOLDS } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { getAwardAmount, getAwardState } from '../../utils/awards';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const UNEARNED_APPEARANCE = {
  icon: 'lock-closed-outline',
  colorToken: 'border',
  tone: 'secondary',
};
const APPEARANCES_BY_STATE = {
  none: { icon: 'alert-circle', colorToken: 'accent', tone: 'accent' },
  owed: { icon: 'checkmark-circle', colorToken: 'success', tone: 'success' },
  sent: { icon: 'checkmark-done-circle', colorToken: 'success', tone: 'success' },
  waived: { icon: 'heart-circle', colorToken: 'success', tone: 'success' },
};

export function AwardRow({ payout, award }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();
  const state = getAwardState(payout, award);
  const { icon, colorToken, tone } = state ? APPEARANCES_BY_STATE[state] : UNEARNED_APPEARANCE;

  return (
    <View accessible style={!isLargeText && styles.row}>
      {!isLargeText && <Icon name={icon} color={colors[colorToken]} />}
      <View style={!isLargeText && styles.texts}>
        <AppText isBold>{t(`payout.awards.${award}`)}</AppText>
        <AppText variant="label" tone={tone}>
          {state
            ? t(`payout.awardStates.${state}`)
            : t('payout.threshold', { count: AWARD_THRESHOLDS[award] })}
        </AppText>
      </View>
      <AppText variant="subheading" tone={state ? 'primary' : 'secondary'}>
        {formatMoney(getAwardAmount(payout, award), payout.currency)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
