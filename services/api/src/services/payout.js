import { AWARDS, getPayoutState, listEarnedAwards } from '@nosenote/domain';
import { max } from 'date-fns/max';

/** Derives the payout from a participant's row. Only the times of sending are stored. */
export function buildPayout(participant) {
  const { completedCount, paymentChoice, payoutEmail, currency, baseAmount, bonusAmount } =
    participant;
  const sentAtByAward = { base: participant.baseSentAt, bonus: participant.bonusSentAt };
  const sentAwards = AWARDS.filter(award => sentAtByAward[award]);
  const earnedAwards = listEarnedAwards(completedCount);
  return {
    baseEarned: earnedAwards.includes('base'),
    bonusEarned: earnedAwards.includes('bonus'),
    sentAwards,
    state: getPayoutState({ completedCount, sentAwards, paymentChoice, payoutEmail }),
    sentAt: sentAwards.length > 0 ? max(sentAwards.map(award => sentAtByAward[award])) : null,
    currency,
    baseAmount,
    bonusAmount,
  };
}

/** Adds `payout` to a participant's row. The route's reply schema selects the public fields. */
export function addPayout(participant) {
  return { ...participant, payout: buildPayout(participant) };
}
