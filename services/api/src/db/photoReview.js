import { fetchPage } from './paging.js';
import { applyParticipantScope } from './scope.js';

function selectPhotosInScope(db, scope) {
  return db('photos')
    .join('participants', 'participants.id', 'photos.participantId')
    .modify(applyParticipantScope, scope);
}

/** Review covers the photos that an export holds, which excludes message attachments. */
function selectResponsePhotos(db, scope) {
  const responses = db('responses').where('responses.photoKey', db.ref('photos.photoKey'));
  return selectPhotosInScope(db, scope).whereExists(responses);
}

export function findPhotoInScope(db, scope, photoKey) {
  return selectPhotosInScope(db, scope).where({ photoKey }).first('photos.*');
}

export function findResponsePhoto(db, scope, photoKey) {
  return selectResponsePhotos(db, scope)
    .where({ photoKey })
    .first('photos.*', 'participants.countryCode');
}

/** Unreviewed photos are oldest first, so a new one never appears above those already inspected. */
export function fetchReviewPage(db, scope, { isReviewed, cursor, limit }) {
  const query = selectResponsePhotos(db, scope)
    .where('photos.reviewedAt', isReviewed ? 'is not' : 'is', null)
    .select('photos.*', 'participants.countryCode');
  const sortColumns = ['photos.createdAt', 'photos.photoKey'];
  return fetchPage(query, { sortColumns, direction: isReviewed ? 'desc' : 'asc', cursor, limit });
}

export async function countUnreviewedPhotos(db, scope) {
  const [{ count }] = await selectResponsePhotos(db, scope).whereNull('photos.reviewedAt').count();
  return count;
}

/** Ignores keys that are outside `scope`, or whose photo another member has removed meanwhile. */
export function markPhotosReviewed(db, scope, { photoKeys, reviewedAt }) {
  const permittedKeys = selectResponsePhotos(db, scope)
    .whereIn('photos.photoKey', photoKeys)
    .select('photos.photoKey');
  return db('photos')
    .whereIn('photoKey', permittedKeys)
    .whereNull('reviewedAt')
    .update({ reviewedAt });
}

/** Deletes the photo's row and keeps its responses. Resolves to whether the row existed. */
export async function detachAndDeletePhoto(trx, photoKey) {
  await trx('responses')
    .where({ photoKey })
    .update({ photoKey: null, photoOrientation: null, photoMissingReason: 'removed_by_team' });
  const deletedCount = await trx('photos').where({ photoKey }).delete();
  return deletedCount > 0;
}
