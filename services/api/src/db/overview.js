import { selectDuePrompts } from './duePrompts.js';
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
  const duePrompts = selectDuePrompts(db, now)
    .join('participants', 'participants.id', 'prompts.participantId')
    .modify(applyParticipantScope, scope)
    .select('responses.smelledSomething');
  const rows = await db
    .from(duePrompts.as('duePrompts'))
    .groupByRaw('GROUPING SETS (study_day, local_date)')
    .orderBy(['studyDay', 'localDate'])
    .select('studyDay', 'localDate', {
      dueCount: db.raw('count(*)'),
      answeredCount: db.raw('count(smelled_something)'),
      nothingCount: db.raw('count(*) FILTER (WHERE NOT smelled_something)'),
    });
  return {
    byStudyDay: rows.filter(row => row.studyDay !== null),
    byLocalDate: rows.filter(row => row.localDate !== null),
  };
}
