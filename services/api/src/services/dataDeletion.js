import { listUnsentAwards } from '@nosenote/domain';
import { deleteStudyRows } from '../db/deletion.js';
import { lockParticipant, updateParticipant } from '../db/participants.js';
import { buildPayout } from './payout.js';

const ERASED_SCHEDULE = {
  wakeStart: null,
  wakeEnd: null,
  timeZone: null,
  previousWakingWindows: '[]',
};
const ERASED_IDENTIFIERS = { phoneE164: null, payoutEmail: null, deviceId: null };

function hasUnpaidAward(participant) {
  const { sentAwards, state } = buildPayout(participant);
  return state !== 'waived' && listUnsentAwards({ ...participant, sentAwards }).length > 0;
}

/**
 * Carries out a deletion request. The identifiers stay while an award is unpaid. The files are
 * deleted before the commit, so an interruption keeps the rows that the next run finds them by.
 */
export function deleteParticipantData({ db, clock, photoStorage }, participantId) {
  return db.transaction(async trx => {
    const participant = await lockParticipant(trx, participantId);
    for (const { photoKey } of await deleteStudyRows(trx, participantId)) {
      await photoStorage.deletePhoto(photoKey);
    }
    await updateParticipant(trx, participantId, {
      ...ERASED_SCHEDULE,
      ...(hasUnpaidAward(participant) ? {} : ERASED_IDENTIFIERS),
      dataDeletedAt: participant.dataDeletedAt ?? clock.getNow(),
    });
  });
}
