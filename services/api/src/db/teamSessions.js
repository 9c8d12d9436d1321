export function insertTeamSession(db, fields) {
  return db('teamSessions').insert(fields);
}

export function findTeamMemberBySession(db, { tokenHash, now }) {
  return db('teamSessions')
    .join('teamMembers', 'teamMembers.id', 'teamSessions.teamMemberId')
    .where({ tokenHash, isActive: true })
    .where('expiresAt', '>', now)
    .first('teamMembers.*');
}

export function deleteTeamSession(db, tokenHash) {
  return db('teamSessions').where({ tokenHash }).delete();
}

/** Deletes every session of the member but the one with `keptTokenHash`, if that is given. */
export function deleteTeamMemberSessions(db, teamMemberId, keptTokenHash = null) {
  return db('teamSessions').where({ teamMemberId }).whereNot({ tokenHash: keptTokenHash }).delete();
}
