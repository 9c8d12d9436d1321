/** Lists the thread's messages, oldest first. */
export function listMessages(db, threadId) {
  return db('messages')
    .leftJoin('teamMembers', 'teamMembers.id', 'messages.teamMemberId')
    .where({ threadId })
    .orderBy('sequenceNumber')
    .select('messages.*', { teamMemberEmail: 'teamMembers.email' });
}

export function findMessage(db, { threadId, id, author }) {
  return listMessages(db, threadId).where({ 'messages.id': id, author }).first();
}

/** Resolves to whether the row was inserted, which is false if its id is taken. */
export async function insertMessageIfAbsent(db, fields) {
  const rows = await db('messages').insert(fields).onConflict('id').ignore().returning('id');
  return rows.length > 0;
}
