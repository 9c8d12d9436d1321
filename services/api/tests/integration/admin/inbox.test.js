import { MS_PER_MINUTE } from '@nosenote/domain';
import { createActiveParticipant } from '../../support/participants.js';
import { signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi } from '../../support/testApi.js';
import { buildMessage, buildThread, createThread, postTeamReply } from '../../support/threads.js';

const api = setUpTestApi();
let admin;
let participant;
let thread;

beforeEach(async () => {
  admin = await signInTeamMember(api);
  participant = await createActiveParticipant(api, { language: 'ar' });
  thread = await createThread(participant, { subject: '<b>سؤال</b>', body: 'Question' });
});

async function listInbox() {
  return (await admin.get('/admin/threads')).body.threads;
}

function postParticipantMessage() {
  return participant.post(`/threads/${thread.id}/messages`, buildMessage());
}

function resolveAfterFirstMessage() {
  return admin.post(`/admin/threads/${thread.id}/resolve`, { lastMessageId: thread.id });
}

test("lists a thread with the participant's language", async () => {
  expect(await listInbox()).toMatchObject([
    { participantId: participant.id, language: 'ar', subject: '<b>سؤال</b>' },
  ]);
});

test('lists an unanswered thread before a newer answered one', async () => {
  api.clock.advanceBy(MS_PER_MINUTE);
  await postTeamReply(admin, await createThread(participant));

  expect(await listInbox()).toMatchObject([
    { id: thread.id, isUnanswered: true },
    { isUnanswered: false },
  ]);
});

test('lists a thread as unanswered again after a new message', async () => {
  await postTeamReply(admin, thread);

  await postParticipantMessage();

  expect(await listInbox()).toMatchObject([{ isUnanswered: true }]);
});

test('names the member who wrote a reply', async () => {
  await postTeamReply(admin, thread, { body: 'Answer' });

  const result = await admin.get(`/admin/threads/${thread.id}/messages`);

  expect(result.body.messages).toMatchObject([
    { author: 'participant', body: 'Question', teamMemberEmail: null },
    { author: 'team', body: 'Answer', teamMemberEmail: admin.email },
  ]);
});

test('refuses a blank reply', async () => {
  const result = await postTeamReply(admin, thread, { body: ' ' });

  expect(result.body.code).toBe('validation_failed');
});

test('starts a thread that the participant gets as unread', async () => {
  api.clock.advanceBy(MS_PER_MINUTE);

  await admin.post(`/admin/participants/${participant.id}/threads`, buildThread({ subject: 'Hi' }));

  const { threads } = (await participant.get('/threads')).body;
  expect(threads[0]).toMatchObject({ subject: 'Hi', unread: true });
});

test('resolves a thread without a reply', async () => {
  await resolveAfterFirstMessage();

  expect(await listInbox()).toMatchObject([{ isUnanswered: false }]);
});

test('does not resolve a thread that has a newer message', async () => {
  await postParticipantMessage();

  const result = await resolveAfterFirstMessage();

  expect(result.body.code).toBe('thread_changed');
});
