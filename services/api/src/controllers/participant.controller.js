import { deleteOnboardingParticipant, findParticipant } from '../db/participants.js';
import { HttpError, NotFoundError } from '../httpError.js';
import { buildConsentStatement } from '../services/consent.js';
import { recordDeviceReport } from '../services/deviceReports.js';
import { applyParticipantUpdate } from '../services/participantUpdate.js';
import { addPayout } from '../services/payout.js';
import { refreshStatus } from '../services/studyEnd.js';

async function loadParticipant({ server, participant: { id } }) {
  const participant = await findParticipant(server.context.db, id);
  if (!participant) throw new NotFoundError('Participant', id);
  return participant;
}

export async function getParticipant(request) {
  const participant = await loadParticipant(request);
  return addPayout(await refreshStatus(request.server.context, participant));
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
  const { query, server } = request;
  const participant = await loadParticipant(request);
  return buildConsentStatement(server.context, participant, query.language ?? participant.language);
}

export async function putDeviceReport(request, reply) {
  await recordDeviceReport(request.server.context, request.participant.id, request.body);
  return reply.code(204).send();
}
