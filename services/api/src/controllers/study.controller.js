import { TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { listResponsesWithLocalTime } from '../db/responses.js';
import { HttpError } from '../httpError.js';
import { requireNoDeletionRequest } from '../services/participantGuards.js';
import { addPayout } from '../services/payout.js';
import { fetchPlan } from '../services/plan.js';
import { recordPromptOpening } from '../services/promptTiming.js';
import { acceptResponse } from '../services/responseAcceptance.js';
import { buildResponseRow } from '../services/responseFields.js';
import { buildSummary } from '../services/summary.js';
import { withdrawParticipant } from '../services/withdrawal.js';

export async function getPlan(request) {
  const { context } = request.server;
  const plan = await fetchPlan(context, request.participant.id);
  // Read last, so that time spent in the database does not skew the phone's clock correction.
  return { ...plan, serverTime: context.clock.getNow() };
}

export async function openPrompt(request, reply) {
  await recordPromptOpening(request.server.context, {
    id: request.params.id,
    participantId: request.participant.id,
    openedAt: new Date(request.body.openedAt),
  });
  return reply.code(204).send();
}

export async function postResponse(request, reply) {
  const { context } = request.server;
  const response = buildResponseRow(request.participant, request.body, context.clock.getNow());
  const { isReplay, completedCount } = await acceptResponse(context, response, request.session);
  return reply.code(isReplay ? 200 : 201).send({ completedCount });
}

export async function getSummary(request) {
  const { participant, server } = request;
  requireNoDeletionRequest(participant);
  const responses = await listResponsesWithLocalTime(server.context.db, participant.id);
  if (responses.length < TARGET_RESPONSE_COUNT) {
    const message = `The summary needs ${TARGET_RESPONSE_COUNT} responses, not ${responses.length}`;
    throw new HttpError(403, 'summary_locked', message);
  }
  return buildSummary(responses);
}

export async function postWithdrawal(request) {
  const { context } = request.server;
  return addPayout(await withdrawParticipant(context, request.participant.id, request.body));
}
