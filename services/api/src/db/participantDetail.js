import { selectDuePrompts } from './duePrompts.js';

export function listDuePrompts(db, participantId, now) {
  return selectDuePrompts(db, now)
    .where('prompts.participantId', participantId)
    .orderBy('prompts.scheduledAt');
}

export function listResponsesNewestFirst(db, participantId) {
  return db('responses').where({ participantId }).orderBy('startedAt', 'desc');
}
