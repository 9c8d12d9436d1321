import { MAX_CLOCK_OFFSET_MINUTES } from '@nosenote/domain';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import { subHours } from 'date-fns/subHours';
import { fetchPage } from './paging.js';
import { PAYOUT_COLUMNS } from './payouts.js';
import { applyParticipantScope } from './scope.js';

const INACTIVITY_ALERT_HOURS = 48;
const UUID_DIGIT_COUNT = 32;

const DELIVERY_PROBLEMS_SQL = `
  array_remove(ARRAY[
    CASE WHEN NOT notifications_allowed THEN 'notifications_denied' END,
    CASE WHEN NOT exact_alarms_allowed THEN 'exact_alarms_denied' END,
    CASE WHEN abs(clock_offset_seconds) > ${minutesToSeconds(MAX_CLOCK_OFFSET_MINUTES)}
      THEN 'clock_offset' END
  ], NULL)`;

const LIST_COLUMNS = [
  ...PAYOUT_COLUMNS,
  'id',
  'countryCode',
  'language',
  'status',
  'createdAt',
  'studyStartedAt',
  'lastResponseAt',
];

function selectParticipantsInScope(db, scope) {
  return db('participants')
    .leftJoin('deviceReports', 'deviceReports.participantId', 'participants.id')
    .modify(applyParticipantScope, scope)
    .select({ deliveryProblems: db.raw(DELIVERY_PROBLEMS_SQL) });
}

/** Matches the start of an id as a range of the primary key. Punctuation and case are ignored. */
function filterByIdPrefix(query, search) {
  const prefix = search.normalize('NFKC').replace(/[^\p{L}\p{N}]/gu, '');
  if (prefix.length > UUID_DIGIT_COUNT || /[^0-9a-f]/i.test(prefix)) {
    query.whereRaw('false');
    return;
  }
  const range = [prefix.padEnd(UUID_DIGIT_COUNT, '0'), prefix.padEnd(UUID_DIGIT_COUNT, 'f')];
  query.whereBetween('participants.id', range);
}

function filterByAlert(query, alert, now) {
  query.where({ status: 'active' });
  if (alert === 'no_recent_response') {
    const threshold = subHours(now, INACTIVITY_ALERT_HOURS);
    query.whereRaw('coalesce(last_response_at, study_started_at) <= ?', [threshold]);
  } else {
    query.whereRaw(`${DELIVERY_PROBLEMS_SQL} <> '{}'`);
  }
}

export function fetchParticipantPage(db, scope, { search, status, alert, now, cursor, limit }) {
  const query = selectParticipantsInScope(db, scope).select(LIST_COLUMNS);
  if (search) filterByIdPrefix(query, search);
  if (status) query.where({ status });
  if (alert) filterByAlert(query, alert, now);
  const sortColumns = ['participants.createdAt', 'participants.id'];
  return fetchPage(query, { sortColumns, cursor, limit });
}

export function findParticipantInScope(db, scope, id) {
  return selectParticipantsInScope(db, scope).where('participants.id', id).first('participants.*');
}
