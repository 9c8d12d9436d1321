import { Badge } from '../common/Badge.js';

const PAYOUT_BADGES = {
  none: { label: 'Nothing owed', tone: 'neutral' },
  owed: { label: 'Owed', tone: 'accent' },
  sent: { label: 'Sent', tone: 'success' },
  waived: { label: 'Donated', tone: 'neutral' },
};

export function PayoutBadge({ payout }) {
  if (payout.state === 'none' && payout.baseEarned) {
    return <Badge label="No email address" tone="error" />;
  }
  return <Badge {...PAYOUT_BADGES[payout.state]} />;
}
