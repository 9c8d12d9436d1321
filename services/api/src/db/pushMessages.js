export const PUSH_CHANNEL_NAME = 'push_messages';

/** Notifies every API process. Inside a transaction, PostgreSQL delivers it only on commit. */
export function publishPushMessage(db, participantId, message) {
  const payload = JSON.stringify({ participantId, message });
  return db.raw('SELECT pg_notify(?, ?)', [PUSH_CHANNEL_NAME, payload]);
}
