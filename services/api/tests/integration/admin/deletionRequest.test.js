import { answerWithPhoto, requestDeletion } from '../../support/consoleData.js';
import { createPayee, postGiftCard } from '../../support/payouts.js';
import { signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi } from '../../support/testApi.js';
import { buildMessage, buildThread, createThread, postTeamReply } from '../../support/threads.js';

const api = setUpTestApi();
let admin;
let participant;
let photoKey;
let earlierThread;

beforeEach(async () => {
  participant = await createPayee(api);
  photoKey = await answerWithPhoto(api, participant);
  earlierThread = await createThread(participant);
  await requestDeletion(participant);
  admin = await signInTeamMember(api);
});

function postTeamThread() {
  return admin.post(`/admin/participants/${participant.id}/threads`, buildThread());
}

test.each(['participants', 'threads', 'photos'])('empties the list of %s', async listName => {
  const result = await admin.get(`/admin/${listName}`);

  expect(result.body[listName]).toEqual([]);
});

test.each([
  ['participant', () => `/admin/participants/${participant.id}`],
  ['earlier thread', () => `/admin/threads/${earlierThread.id}/messages`],
  ['photo', () => `/admin/photos/${photoKey}`],
  ['thumbnail', () => `/admin/photos/${photoKey}/thumbnail`],
])('returns 404 for the %s', async (description, getUrl) => {
  const result = await admin.get(getUrl());

  expect(result.status).toBe(404);
});

test('leaves only the owed award in the overview', async () => {
  const result = await admin.get('/admin/overview');

  expect(result.body).toEqual({
    participantCounts: [],
    responsesPerDay: [],
    studyDays: [],
    unansweredThreadCount: 0,
    unreviewedPhotoCount: 0,
    owedParticipantCount: 1,
  });
});

test('keeps the owed award payable', async () => {
  const result = await postGiftCard(admin, participant);

  expect(result.status).toBe(201);
});

test('keeps a sent card in the CSV for accounting', async () => {
  await postGiftCard(admin, participant);

  expect((await admin.get('/admin/gift-cards.csv')).text).toContain(participant.id);
});

test('omits a sent card from the list of cards', async () => {
  await postGiftCard(admin, participant).expect(201);

  expect((await admin.get('/admin/gift-cards')).body.giftCards).toEqual([]);
});

test('hides the earlier thread from the participant too', async () => {
  const result = await participant.get('/threads');

  expect(result.body.threads).toEqual([]);
});

test('refuses a message to the earlier thread, which the team cannot read', async () => {
  const result = await participant.post(`/threads/${earlierThread.id}/messages`, buildMessage());

  expect(result.status).toBe(404);
});

test('lists a later thread in the inbox', async () => {
  await createThread(participant, { subject: 'My gift card' });

  const result = await admin.get('/admin/threads');

  expect(result.body.threads).toMatchObject([
    { subject: 'My gift card', isUnanswered: true, isDeletionRequested: true },
  ]);
});

test('delivers the reply to a later thread', async () => {
  await postTeamReply(admin, await createThread(participant), { body: 'It is on its way' });

  const result = await participant.get('/threads');

  expect(result.body.threads).toMatchObject([{ lastMessageBody: 'It is on its way' }]);
});

test('refuses a photo in a later thread', async () => {
  const result = await participant.post('/threads', buildThread({ photoKey }));

  expect(result.body.code).toBe('data_deleted');
});

test('lets the team start a thread while an award is owed', async () => {
  expect((await postTeamThread()).status).toBe(201);
});

test('does not let the team start a thread once the award is sent', async () => {
  await postGiftCard(admin, participant);

  expect((await postTeamThread()).status).toBe(404);
});

describe('with an earned award that has no email address', () => {
  beforeEach(() => participant.put('/participant', { payoutEmail: null }));

  test('lists only that award with hasEmail=false', async () => {
    await createPayee(api);

    const result = await admin.get('/admin/payouts?hasEmail=false');

    expect(result.body.payouts).toMatchObject([
      { participantId: participant.id, payoutEmail: null, isDeletionRequested: true },
    ]);
  });

  test('lets the team start a thread', async () => {
    expect((await postTeamThread()).status).toBe(201);
  });
});
