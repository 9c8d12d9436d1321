export function findTeamMember(db, conditions) {
  return db('teamMembers').where(conditions).first();
}

/** Lists the members who can see at least one country of `scope`. */
export function listTeamMembers(db, { countryCodes }) {
  const query = db('teamMembers').orderBy('isActive', 'desc').orderBy('email');
  if (countryCodes === null) return query;
  return query.where({ role: 'admin' }).orWhere('countryCodes', '&&', countryCodes);
}

/** Serializes changes to team members until the transaction ends. Reads are not blocked. */
export function lockTeamMembers(trx) {
  return trx.raw('LOCK TABLE team_members IN SHARE ROW EXCLUSIVE MODE');
}

export async function insertTeamMember(db, fields) {
  const [teamMember] = await db('teamMembers').insert(fields).returning('*');
  return teamMember;
}

export async function updateTeamMember(db, id, changes) {
  const [teamMember] = await db('teamMembers').where({ id }).update(changes).returning('*');
  return teamMember;
}
