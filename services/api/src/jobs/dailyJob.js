import { MAX_ACTIVE_DAYS } from '@nosenote/domain';
import { listParticipantIdsToErase } from '../db/deletion.js';
import { tryLockDailyJob } from '../db/jobLock.js';
import { listActiveParticipantIdsWithDates } from '../db/prompts.js';
import { deleteParticipantData } from '../services/dataDeletion.js';
import { lockParticipantWithCurrentStatus } from '../services/studyEnd.js';
import { purgeExpiredRows, purgeOrphanedFiles, purgeUnreferencedPhotos } from './purges.js';

async function deleteRequestedData(context, signal) {
  for (const participantId of await listParticipantIdsToErase(context.db)) {
    if (signal.aborted) return;
    try {
      await deleteParticipantData(context, participantId);
    } catch (error) {
      // One participant's failure must not postpone the deletions after it.
      context.log.error(
        { err: error, participantId },
        'A deletion failed; the next run retries it'
      );
    }
  }
}

async function completeEndedStudies({ db, clock }, signal) {
  for (const participantId of await listActiveParticipantIdsWithDates(db, MAX_ACTIVE_DAYS)) {
    if (signal.aborted) return;
    await db.transaction(trx =>
      lockParticipantWithCurrentStatus(trx, participantId, clock.getNow())
    );
  }
}

const STEPS = [
  deleteRequestedData,
  completeEndedStudies,
  purgeExpiredRows,
  purgeUnreferencedPhotos,
  purgeOrphanedFiles,
];

/**
 * Runs every step, unless another process is running them. Each step is idempotent and commits on
 * its own connections; this transaction only holds the advisory lock, which a crash releases.
 */
export function runDailyJob(context, signal = new AbortController().signal) {
  return context.db.transaction(async trx => {
    const hasLock = await tryLockDailyJob(trx);
    if (!hasLock) return;
    for (const runStep of STEPS) {
      await runStep(context, signal);
      if (signal.aborted) return;
    }
    context.log.info('The daily job finished');
  });
}
