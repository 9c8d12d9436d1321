export function insertPhoto(db, { photoKey, participantId, createdAt }) {
  return db('photos')
    .insert({ photoKey, participantId, createdAt })
    .options({ name: 'insertPhoto' });
}

export function findPhoto(db, { photoKey, participantId }) {
  return db('photos').where({ photoKey, participantId }).first();
}

/** Reads the participant's photo and prevents its deletion until the transaction ends. */
export function lockPhoto(trx, { photoKey, participantId }) {
  return findPhoto(trx, { photoKey, participantId }).forKeyShare();
}

/** Returns `{ uploadCount, firstCreatedAt }` of the photos uploaded after `createdAfter`. */
export function countRecentUploads(db, { participantId, createdAfter }) {
  return db('photos')
    .where({ participantId })
    .where('createdAt', '>', createdAfter)
    .count({ uploadCount: '*' })
    .min({ firstCreatedAt: 'createdAt' })
    .options({ name: 'countRecentUploads' })
    .first();
}
