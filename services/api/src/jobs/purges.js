import { MS_PER_DAY } from '@nosenote/domain';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import {
  deleteExpiredRows,
  deleteOldSignInCodes,
  deleteThreadsAfterDeletionRequest,
  deleteUnconsentedParticipants,
  deleteUnreferencedPhotos,
  findFirstParticipant,
  listPhotoKeysWithoutRow,
} from '../db/retention.js';

const RETENTION_DAYS = 7;
// An expired code still counts toward its number's daily limit.
const SIGN_IN_CODE_RETENTION_DAYS = 1;
const EXPIRING_TABLE_NAMES = ['sessions', 'teamSessions', 'passwordAttempts'];

function getCutoffTime(clock, dayCount) {
  return subMilliseconds(clock.getNow(), dayCount * MS_PER_DAY);
}

export async function purgeExpiredRows({ db, clock }) {
  await deleteUnconsentedParticipants(db, getCutoffTime(clock, RETENTION_DAYS));
  await deleteThreadsAfterDeletionRequest(db, getCutoffTime(clock, RETENTION_DAYS));
  await deleteOldSignInCodes(db, getCutoffTime(clock, SIGN_IN_CODE_RETENTION_DAYS));
  for (const tableName of EXPIRING_TABLE_NAMES) {
    await deleteExpiredRows(db, tableName, clock.getNow());
  }
}

/** Deletes the rows first, so that no response can reference a photo whose file is gone. */
export async function purgeUnreferencedPhotos({ db, clock, photoStorage }) {
  const photos = await deleteUnreferencedPhotos(db, getCutoffTime(clock, RETENTION_DAYS));
  for (const { photoKey } of photos) {
    await photoStorage.deletePhoto(photoKey);
  }
}

/**
 * Deletes the files that an interrupted upload or purge left without a row. A file from before the
 * first enrolment is kept, so that starting on an empty database cannot erase a study's photos.
 */
export async function purgeOrphanedFiles({ db, clock, photoStorage }, signal) {
  const firstParticipant = await findFirstParticipant(db);
  if (!firstParticipant) return;
  const cutoffTime = getCutoffTime(clock, RETENTION_DAYS);
  for await (const photoKeys of photoStorage.listPhotoKeysByShard()) {
    if (signal.aborted) return;
    for (const photoKey of await listPhotoKeysWithoutRow(db, photoKeys)) {
      const savedAt = await photoStorage.getSavedAt(photoKey);
      if (savedAt && savedAt >= firstParticipant.createdAt && savedAt <= cutoffTime) {
        await photoStorage.deletePhoto(photoKey);
      }
    }
  }
}
