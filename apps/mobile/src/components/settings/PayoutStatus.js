import { AWARDS } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useParticipant } from '../../hooks/useParticipant';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { TitledCard } from '../common/TitledCard';
import { AwardRow } from './AwardRow';

/** The amount and state of each award, with an explanation of the payout state. */
export function PayoutStatus() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { payout, payoutEmail } = useParticipant();

  return (
    <TitledCard title={t('payout.title')}>
      {AWARDS.map(award => (
        <AwardRow key={award} payout={payout} award={award} />
      ))}
      {payout.state !== 'none' && (
        <View accessible style={[styles.explanation, { borderColor: colors.divider }]}>
          <AppText variant="label" tone="secondary">
            {t(`payout.states.${payout.state}`, {
              date: payout.sentAt && formatDate(payout.sentAt),
            })}
          </AppText>
          {payout.state === 'owed' && (
            <AppText variant="label" isBold isLeftToRight>
              {payoutEmail}
            </AppText>
          )}
        </View>
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingTop: spacing.md, borderTopWidth: 1 },
});
