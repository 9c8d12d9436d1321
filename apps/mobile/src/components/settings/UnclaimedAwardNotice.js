import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useParticipant } from '../../hooks/useParticipant';
import { getUnclaimedAmount } from '../../utils/awards';
import { Notice } from '../common/Notice';

/** Asks for an email address or a donation. Renders nothing unless an earned award lacks both. */
export function UnclaimedAwardNotice() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const participant = useParticipant();
  const amount = getUnclaimedAmount(participant);

  if (amount === 0) return null;
  return (
    <Notice
      icon="gift"
      title={t('settings.withdrawal.unpaidTitle', {
        amount: formatMoney(amount, participant.payout.currency),
      })}
      body={t('settings.withdrawal.unpaidBody')}
      actionLabel={t('settings.withdrawal.unpaidAction')}
      onAction={() => navigation.navigate('PaymentSettings')}
    />
  );
}
