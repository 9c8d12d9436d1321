import { upsertDeviceReport } from '../db/deviceReports.js';
import { lockExistingParticipant, requireConsent } from './participantGuards.js';

/** The report explains missed prompts, so it is not stored once the prompts have ended. */
export function recordDeviceReport({ db, clock }, participantId, deviceReport) {
  return db.transaction(async trx => {
    const participant = await lockExistingParticipant(trx, participantId);
    requireConsent(participant);
    if (participant.status === 'completed' || participant.status === 'withdrawn') return;
    await upsertDeviceReport(trx, { ...deviceReport, participantId, reportedAt: clock.getNow() });
  });
}
