import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { MS_PER_DAY } from '@nosenote/domain';
import { runDailyJob } from '../../src/jobs/dailyJob.js';
import { createConsentedParticipant, signInParticipant } from '../support/participants.js';
import { createJpeg, uploadPhoto } from '../support/photos.js';
import { createParticipantWithOpenPrompt, postResponse } from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';
import { insertThread } from '../support/threads.js';

const api = setUpTestApi();

function runJobAfterDays(dayCount) {
  api.clock.advanceBy(dayCount * MS_PER_DAY);
  return runDailyJob(api);
}

function hasFile(photoKey) {
  return existsSync(api.photoStorage.getPhotoPath(photoKey));
}

test.each([
  [1, 'participants', 6.9],
  [0, 'participants', 7],
  [1, 'signInCodes', 0.9],
  [0, 'signInCodes', 1],
])(
  'leaves %i rows in %s %d days after a sign-up without consent',
  async (rowCount, tableName, dayCount) => {
    await signInParticipant(api);

    await runJobAfterDays(dayCount);

    expect(await api.db(tableName)).toHaveLength(rowCount);
  }
);

test.each([
  [1, 'participants', 365],
  [1, 'sessions', 59.9],
  [0, 'sessions', 60],
])('leaves %i rows in %s %d days after consent', async (rowCount, tableName, dayCount) => {
  await createConsentedParticipant(api);

  await runJobAfterDays(dayCount);

  expect(await api.db(tableName)).toHaveLength(rowCount);
});

describe('team sign-in records', () => {
  const expired = { expiresAt: new Date('2027-01-01T00:00Z') };
  const unexpired = { expiresAt: new Date('2027-03-01T00:00Z') };

  test('deletes only expired team sessions', async () => {
    const teamMemberId = randomUUID();
    await api.db('teamMembers').insert({
      id: teamMemberId,
      email: 'member@example.org',
      passwordHash: 'unused',
      role: 'admin',
      countryCodes: [],
      createdAt: api.clock.getNow(),
    });
    await api.db('teamSessions').insert([
      { tokenHash: 'first', teamMemberId, ...expired },
      { tokenHash: 'second', teamMemberId, ...unexpired },
    ]);

    await runDailyJob(api);

    expect(await api.db('teamSessions').select('expiresAt')).toEqual([unexpired]);
  });

  test('deletes only expired password attempts', async () => {
    await api.db('passwordAttempts').insert([
      { emailHash: 'first', ...expired },
      { emailHash: 'second', ...unexpired },
    ]);

    await runDailyJob(api);

    expect(await api.db('passwordAttempts').select('expiresAt')).toEqual([unexpired]);
  });
});

test.each([
  { isAfterDeletionRequest: true, isUnanswered: false, dayCount: 7, threadCount: 0 },
  { isAfterDeletionRequest: true, isUnanswered: false, dayCount: 6, threadCount: 1 },
  { isAfterDeletionRequest: true, isUnanswered: true, dayCount: 7, threadCount: 1 },
  { isAfterDeletionRequest: false, isUnanswered: false, dayCount: 7, threadCount: 1 },
])('retains threads as in %j', async ({ dayCount, threadCount, ...fields }) => {
  const participant = await createConsentedParticipant(api);
  await participant.post('/withdraw', { deleteData: fields.isAfterDeletionRequest });
  await insertThread(api, { participantId: participant.id, ...fields });

  await runJobAfterDays(dayCount);

  expect(await api.db('threads')).toHaveLength(threadCount);
});

describe('uploaded photos', () => {
  let participant;
  let prompt;
  let photoKey;

  beforeEach(async () => {
    ({ participant, prompt } = await createParticipantWithOpenPrompt(api));
    photoKey = await uploadPhoto(api, participant);
  });

  test('keeps an unreferenced photo for 7 days', async () => {
    await runJobAfterDays(6.9);

    expect(hasFile(photoKey)).toBe(true);
  });

  test('deletes an unreferenced photo after 7 days', async () => {
    await runJobAfterDays(7);

    expect(hasFile(photoKey)).toBe(false);
  });

  test('returns photo_not_found for a response whose photo was purged', async () => {
    await runJobAfterDays(7);

    const result = await postResponse(participant, prompt, { photoKey });

    expect(result).toMatchObject({ status: 422, body: { code: 'photo_not_found' } });
  });

  test('keeps the photo of a response', async () => {
    await postResponse(participant, prompt, { photoKey });
    await utimes(api.photoStorage.getPhotoPath(photoKey), api.clock.getNow(), api.clock.getNow());

    await runJobAfterDays(30);

    expect(hasFile(photoKey)).toBe(true);
  });

  test('keeps the photo of a message', async () => {
    await insertThread(api, { participantId: participant.id, photoKey });

    await runJobAfterDays(30);

    expect(hasFile(photoKey)).toBe(true);
  });
});

describe('a file without a row', () => {
  const photoKey = randomUUID();

  beforeEach(async () => {
    await api.photoStorage.savePhoto(photoKey, await createJpeg());
    await utimes(api.photoStorage.getPhotoPath(photoKey), api.clock.getNow(), api.clock.getNow());
  });

  test('is kept for 7 days', async () => {
    await createConsentedParticipant(api);

    await runJobAfterDays(6.9);

    expect(hasFile(photoKey)).toBe(true);
  });

  test('is deleted after 7 days', async () => {
    await createConsentedParticipant(api);

    await runJobAfterDays(7);

    expect(hasFile(photoKey)).toBe(false);
  });

  test('is kept while the database has no participant', async () => {
    await runJobAfterDays(30);

    expect(hasFile(photoKey)).toBe(true);
  });

  test('is kept if it is older than the first enrolment', async () => {
    api.clock.advanceBy(MS_PER_DAY);
    await createConsentedParticipant(api);

    await runJobAfterDays(30);

    expect(hasFile(photoKey)).toBe(true);
  });
});
