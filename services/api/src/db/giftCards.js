import { fetchPage } from './paging.js';
import { applyCountryScope, applyParticipantScope } from './scope.js';

const SENT_ORDER_COLUMNS = ['giftCards.sentAt', 'giftCards.id'];

function selectSentGiftCards(db) {
  return db('giftCards')
    .join('participants', 'participants.id', 'giftCards.participantId')
    .join('teamMembers', 'teamMembers.id', 'giftCards.teamMemberId')
    .whereNotNull('giftCards.sentAt')
    .select('giftCards.*', 'participants.countryCode', { teamMemberEmail: 'teamMembers.email' });
}

export function fetchSentGiftCardPage(db, scope, { cursor, limit }) {
  const query = selectSentGiftCards(db).modify(applyParticipantScope, scope);
  return fetchPage(query, { sortColumns: SENT_ORDER_COLUMNS, cursor, limit });
}

/** Lists every sent card, oldest first. Accounting records outlast a deletion request. */
export function listGiftCardsForAccounting(db, scope) {
  return selectSentGiftCards(db).modify(applyCountryScope, scope).orderBy(SENT_ORDER_COLUMNS);
}

export function listGiftCards(db, participantIds) {
  return db('giftCards').whereIn('participantId', participantIds).orderBy(['createdAt', 'awards']);
}

export function findGiftCard(db, id) {
  return db('giftCards').where({ id }).first();
}

/** Resolves to the card, or to undefined if another card has the same code. */
export async function insertGiftCardIfCodeIsUnused(db, fields) {
  const [giftCard] = await db('giftCards')
    .insert(fields)
    .onConflict('code')
    .ignore()
    .returning('*');
  return giftCard;
}

/** Resolves to whether this was the card's first sending, whose time is the one that is kept. */
export async function markGiftCardSent(db, id, sentAt) {
  const updatedCount = await db('giftCards').where({ id, sentAt: null }).update({ sentAt });
  return updatedCount > 0;
}
