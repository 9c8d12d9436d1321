export async function insertSession(db, fields) {
  const [session] = await db('sessions').insert(fields).returning('*');
  return session;
}

export function findUnexpiredSession(db, { refreshTokenHash, now }) {
  return db('sessions').where({ refreshTokenHash }).where('expiresAt', '>', now).first();
}

/** Runs for every signed-in call, so it selects only the columns that the guards need. */
export async function findParticipantBySessionId(db, sessionId) {
  const sql = `
    SELECT participants.id, language, consented_at, deletion_requested_at, sessions.moved_at
    FROM sessions JOIN participants ON participants.id = sessions.participant_id
    WHERE sessions.id = ?`;
  const [row] = await db.raw(sql, [sessionId]).options({ name: 'findParticipantBySessionId' });
  return row;
}

export function markSessionsMoved(db, participantId, movedAt) {
  return db('sessions').where({ participantId, movedAt: null }).update({ movedAt });
}

export function deleteSession(db, id) {
  return db('sessions').where({ id }).delete();
}
