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
