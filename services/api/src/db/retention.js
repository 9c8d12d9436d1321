export function deleteUnconsentedParticipants(db, createdBefore) {
  return db('participants')
    .whereNull('consentedAt')
    .where('createdAt', '<=', createdBefore)
    .delete();
}

export function deleteOldSignInCodes(db, createdBefore) {
  return db('signInCodes').where('createdAt', '<=', createdBefore).delete();
}

export function deleteExpiredRows(db, tableName, now) {
  return db(tableName).where('expiresAt', '<=', now).delete();
}

/** Deletes the answered threads that were started after a deletion request. */
export function deleteThreadsAfterDeletionRequest(db, lastMessageBefore) {
  return db('threads')
    .where({ isAfterDeletionRequest: true, isUnanswered: false })
    .where('lastMessageAt', '<=', lastMessageBefore)
    .delete();
}

/** Deletes the photos that no response or message references, and returns them. */
export function deleteUnreferencedPhotos(db, createdBefore) {
  return db('photos')
    .where('createdAt', '<=', createdBefore)
    .whereNotExists(db('responses').where('responses.photoKey', db.ref('photos.photoKey')))
    .whereNotExists(db('messages').where('messages.photoKey', db.ref('photos.photoKey')))
    .delete('photoKey');
}

export async function listPhotoKeysWithoutRow(db, photoKeys) {
  const rows = await db.raw(
    `SELECT file_key FROM unnest(?::uuid[]) AS file_key
     WHERE NOT EXISTS (SELECT FROM photos WHERE photo_key = file_key)`,
    [photoKeys]
  );
  return rows.map(row => row.fileKey);
}

export function findFirstParticipant(db) {
  return db('participants').orderBy('createdAt').first();
}
