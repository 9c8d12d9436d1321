export function findParticipant(db, id) {
  return db('participants').where({ id }).first();
}

export function findParticipantByPhoneHash(db, phoneHash) {
  return db('participants').where({ phoneHash }).first();
}

/** Reads the row and locks it. Every transaction that changes a participant's study starts here. */
export function lockParticipant(trx, id) {
  return trx('participants').where({ id }).forNoKeyUpdate().first();
}

export async function insertParticipant(db, fields) {
  const [participant] = await db('participants').insert(fields).returning('*');
  return participant;
}

export async function updateParticipant(db, id, changes) {
  const [participant] = await db('participants').where({ id }).update(changes).returning('*');
  return participant;
}

/** Deletes the participant if the status is `onboarding`. Returns whether a row was deleted. */
export async function deleteOnboardingParticipant(db, id) {
  const deletedCount = await db('participants').where({ id, status: 'onboarding' }).delete();
  return deletedCount > 0;
}
