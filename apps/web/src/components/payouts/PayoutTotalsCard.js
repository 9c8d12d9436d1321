import { useFilteredQuery } from '../../hooks/useFilteredQuery.js';
import { teamApi } from '../../services/teamApi.js';
import { formatCountry, formatMoney, formatNumber } from '../../utils/formatters.js';
import { Card } from '../common/Card.js';
import { QueryView } from '../common/QueryView.js';

function renderTotals({ totals }) {
  if (totals.length === 0) return <p className="secondary-text">Nothing is owed at the moment.</p>;
  return (
    <ul className="payout-totals plain-list">
      {totals.map(({ countryCode, currency, participantCount, amount }) => (
        <li key={`${countryCode} ${currency}`}>
          <p>{formatCountry(countryCode)}</p>
          <strong>{formatMoney(amount, currency)}</strong>
          <p className="secondary-text">
            {formatNumber(participantCount)}{' '}
            {participantCount === 1 ? 'participant' : 'participants'}
          </p>
        </li>
      ))}
    </ul>
  );
}

export function PayoutTotalsCard() {
  const query = useFilteredQuery('payoutTotals', teamApi.getPayoutTotals);
  return (
    <Card title="Owed by country">
      <QueryView query={query}>{renderTotals}</QueryView>
    </Card>
  );
}
