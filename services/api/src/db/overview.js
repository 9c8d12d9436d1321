import { selectActiveDays } from './duePrompts.js';
import { applyParticipantScope } from './scope.js';

export function countParticipantsByCountryAndStatus(db, scope) {
  return db('participants')
    .modify(applyParticipantScope, scope)
    .groupBy('countryCode', 'status')
    .orderBy(['countryCode', 'status'])
    .select('countryCode', 'status')
    .count();
}

/** Counts the due prompts in one scan. Resolves to `{ byStudyDay, byLocalDate }`, both ascending. */
export async function countDuePrompts(db, scope, now) {
  const activeDays = selectActiveDays(db, now)
    .join('participants', 'participants.id', 'prompts.participantId')
    .modify(applyParticipantScope, scope)
    .select({
      dueCount: db.raw('count(*)'),
      answeredCount: db.raw('count(smelled_something)'),
      nothingCount: db.raw('count(*) FILTER (WHERE NOT smelled_something)'),
    });
  const rows = await db
    .from(activeDays.as('activeDays'))
    .groupByRaw('GROUPING SETS (study_day, local_date)')
    .orderBy(['studyDay', 'localDate'])
    .select('studyDay', 'localDate')
    .sum({ dueCount: 'dueCount' })
    .sum({ answeredCount: 'answeredCount' })
    .sum({ nothingCount: 'nothingCount' });
  return {
    byStudyDay: rows.filter(row => row.studyDay !== null),
    byLocalDate: rows.filter(row => row.localDate !== null),
  };
}
