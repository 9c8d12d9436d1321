import { Link } from 'react-router-dom';
import { formatMoney } from '../../utils/formatters.js';
import { Card } from '../common/Card.js';
import { DataTable } from '../common/DataTable.js';
import { DetailList } from '../common/DetailList.js';
import { GIFT_CARD_COLUMN, RESEND_COLUMN, SENT_AT_COLUMN } from '../payouts/giftCardColumns.js';
import { PayoutBadge } from './PayoutBadge.js';

function formatAward(amount, currency, isEarned) {
  return `${formatMoney(amount, currency)}, ${isEarned ? 'earned' : 'not earned'}`;
}

export function PayoutCard({ participant, giftCards }) {
  const { payout, payoutEmail } = participant;
  const details = {
    Base: formatAward(payout.baseAmount, payout.currency, payout.baseEarned),
    Bonus: formatAward(payout.bonusAmount, payout.currency, payout.bonusEarned),
    Choice: participant.paymentChoice === 'donate' ? 'Donation' : 'Gift card',
    'Email address': payoutEmail,
  };
  const payoutsLink = payout.state === 'owed' && (
    <Link to="/payouts">Send the card from Payouts</Link>
  );
  return (
    <Card title="Payout" description={payoutsLink} action={<PayoutBadge payout={payout} />}>
      <DetailList details={details} />
      {giftCards.length > 0 && (
        <DataTable
          label="Gift cards"
          columns={[GIFT_CARD_COLUMN, SENT_AT_COLUMN, RESEND_COLUMN]}
          rows={giftCards}
        />
      )}
    </Card>
  );
}
