import { AWARD_THRESHOLDS } from '@nosenote/domain';
import { fetchPage } from './paging.js';
import { applyCountryScope } from './scope.js';

/** The columns of `participants` from which buildPayout derives the payout. */
export const PAYOUT_COLUMNS = [
  'completedCount',
  'paymentChoice',
  'payoutEmail',
  'currency',
  'baseAmount',
  'bonusAmount',
  'baseSentAt',
  'bonusSentAt',
];

const IS_BASE_UNSENT_SQL = `(base_sent_at IS NULL AND completed_count >= ${AWARD_THRESHOLDS.base})`;
const IS_BONUS_UNSENT_SQL = `(bonus_sent_at IS NULL AND completed_count >= ${AWARD_THRESHOLDS.bonus})`;
const OWED_AMOUNT_SQL = `
  CASE WHEN ${IS_BASE_UNSENT_SQL} THEN base_amount ELSE 0 END
  + CASE WHEN ${IS_BONUS_UNSENT_SQL} THEN bonus_amount ELSE 0 END`;

/** Selects those with an earned award that is neither sent nor waived, deletion requests included. */
function selectUnpaidParticipants(db, scope) {
  return db('participants')
    .modify(applyCountryScope, scope)
    .where({ paymentChoice: 'giftcard' })
    .whereRaw(`(${IS_BASE_UNSENT_SQL} OR ${IS_BONUS_UNSENT_SQL})`);
}

/** The SQL form of the state `owed` of getPayoutState. */
function selectOwedParticipants(db, scope) {
  return selectUnpaidParticipants(db, scope).whereNotNull('payoutEmail');
}

export function fetchUnpaidParticipantPage(db, scope, { hasEmail, cursor, limit }) {
  const query = selectUnpaidParticipants(db, scope)
    .where('payoutEmail', hasEmail ? 'is not' : 'is', null)
    .select('id', 'countryCode', 'language', 'deletionRequestedAt', ...PAYOUT_COLUMNS);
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

export function findUnpaidParticipant(db, scope, id) {
  return selectUnpaidParticipants(db, scope).where({ id }).first();
}

/** Reads and locks a participant of `scope`, also after a deletion request. */
export function lockPayee(trx, scope, id) {
  return trx('participants')
    .modify(applyCountryScope, scope)
    .where({ id })
    .forNoKeyUpdate()
    .first();
}
