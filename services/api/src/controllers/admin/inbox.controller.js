import { listMessages } from '../../db/messages.js';
import { findParticipantInScope } from '../../db/participantList.js';
import { findUnpaidParticipant } from '../../db/payouts.js';
import { fetchInboxPage, findThreadInScope } from '../../db/threads.js';
import { NotFoundError } from '../../httpError.js';
import { addMessage, resolveThread, startThread } from '../../services/threads.js';

async function requireThread({ scope, params, server }) {
  const thread = await findThreadInScope(server.context.db, scope, params.id);
  if (!thread) throw new NotFoundError('Thread', params.id);
  return thread;
}

/** After a deletion request, the team can start a thread only while an award is unpaid. */
async function requireRecipient({ scope, params, server }) {
  const { db } = server.context;
  const participant =
    (await findParticipantInScope(db, scope, params.id)) ??
    (await findUnpaidParticipant(db, scope, params.id));
  if (!participant) throw new NotFoundError('Participant', params.id);
  return participant;
}

function buildTeamMessage({ body, teamMember }) {
  return { ...body, author: 'team', teamMemberId: teamMember.id };
}

export async function getInbox(request) {
  const { db } = request.server.context;
  const { rows, nextCursor } = await fetchInboxPage(db, request.scope, request.query);
  return { threads: rows, nextCursor };
}

export async function getInboxMessages(request) {
  const thread = await requireThread(request);
  return { thread, messages: await listMessages(request.server.context.db, thread.id) };
}

export async function postTeamMessage(request, reply) {
  const thread = await requireThread(request);
  const { message, isCreated } = await addMessage(
    request.server.context,
    { participantId: thread.participantId, threadId: thread.id },
    buildTeamMessage(request)
  );
  return reply.code(isCreated ? 201 : 200).send(message);
}

export async function postTeamThread(request, reply) {
  const participant = await requireRecipient(request);
  const { thread, isCreated } = await startThread(
    request.server.context,
    participant.id,
    buildTeamMessage(request)
  );
  return reply.code(isCreated ? 201 : 200).send(thread);
}

export async function postThreadResolution(request, reply) {
  const thread = await requireThread(request);
  await resolveThread(request.server.context, thread, request.body.lastMessageId);
  return reply.code(204).send();
}
