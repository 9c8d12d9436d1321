export async function insertSession(db, fields) {
  const [session] = await db('sessions').insert(fields).returning('*');
  return session;
}

export function findUnexpiredSession(db, { refreshTokenHash, now }) {
  return db('sessions').where({ refreshTokenHash }).where('expiresAt', '>', now).first();
}

/** Returns the participant's row with the session's `movedAt` added. */
export function findParticipantBySessionId(db, sessionId) {
  return db('sessions')
    .join('participants', 'participants.id', 'sessions.participantId')
    .where('sessions.id', sessionId)
    .first('participants.*', 'sessions.movedAt');
}

export function markSessionsMoved(db, participantId, movedAt) {
  return db('sessions').where({ participantId, movedAt: null }).update({ movedAt });
}

export function deleteSession(db, id) {
  return db('sessions').where({ id }).delete();
}
