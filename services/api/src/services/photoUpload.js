import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@nosenote/domain';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { countRecentUploads, insertPhoto } from '../db/photos.js';
import { RateLimitError } from '../httpError.js';
import { requireNoDeletionRequest } from './deletionGuard.js';
import { reencodePhoto } from './photoEncoding.js';
import { requireConsent } from './setupGuards.js';

const MAX_UPLOADS_PER_DAY = 200;

async function enforceUploadLimit(db, participantId, now) {
  const createdAfter = subMilliseconds(now, MS_PER_DAY);
  const uploads = await countRecentUploads(db, { participantId, createdAfter });
  if (uploads.uploadCount >= MAX_UPLOADS_PER_DAY) {
    const message = `A participant may upload ${MAX_UPLOADS_PER_DAY} photos a day`;
    throw new RateLimitError(message, uploads.firstCreatedAt - createdAfter);
  }
}

/** Re-encodes and stores the JPEG buffer `upload`, and returns its `photoKey`. */
export async function storePhoto({ db, clock, photoStorage }, participant, upload) {
  const now = clock.getNow();
  requireConsent(participant);
  requireNoDeletionRequest(participant);
  await enforceUploadLimit(db, participant.id, now);

  const photoKey = randomUUID();
  // The file comes first, so a crash can leave a file without a row but never the reverse.
  await photoStorage.savePhoto(photoKey, await reencodePhoto(upload));
  await insertPhoto(db, { photoKey, participantId: participant.id, createdAt: now });
  return photoKey;
}
