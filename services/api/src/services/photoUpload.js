import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@nosenote/domain';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import pLimit from 'p-limit';
import { countRecentUploads, insertPhoto } from '../db/photos.js';
import { HttpError, RateLimitError } from '../httpError.js';
import {
  lockExistingParticipant,
  requireConsent,
  requireNoDeletionRequest,
} from './participantGuards.js';
import { reencodePhoto } from './photoEncoding.js';

const MAX_UPLOADS_PER_DAY = 200;

// sharp and file I/O share Node's 4 pool threads. Without a free thread, each write waits behind
// every queued encoding, and the cores are idle while the uploads are then stored together.
const MAX_CONCURRENT_ENCODINGS = 3;
const limitEncoding = pLimit(MAX_CONCURRENT_ENCODINGS);

async function assertUploadIsAllowed(db, participant, now) {
  requireConsent(participant);
  requireNoDeletionRequest(participant);
  const createdAfter = subMilliseconds(now, MS_PER_DAY);
  const uploads = await countRecentUploads(db, { participantId: participant.id, createdAfter });
  if (uploads.uploadCount >= MAX_UPLOADS_PER_DAY) {
    const message = `A participant may upload ${MAX_UPLOADS_PER_DAY} photos a day`;
    throw new RateLimitError(message, uploads.firstCreatedAt - createdAfter);
  }
}

/** Repeats the checks under the lock, because an upload can take minutes. */
function insertPhotoIfAllowed(db, photo) {
  return db.transaction(async trx => {
    const participant = await lockExistingParticipant(trx, photo.participantId);
    await assertUploadIsAllowed(trx, participant, photo.createdAt);
    await insertPhoto(trx, photo);
  });
}

/** Re-encodes and stores the JPEG buffer `upload`, and returns its `photoKey`. */
export async function storePhoto({ db, clock, photoStorage }, participant, upload) {
  const now = clock.getNow();
  await assertUploadIsAllowed(db, participant, now);

  const jpeg = await limitEncoding(reencodePhoto, upload);
  const photoKey = randomUUID();
  // The file comes first, so a crash can leave a file without a row but never the reverse.
  await photoStorage.savePhoto(photoKey, jpeg);
  try {
    await insertPhotoIfAllowed(db, { photoKey, participantId: participant.id, createdAt: now });
  } catch (error) {
    // After any other error the row may have been committed, so the daily job decides.
    if (error instanceof HttpError) await photoStorage.deletePhoto(photoKey);
    throw error;
  }
  return photoKey;
}
