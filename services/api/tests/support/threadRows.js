import { randomUUID } from 'node:crypto';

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
