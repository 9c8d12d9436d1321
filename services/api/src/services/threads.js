import { findMessage, insertMessageIfAbsent, listMessages } from '../db/messages.js';
import { lockParticipant } from '../db/participants.js';
import { lockPhoto } from '../db/photos.js';
import { publishPushMessage } from '../db/pushMessages.js';
import { findParticipantThread, insertThreadIfAbsent, updateThread } from '../db/threads.js';
import { HttpError, NotFoundError, PhotoNotFoundError, ValidationError } from '../httpError.js';
import { lockExistingParticipant, requireNoDeletionRequest } from './participantGuards.js';

// A `message` parameter is `{ id, author, body }`, with `photoKey` or `teamMemberId` if it has one.

export async function requireParticipantThread(db, participantId, threadId) {
  const thread = await findParticipantThread(db, participantId, threadId);
  if (!thread) throw new NotFoundError('Thread', threadId);
  return thread;
}

async function assertPhotoIsAttachable(trx, thread, photoKey) {
  requireNoDeletionRequest(thread);
  const photo = await lockPhoto(trx, { participantId: thread.participantId, photoKey });
  if (!photo) throw new PhotoNotFoundError(photoKey);
}

/** Resolves to false, and changes nothing, if `message` is a replay. */
async function appendMessage(trx, thread, message) {
  const fields = { ...message, threadId: thread.id, body: message.body.trim() };
  if (await findMessage(trx, fields)) return false;
  if (fields.photoKey) {
    await assertPhotoIsAttachable(trx, thread, fields.photoKey);
  } else if (!fields.body) {
    throw new ValidationError('body/body must not be blank in a message without photoKey');
  }

  const isInserted = await insertMessageIfAbsent(trx, fields);
  if (!isInserted) throw new HttpError(409, 'id_taken', `id ${message.id} is another message's`);

  const isFromTeam = message.author === 'team';
  await updateThread(trx, thread.id, {
    lastMessageAt: message.createdAt,
    isUnanswered: !isFromTeam,
    unread: isFromTeam || thread.unread,
  });
  if (isFromTeam) {
    const pushMessage = { type: 'contact_reply', threadId: thread.id };
    await publishPushMessage(trx, thread.participantId, pushMessage);
  }
  return true;
}

/** Resolves to `{ thread, isCreated }`. The thread and its first message share one id. */
export async function startThread({ db, clock }, participantId, { subject, ...message }) {
  if (!subject.trim()) throw new ValidationError('body/subject must not be blank');
  return db.transaction(async trx => {
    const participant = await lockExistingParticipant(trx, participantId);
    const createdAt = clock.getNow();
    await insertThreadIfAbsent(trx, {
      id: message.id,
      participantId,
      subject: subject.trim(),
      lastMessageAt: createdAt,
      isAfterDeletionRequest: participant.deletionRequestedAt !== null,
    });
    const thread = await requireParticipantThread(trx, participantId, message.id);
    const isCreated = await appendMessage(trx, thread, { ...message, createdAt });
    return { thread: await findParticipantThread(trx, participantId, thread.id), isCreated };
  });
}

/** Resolves to `{ message, isCreated }`. */
export function addMessage({ db, clock }, { participantId, threadId }, message) {
  return db.transaction(async trx => {
    await lockParticipant(trx, participantId);
    const thread = await requireParticipantThread(trx, participantId, threadId);
    const isCreated = await appendMessage(trx, thread, { ...message, createdAt: clock.getNow() });
    return { message: await findMessage(trx, { ...message, threadId }), isCreated };
  });
}

/** Marks the thread as needing no reply, unless a message came after `lastMessageId`. */
export function resolveThread({ db }, thread, lastMessageId) {
  return db.transaction(async trx => {
    await lockParticipant(trx, thread.participantId);
    const messages = await listMessages(trx, thread.id);
    if (messages.at(-1)?.id !== lastMessageId) {
      const message = `lastMessageId ${lastMessageId} is not the last message of the thread`;
      throw new HttpError(409, 'thread_changed', message);
    }
    await updateThread(trx, thread.id, { isUnanswered: false });
  });
}
