import { listUnsentAwards } from '@nosenote/domain';

export function getAwardAmount(payout, award) {
  return award === 'base' ? payout.baseAmount : payout.bonusAmount;
}

/** Returns the payout state of one `award`, or null while it is not earned. */
export function getAwardState(payout, award) {
  const isEarned = award === 'base' ? payout.baseEarned : payout.bonusEarned;
  if (!isEarned) return null;
  return payout.sentAwards.includes(award) ? 'sent' : payout.state;
}

/** Returns the earned amount that has neither a `payoutEmail` to be sent to nor been donated. */
export function getUnclaimedAmount({ completedCount, paymentChoice, payoutEmail, payout }) {
  if (paymentChoice === 'donate' || payoutEmail) return 0;
  let amount = 0;
  for (const award of listUnsentAwards({ completedCount, sentAwards: payout.sentAwards })) {
    amount += getAwardAmount(payout, award);
  }
  return amount;
}
