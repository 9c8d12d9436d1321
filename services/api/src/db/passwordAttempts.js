/** Serializes the counting of attempts until the transaction ends. */
export function lockPasswordAttempts(trx) {
  return trx.raw('LOCK TABLE password_attempts IN SHARE ROW EXCLUSIVE MODE');
}

export function deleteExpiredPasswordAttempts(db, now) {
  return db('passwordAttempts').where('expiresAt', '<=', now).delete();
}

/** Lists the attempts of one address, oldest first. */
export function listPasswordAttempts(db, emailHash) {
  return db('passwordAttempts').where({ emailHash }).orderBy('id');
}

export function insertPasswordAttempt(db, fields) {
  return db('passwordAttempts').insert(fields);
}

export function deletePasswordAttempts(db, emailHash) {
  return db('passwordAttempts').where({ emailHash }).delete();
}
