import { upsertDeviceReport } from '../db/deviceReports.js';
import { deleteOnboardingParticipant } from '../db/participants.js';
import { HttpError } from '../httpError.js';
import { buildConsentStatement } from '../services/consent.js';
import { applyParticipantUpdate } from '../services/participantUpdate.js';
import { addPayout } from '../services/payout.js';
import { requireConsent } from '../services/setupGuards.js';
import { refreshStatus } from '../services/studyEnd.js';

export async function getParticipant(request) {
  return addPayout(await refreshStatus(request.server.context, request.participant));
}

export async function putParticipant(request) {
  const { context } = request.server;
  return addPayout(await applyParticipantUpdate(context, request.participant.id, request.body));
}

export async function deleteParticipant(request, reply) {
  const { db } = request.server.context;
  const isDeleted = await deleteOnboardingParticipant(db, request.participant.id);
  if (!isDeleted) {
    throw new HttpError(409, 'study_started', 'status is not onboarding; use POST /withdraw');
  }
  return reply.code(204).send();
}

export async function getConsent(request) {
  const { participant, query, server } = request;
  return buildConsentStatement(server.context, participant, query.language ?? participant.language);
}

export async function putDeviceReport(request, reply) {
  const { db, clock } = request.server.context;
  const { participant, body } = request;
  requireConsent(participant);
  // The report explains missed prompts, so it is not collected once the prompts have ended.
  if (participant.status === 'onboarding' || participant.status === 'active') {
    await upsertDeviceReport(db, {
      ...body,
      participantId: participant.id,
      reportedAt: clock.getNow(),
    });
  }
  return reply.code(204).send();
}
