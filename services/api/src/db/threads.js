import { fetchPage } from './paging.js';
import { applyThreadScope, hideThreadsPendingDeletion } from './scope.js';

function selectFromLastMessage(db, column) {
  return db('messages')
    .where('messages.threadId', db.ref('threads.id'))
    .orderBy('messages.sequenceNumber', 'desc')
    .limit(1)
    .select(column);
}

function joinThreadsWithParticipants(db) {
  return db('threads').join('participants', 'participants.id', 'threads.participantId');
}

function selectThreads(db) {
  return joinThreadsWithParticipants(db).select(
    'threads.*',
    'participants.countryCode',
    'participants.language',
    'participants.deletionRequestedAt',
    {
      isDeletionRequested: 'threads.isAfterDeletionRequest',
      lastMessageBody: selectFromLastMessage(db, 'messages.body'),
      lastTeamMessageId: selectFromLastMessage(db, 'messages.id').where({ author: 'team' }),
    }
  );
}

/** Lists the participant's threads, newest first. */
export function listParticipantThreads(db, participantId) {
  return selectThreads(db)
    .where('threads.participantId', participantId)
    .modify(hideThreadsPendingDeletion)
    .orderBy('threads.lastMessageAt', 'desc');
}

export function findParticipantThread(db, participantId, id) {
  return listParticipantThreads(db, participantId).where('threads.id', id).first();
}

export function findThreadInScope(db, scope, id) {
  return selectThreads(db).modify(applyThreadScope, scope).where('threads.id', id).first();
}

/** Fetches unanswered threads first, and within each group the newest first. */
export function fetchInboxPage(db, scope, { cursor, limit }) {
  const sortColumns = ['threads.isUnanswered', 'threads.lastMessageAt', 'threads.id'];
  const query = selectThreads(db).modify(applyThreadScope, scope);
  return fetchPage(query, { sortColumns, cursor, limit });
}

export async function countUnansweredThreads(db, scope) {
  const [{ count }] = await joinThreadsWithParticipants(db)
    .modify(applyThreadScope, scope)
    .where('threads.isUnanswered', true)
    .count();
  return count;
}

export function insertThreadIfAbsent(db, fields) {
  return db('threads').insert(fields).onConflict('id').ignore();
}

export function updateThread(db, id, changes) {
  return db('threads').where({ id }).update(changes);
}
