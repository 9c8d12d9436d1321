import { lockParticipant } from '../db/participants.js';
import { detachAndDeletePhoto } from '../db/photoReview.js';
import { NotFoundError } from '../httpError.js';
import { recordAuditEvent } from './audit.js';

/** Deletes a response's photo and keeps the answers, with the reason `removed_by_team`. */
export function removePhoto({ db, clock, photoStorage }, teamMember, photo) {
  const { participantId, photoKey, countryCode } = photo;
  return db.transaction(async trx => {
    await lockParticipant(trx, participantId);
    const isDeleted = await detachAndDeletePhoto(trx, photoKey);
    if (!isDeleted) throw new NotFoundError('Photo', photoKey);
    await recordAuditEvent({ db: trx, clock }, teamMember, {
      action: 'photo_removed',
      countryCode,
      details: { participantId, photoKey },
    });
    // Before the commit, so that a photo is never reported as removed while its file remains.
    await photoStorage.deletePhoto(photoKey);
  });
}
