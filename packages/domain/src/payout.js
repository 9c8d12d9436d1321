import { AWARDS, BASE_AWARD_RESPONSE_COUNT, TARGET_RESPONSE_COUNT } from './constants.js';

/** The `completedCount` from which each award is earned. */
export const AWARD_THRESHOLDS = { base: BASE_AWARD_RESPONSE_COUNT, bonus: TARGET_RESPONSE_COUNT };

export function listEarnedAwards(completedCount) {
  return AWARDS.filter(award => completedCount >= AWARD_THRESHOLDS[award]);
}

export function listUnsentAwards({ completedCount, sentAwards }) {
  return listEarnedAwards(completedCount).filter(award => !sentAwards.includes(award));
}

export function getPayoutState({ completedCount, sentAwards, paymentChoice, payoutEmail }) {
  const hasEarnedAward = listEarnedAwards(completedCount).length > 0;
  const hasUnsentAward = listUnsentAwards({ completedCount, sentAwards }).length > 0;
  if (hasEarnedAward && !hasUnsentAward) return 'sent';
  if (paymentChoice === 'donate') return 'waived';
  if (hasEarnedAward && payoutEmail) return 'owed';
  return 'none';
}
