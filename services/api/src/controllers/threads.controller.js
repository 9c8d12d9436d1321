import { listMessages } from '../db/messages.js';
import { listParticipantThreads, updateThread } from '../db/threads.js';
import { requireConsent } from '../services/participantGuards.js';
import { addMessage, requireParticipantThread, startThread } from '../services/threads.js';

export async function getThreads(request) {
  const { db } = request.server.context;
  return { threads: await listParticipantThreads(db, request.participant.id) };
}

export async function postThread(request, reply) {
  const { participant, body, server } = request;
  requireConsent(participant);
  const { thread, isCreated } = await startThread(server.context, participant.id, {
    ...body,
    author: 'participant',
  });
  return reply.code(isCreated ? 201 : 200).send(thread);
}

export async function getMessages(request) {
  const { db } = request.server.context;
  const thread = await requireParticipantThread(db, request.participant.id, request.params.id);
  return { messages: await listMessages(db, thread.id) };
}

export async function postMessage(request, reply) {
  const { participant, params, body, server } = request;
  const { message, isCreated } = await addMessage(
    server.context,
    { participantId: participant.id, threadId: params.id },
    { ...body, author: 'participant' }
  );
  return reply.code(isCreated ? 201 : 200).send(message);
}

export async function markThreadRead(request, reply) {
  const { db } = request.server.context;
  const thread = await requireParticipantThread(db, request.participant.id, request.params.id);
  await updateThread(db, thread.id, { unread: false });
  return reply.code(204).send();
}
