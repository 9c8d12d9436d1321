import { fetchParticipantPage, findParticipantInScope } from '../../db/participantList.js';
import { NotFoundError } from '../../httpError.js';
import { buildParticipantDetail } from '../../services/participantDetail.js';
import { addPayout } from '../../services/payout.js';

export async function getParticipants(request) {
  const { db, clock } = request.server.context;
  const filters = { ...request.query, now: clock.getNow() };
  const { rows, nextCursor } = await fetchParticipantPage(db, request.scope, filters);
  return { participants: rows.map(addPayout), nextCursor };
}

export async function getParticipantDetail(request) {
  const { scope, params, server } = request;
  const participant = await findParticipantInScope(server.context.db, scope, params.id);
  if (!participant) throw new NotFoundError('Participant', params.id);
  return buildParticipantDetail(server.context, participant);
}
