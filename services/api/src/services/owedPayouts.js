import { listUnsentAwards } from '@nosenote/domain';
import { listGiftCards } from '../db/giftCards.js';
import { fetchUnpaidParticipantPage } from '../db/payouts.js';
import { buildPayout } from './payout.js';

const CODE_SUFFIX_LENGTH = 4;

/** Replaces the card's code with its last characters. The whole code leaves only by mail. */
export function maskGiftCard({ code, ...giftCard }) {
  return { ...giftCard, codeSuffix: code.slice(-CODE_SUFFIX_LENGTH) };
}

export function getAwardAmount(participant, award) {
  return award === 'base' ? participant.baseAmount : participant.bonusAmount;
}

/** Lists the owed awards that none of the participant's `giftCards` covers. */
export function listAwardsWithoutCard(participant, giftCards) {
  const { state, sentAwards } = buildPayout(participant);
  if (state !== 'owed') return [];
  const coveredAwards = giftCards.flatMap(giftCard => giftCard.awards);
  const unsentAwards = listUnsentAwards({ completedCount: participant.completedCount, sentAwards });
  return unsentAwards.filter(award => !coveredAwards.includes(award));
}

function buildOwedPayout(participant, giftCards) {
  return {
    ...participant,
    participantId: participant.id,
    isDeletionRequested: participant.deletionRequestedAt !== null,
    owedAwards: listAwardsWithoutCard(participant, giftCards).map(award => ({
      award,
      amount: getAwardAmount(participant, award),
    })),
    unsentGiftCards: giftCards.filter(giftCard => !giftCard.sentAt).map(maskGiftCard),
  };
}

export async function fetchOwedPayoutPage({ db }, scope, page) {
  const { rows: participants, nextCursor } = await fetchUnpaidParticipantPage(db, scope, page);
  const participantIds = participants.map(participant => participant.id);
  const giftCards = await listGiftCards(db, participantIds);
  const payouts = participants.map(participant => {
    const ownGiftCards = giftCards.filter(giftCard => giftCard.participantId === participant.id);
    return buildOwedPayout(participant, ownGiftCards);
  });
  return { payouts, nextCursor };
}
