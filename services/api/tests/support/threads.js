import { randomUUID } from 'node:crypto';

export function buildMessage(fields = {}) {
  return { id: randomUUID(), body: 'Hello', ...fields };
}

export function buildThread(fields = {}) {
  return buildMessage({ subject: 'A question', ...fields });
}

export async function createThread(participant, fields) {
  const result = await participant.post('/threads', buildThread(fields));
  expect(result.status).toBe(201);
  return result.body;
}

export function postTeamReply(teamMember, thread, fields) {
  return teamMember.post(`/admin/threads/${thread.id}/messages`, buildMessage(fields));
}

/** Inserts a thread with one message by the participant, and returns the thread's id. */
export async function insertThread(api, { photoKey = null, ...fields }) {
  const id = randomUUID();
  const now = api.clock.getNow();
  await api.db('threads').insert({ id, subject: 'Question', lastMessageAt: now, ...fields });
  await api
    .db('messages')
    .insert({ id, threadId: id, author: 'participant', body: 'Hello', photoKey, createdAt: now });
  return id;
}
