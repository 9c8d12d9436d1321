import { MS_PER_MINUTE } from '@nosenote/domain';
import { createActiveParticipant, signInParticipant } from '../support/participants.js';
import { uploadPhoto } from '../support/photos.js';
import { signInTeamMember } from '../support/teamMembers.js';
import { setUpTestApi, START_TIME } from '../support/testApi.js';
import { buildMessage, buildThread, createThread, postTeamReply } from '../support/threads.js';

const api = setUpTestApi();
let participant;

beforeEach(async () => {
  participant = await createActiveParticipant(api);
});

async function listThreads() {
  return (await participant.get('/threads')).body.threads;
}

async function listMessages(thread) {
  return (await participant.get(`/threads/${thread.id}/messages`)).body.messages;
}

test('starts a thread with its first message', async () => {
  const thread = await createThread(participant, { body: 'مرحبا 👃' });

  expect(await listMessages(thread)).toEqual([
    {
      id: thread.id,
      threadId: thread.id,
      author: 'participant',
      body: 'مرحبا 👃',
      photoKey: null,
      createdAt: START_TIME,
    },
  ]);
});

test('lists the thread with the latest message first', async () => {
  const firstThread = await createThread(participant, { subject: 'First' });
  await createThread(participant, { subject: 'Second' });
  api.clock.advanceBy(MS_PER_MINUTE);

  await participant.post(`/threads/${firstThread.id}/messages`, buildMessage({ body: 'Again' }));

  expect(await listThreads()).toMatchObject([
    { subject: 'First', lastMessageBody: 'Again' },
    { subject: 'Second' },
  ]);
});

test('stores a concurrently replayed thread once', async () => {
  const thread = buildThread();

  const results = await Promise.all([1, 2, 3].map(() => participant.post('/threads', thread)));

  expect(results.map(result => result.status).sort()).toEqual([200, 200, 201]);
  expect(await listMessages(thread)).toHaveLength(1);
});

test('keeps the first body of a replayed message', async () => {
  const thread = await createThread(participant, { body: 'First' });
  const message = buildMessage({ body: 'Second' });
  await participant.post(`/threads/${thread.id}/messages`, message);

  await participant.post(`/threads/${thread.id}/messages`, { ...message, body: 'Changed' });

  expect(await listMessages(thread)).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});

test('accepts a photo without text', async () => {
  const photoKey = await uploadPhoto(api, participant);

  const thread = await createThread(participant, { body: '', photoKey });

  expect(await listMessages(thread)).toMatchObject([{ body: '', photoKey }]);
});

test.each([
  ['a blank subject', { subject: ' \n' }],
  ['a subject of only NUL', { subject: '\0' }],
  ['a subject of 121 characters', { subject: 'a'.repeat(121) }],
  ['a blank body without a photo', { body: '  ' }],
  ['a body of 2,001 characters', { body: 'a'.repeat(2001) }],
])('stores no thread with %s', async (description, fields) => {
  const result = await participant.post('/threads', buildThread(fields));

  expect(result.body.code).toBe('validation_failed');
  expect(await listThreads()).toEqual([]);
});

test('refuses a thread before consent', async () => {
  const newParticipant = await signInParticipant(api);

  const result = await newParticipant.post('/threads', buildThread());

  expect(result.body.code).toBe('consent_required');
});

test.each(['withdrawn', 'completed'])('accepts a message with the status %s', async status => {
  await api.db('participants').update({ status });
  const thread = await createThread(participant);

  const result = await participant.post(`/threads/${thread.id}/messages`, buildMessage());

  expect(result.status).toBe(201);
});

describe('after a reply from the team', () => {
  let thread;
  let reply;

  beforeEach(async () => {
    thread = await createThread(participant);
    reply = (await postTeamReply(await signInTeamMember(api), thread)).body;
  });

  test('lists the thread as unread', async () => {
    expect(await listThreads()).toMatchObject([{ unread: true, lastTeamMessageId: reply.id }]);
  });

  test('marks the thread as read', async () => {
    await participant.post(`/threads/${thread.id}/read`);

    expect(await listThreads()).toMatchObject([{ unread: false }]);
  });

  test("omits the member's email address", async () => {
    expect(JSON.stringify(await listMessages(thread))).not.toContain(reply.teamMemberEmail);
  });
});

describe('another participant', () => {
  let otherParticipant;
  let thread;

  beforeEach(async () => {
    otherParticipant = await createActiveParticipant(api);
    thread = await createThread(participant);
  });

  test('does not get the thread in the list', async () => {
    const result = await otherParticipant.get('/threads');

    expect(result.body).toEqual({ threads: [] });
  });

  test.each([
    ['read the messages', ({ id }) => otherParticipant.get(`/threads/${id}/messages`)],
    ['add a message', ({ id }) => otherParticipant.post(`/threads/${id}/messages`, buildMessage())],
    ['mark the thread as read', ({ id }) => otherParticipant.post(`/threads/${id}/read`)],
    ["replay the thread's id", ({ id }) => otherParticipant.post('/threads', buildThread({ id }))],
  ])('cannot %s', async (description, sendRequest) => {
    const result = await sendRequest(thread);

    expect(result.status).toBe(404);
  });

  test('cannot obtain a message by replaying its id', async () => {
    const { id } = await createThread(otherParticipant);

    const message = buildMessage({ id: thread.id });
    const result = await otherParticipant.post(`/threads/${id}/messages`, message);

    expect(result.body.code).toBe('id_taken');
  });

  test("cannot attach the participant's photo", async () => {
    const photoKey = await uploadPhoto(api, participant);

    const result = await otherParticipant.post('/threads', buildThread({ photoKey }));

    expect(result.body.code).toBe('photo_not_found');
  });
});
