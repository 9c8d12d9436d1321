import { existsSync } from 'node:fs';
import { jest } from '@jest/globals';
import { MS_PER_MINUTE } from '@nosenote/domain';
import { runDailyJob } from '../../src/jobs/dailyJob.js';
import { startJobs } from '../../src/jobs/index.js';
import { DEVICE_ID, requestSignInCode } from '../support/participants.js';
import { uploadPhoto } from '../support/photos.js';
import { createParticipantWithOpenPrompt, getPlan, postResponse } from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';
import { insertThread } from '../support/threads.js';

const NO_DATA = {
  responses: [],
  prompts: [],
  photos: [],
  threads: [],
  deviceReports: [],
  messages: [],
  files: [],
};

const api = setUpTestApi();
let participant;

async function createParticipantWithData(payoutEmail) {
  const { participant, prompt } = await createParticipantWithOpenPrompt(api, { payoutEmail });
  const participantId = participant.id;
  const photoKeys = await Promise.all([1, 2, 3].map(() => uploadPhoto(api, participant)));
  await postResponse(participant, prompt, { photoKey: photoKeys[0] });
  const threadId = await insertThread(api, { participantId, photoKey: photoKeys[1] });
  await api.db('deviceReports').insert({
    participantId,
    platform: 'ios',
    notificationsAllowed: true,
    clockOffsetSeconds: 0,
    reportedAt: api.clock.getNow(),
  });
  return { ...participant, photoKeys, threadId };
}

async function readStudyData({ id, photoKeys, threadId }) {
  const data = {
    messages: await api.db('messages').where({ threadId }),
    files: photoKeys.filter(photoKey => existsSync(api.photoStorage.getPhotoPath(photoKey))),
  };
  for (const tableName of ['responses', 'prompts', 'photos', 'threads', 'deviceReports']) {
    data[tableName] = await api.db(tableName).where({ participantId: id }).orderByRaw('1');
  }
  return data;
}

function readParticipantRow({ id }) {
  return api.db('participants').where({ id }).first();
}

/** Blocks the next file deletion. Resolves to `resumeDeletion` once a job has reached it. */
function pauseNextFileDeletion() {
  const { deletePhoto } = api.photoStorage;
  return new Promise(resolve => {
    jest.spyOn(api.photoStorage, 'deletePhoto').mockImplementationOnce(async photoKey => {
      await new Promise(resolve);
      await deletePhoto(photoKey);
    });
  });
}

beforeEach(async () => {
  participant = await createParticipantWithData('leaving@example.org');
  await participant.post('/withdraw', { deleteData: true });
});

test('deletes every study record of the participant, files included', async () => {
  expect(Object.values(await readStudyData(participant))).not.toContainEqual([]);

  await runDailyJob(api);

  expect(await readStudyData(participant)).toEqual(NO_DATA);
});

test('erases the personal fields of the participant', async () => {
  await runDailyJob(api);

  expect(await readParticipantRow(participant)).toMatchObject({
    phoneE164: null,
    payoutEmail: null,
    deviceId: null,
    wakeStart: null,
    wakeEnd: null,
    timeZone: null,
  });
});

test('keeps the record of participation', async () => {
  const { phoneHash, consentedAt } = await readParticipantRow(participant);

  await runDailyJob(api);

  expect(await readParticipantRow(participant)).toMatchObject({
    phoneHash,
    consentedAt,
    completedCount: 1,
  });
});

test('changes nothing of a participant who withdrew without a deletion request', async () => {
  const other = await createParticipantWithData('staying@example.org');
  await other.post('/withdraw', { deleteData: false });
  const expected = [await readParticipantRow(other), await readStudyData(other)];

  await runDailyJob(api);

  expect([await readParticipantRow(other), await readStudyData(other)]).toEqual(expected);
});

test('does not let the deleted number enrol again', async () => {
  const { phoneE164 } = participant;
  await runDailyJob(api);
  const code = await requestSignInCode(api, { phoneE164 });

  const result = await api.http.post('/auth/verify').send({ phoneE164, code, deviceId: DEVICE_ID });

  expect(result.body.code).toBe('already_participated');
});

test('stores no time zone from a later sync', async () => {
  await runDailyJob(api);

  await participant.put('/participant', { timeZone: 'Asia/Tokyo' });

  expect(await getPlan(participant)).toMatchObject({ timeZone: null, prompts: [] });
});

describe('with an earned award', () => {
  const baseSentAt = new Date('2027-02-01T00:00Z');

  test.each([
    ['is owed', { completedCount: 20 }],
    ['has no email address yet', { completedCount: 20, payoutEmail: null }],
    ['is a bonus after a sent base', { completedCount: 40, baseSentAt }],
  ])('keeps the phone number while the award %s', async (description, fields) => {
    await api.db('participants').update(fields);

    await runDailyJob(api);

    expect((await readParticipantRow(participant)).phoneE164).toBe(participant.phoneE164);
  });

  test('deletes the study records while the award is owed', async () => {
    await api.db('participants').update({ completedCount: 20 });

    await runDailyJob(api);

    expect(await readStudyData(participant)).toEqual(NO_DATA);
  });

  test.each([
    ['sent', { baseSentAt }],
    ['waived', { paymentChoice: 'donate' }],
  ])('erases the contact details in the run after the award is %s', async (state, fields) => {
    await api.db('participants').update({ completedCount: 20 });
    await runDailyJob(api);
    await api.db('participants').update(fields);

    await runDailyJob(api);

    expect(await readParticipantRow(participant)).toMatchObject({
      phoneE164: null,
      payoutEmail: null,
    });
  });
});

describe('under faults', () => {
  test('finishes an interrupted deletion in the next run', async () => {
    const { deletePhoto } = api.photoStorage;
    jest
      .spyOn(api.photoStorage, 'deletePhoto')
      .mockImplementationOnce(deletePhoto)
      .mockRejectedValueOnce(new Error('EIO'));
    await runDailyJob(api);
    expect((await readStudyData(participant)).files).toHaveLength(2);

    await runDailyJob(api);

    expect(await readStudyData(participant)).toEqual(NO_DATA);
  });

  test('continues with the next participant after a failure', async () => {
    api.clock.advanceBy(MS_PER_MINUTE);
    const nextParticipant = await createParticipantWithData('next@example.org');
    await nextParticipant.post('/withdraw', { deleteData: true });
    jest.spyOn(api.photoStorage, 'deletePhoto').mockRejectedValueOnce(new Error('EIO'));

    await runDailyJob(api);

    expect(await readStudyData(nextParticipant)).toEqual(NO_DATA);
  });

  test('skips a run while another one holds the lock', async () => {
    const pausePromise = pauseNextFileDeletion();
    const firstRun = runDailyJob(api);
    const resumeDeletion = await pausePromise;

    await runDailyJob(api);
    const deletionCount = api.photoStorage.deletePhoto.mock.calls.length;
    resumeDeletion();
    await firstRun;

    expect(deletionCount).toBe(1);
  });

  test('finishes the deletion begun at startup before stopJobs() resolves', async () => {
    const pausePromise = pauseNextFileDeletion();
    const { stopJobs } = startJobs(api);
    const resumeDeletion = await pausePromise;

    const stopPromise = stopJobs();
    resumeDeletion();
    await stopPromise;

    expect(await readStudyData(participant)).toEqual(NO_DATA);
  });
});
