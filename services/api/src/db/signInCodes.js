/** Serializes sign-in for one number until the transaction ends, whether or not it has a row. */
export function lockPhoneHash(trx, phoneHash) {
  return trx.raw('SELECT pg_advisory_xact_lock(hashtextextended(?, 0))', [phoneHash]);
}

/** Lists the codes created after `createdAfter`, newest first. */
export function listSignInCodes(db, { phoneHash, createdAfter }) {
  return db('signInCodes')
    .where({ phoneHash })
    .where('createdAt', '>', createdAfter)
    .orderBy('id', 'desc');
}

export function findLatestSignInCode(db, phoneHash) {
  return db('signInCodes').where({ phoneHash }).orderBy('id', 'desc').first();
}

export async function insertSignInCode(db, fields) {
  const [signInCode] = await db('signInCodes').insert(fields).returning('*');
  return signInCode;
}

export function incrementFailedAttemptCount(db, id) {
  return db('signInCodes').where({ id }).increment('failedAttemptCount');
}

export function markSignInCodeConsumed(db, id, consumedAt) {
  return db('signInCodes').where({ id }).update({ consumedAt });
}

export function deleteSignInCode(db, id) {
  return db('signInCodes').where({ id }).delete();
}
