import { OPEN_WINDOW_MINUTES, SUBMIT_WINDOW_MINUTES } from '@nosenote/domain';

const STUDY_DAY_SQL =
  'dense_rank() OVER (PARTITION BY prompts.participant_id ORDER BY prompts.local_date)';

// The SQL form of getPromptState in @nosenote/domain, for a prompt that is due.
const STATE_SQL = `
  CASE
    WHEN responses.prompt_id IS NOT NULL THEN 'answered'
    WHEN ?::timestamptz < coalesce(
      prompts.opened_at + interval '${SUBMIT_WINDOW_MINUTES} minutes',
      prompts.scheduled_at + interval '${OPEN_WINDOW_MINUTES} minutes'
    ) THEN 'open'
    ELSE 'expired'
  END`;

/**
 * Builds the query for the prompts that count at `now`: fetched, not cancelled, and fallen due or
 * answered. `responses` is left-joined, so a caller can select its columns too. Filter this
 * builder only by participant; any other filter belongs in an outer query, because it would
 * change `studyDay`.
 */
export function selectDuePrompts(db, now) {
  // A string survives toString(), which COPY needs; knex would inline a Date without its zone.
  const nowText = now.toISOString();
  return db('prompts')
    .leftJoin('responses', 'responses.promptId', 'prompts.id')
    .whereNotNull('prompts.fetchedAt')
    .whereNull('prompts.cancelledAt')
    .where(query =>
      query.where('prompts.scheduledAt', '<=', nowText).orWhereNotNull('responses.promptId')
    )
    .select(
      'prompts.id',
      'prompts.participantId',
      'prompts.localDate',
      'prompts.slot',
      'prompts.timeZone',
      'prompts.scheduledAt',
      'prompts.scheduledLocalTime',
      {
        openedAt: db.raw('coalesce(prompts.opened_at, responses.started_at)'),
        studyDay: db.raw(STUDY_DAY_SQL),
        state: db.raw(STATE_SQL, [nowText]),
      }
    );
}

/** Like selectDuePrompts, with one row for each active day. A caller adds the aggregates. */
export function selectActiveDays(db, now) {
  return selectDuePrompts(db, now)
    .clearSelect()
    .groupBy('prompts.participantId', 'prompts.localDate')
    .select('prompts.localDate', { studyDay: db.raw(STUDY_DAY_SQL) });
}
