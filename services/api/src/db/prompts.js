/** Lists the participant's non-cancelled prompts in time order, each with `isAnswered`. */
export function listPrompts(db, participantId) {
  return db('prompts')
    .leftJoin('responses', {
      'responses.participantId': 'prompts.participantId',
      'responses.promptId': 'prompts.id',
    })
    .where({ 'prompts.participantId': participantId, cancelledAt: null })
    .orderBy('scheduledAt')
    .select('prompts.*', { isAnswered: db.raw('responses.id IS NOT NULL') })
    .options({ name: 'listPrompts' });
}

export function findPrompt(db, { id, participantId }) {
  return db('prompts').where({ id, participantId }).first();
}

export async function insertPrompts(db, prompts) {
  if (prompts.length > 0) await db('prompts').insert(prompts);
}

export async function updatePrompts(db, prompts, changes) {
  const ids = prompts.map(prompt => prompt.id);
  if (ids.length > 0) await db('prompts').whereIn('id', ids).update(changes);
}

/** Sets `openedAt` unless the prompt already has one. */
export function markPromptOpened(db, id, openedAt) {
  return db('prompts').where({ id, openedAt: null }).update({ openedAt });
}

/** Lists the active participants who have fetched prompts on at least `dateCount` local dates. */
export function listActiveParticipantIdsWithDates(db, dateCount) {
  return db('participants')
    .join('prompts', 'prompts.participantId', 'participants.id')
    .where({ status: 'active', cancelledAt: null })
    .whereNotNull('fetchedAt')
    .groupBy('participants.id')
    .havingRaw('count(DISTINCT local_date) >= ?', [dateCount])
    .pluck('participants.id');
}
