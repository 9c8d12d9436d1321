import { AWARD_THRESHOLDS } from '@nosenote/domain';
import { fetchPage } from './paging.js';
import { applyCountryScope } from './scope.js';

const IS_BASE_UNSENT_SQL = `(base_sent_at IS NULL AND completed_count >= ${AWARD_THRESHOLDS.base})`;
const IS_BONUS_UNSENT_SQL = `(bonus_sent_at IS NULL AND completed_count >= ${AWARD_THRESHOLDS.bonus})`;
const OWED_AMOUNT_SQL = `
  CASE WHEN ${IS_BASE_UNSENT_SQL} THEN base_amount ELSE 0 END
  + CASE WHEN ${IS_BONUS_UNSENT_SQL} THEN bonus_amount ELSE 0 END`;

/** The SQL form of the state `owed` of getPayoutState. A deletion request does not hide it. */
function selectOwedParticipants(db, scope) {
  return db('participants')
    .modify(applyCountryScope, scope)
    .where({ paymentChoice: 'giftcard' })
    .whereNotNull('payoutEmail')
    .whereRaw(`(${IS_BASE_UNSENT_SQL} OR ${IS_BONUS_UNSENT_SQL})`);
}

export function fetchOwedParticipantPage(db, scope, { cursor, limit }) {
  const query = selectOwedParticipants(db, scope).select('*');
  return fetchPage(query, { sortColumns: ['createdAt', 'id'], direction: 'asc', cursor, limit });
}

export function listOwedTotals(db, scope) {
  return selectOwedParticipants(db, scope)
    .groupBy('countryCode', 'currency')
    .orderBy(['countryCode', 'currency'])
    .select('countryCode', 'currency', { amount: db.raw(`sum(${OWED_AMOUNT_SQL})`) })
    .count({ participantCount: '*' });
}

export async function countOwedParticipants(db, scope) {
  const [{ count }] = await selectOwedParticipants(db, scope).count();
  return count;
}

export function findOwedParticipant(db, scope, id) {
  return selectOwedParticipants(db, scope).where({ id }).first();
}

/** Reads and locks a participant of `scope`, also after a deletion request. */
export function lockPayee(trx, scope, id) {
  return trx('participants')
    .modify(applyCountryScope, scope)
    .where({ id })
    .forNoKeyUpdate()
    .first();
}
