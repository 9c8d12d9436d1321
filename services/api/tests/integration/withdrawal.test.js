import { MS_PER_DAY } from '@nosenote/domain';
import { selectDuePrompts } from '../../src/db/duePrompts.js';
import { createActiveParticipant } from '../support/participants.js';
import { createJpeg, postPhoto } from '../support/photos.js';
import { drawSegmentMidpoints, getPlan, postResponse } from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';

// The prompt of 09:45 has expired and that of 13:15 is open.
const WITHDRAWAL_TIME = '2027-02-01T13:20:00.000Z';

const api = setUpTestApi();
let participant;
let prompts;

beforeEach(async () => {
  drawSegmentMidpoints();
  participant = await createActiveParticipant(api, { timeZone: 'UTC' });
  ({ prompts } = await getPlan(participant));
  api.clock.setNow(WITHDRAWAL_TIME);
});

async function postWithdrawal({ deleteData = false, withdrawnAt } = {}) {
  const result = await participant.post('/withdraw', { deleteData, withdrawnAt });
  expect(result.status).toBe(200);
  return result.body;
}

test('returns the withdrawn participant', async () => {
  expect(await postWithdrawal()).toMatchObject({ status: 'withdrawn', deletionRequestedAt: null });
});

test('cancels every prompt that has not expired', async () => {
  await postWithdrawal();

  expect(await getPlan(participant)).toMatchObject({
    prompts: [{ slot: 1, state: 'expired' }],
    isFinalPlan: true,
  });
});

test('plans nothing after a later change of the schedule', async () => {
  await postWithdrawal();
  api.clock.advanceBy(2 * MS_PER_DAY);

  await participant.put('/participant', { wakeStart: '07:00', timeZone: 'Asia/Tokyo' });

  expect((await getPlan(participant)).prompts).toEqual([]);
});

test('keeps an earned award', async () => {
  await api.db('participants').update({ completedCount: 20, payoutEmail: 'paid@example.org' });

  expect((await postWithdrawal()).payout).toMatchObject({ baseEarned: true, state: 'owed' });
});

test('accepts a response that was started before the withdrawal cancelled its prompt', async () => {
  await postWithdrawal();

  const result = await postResponse(participant, prompts[1]);

  expect(result.status).toBe(201);
});

test('rejects a response that was started after the first of two withdrawals', async () => {
  await postWithdrawal();
  api.clock.advanceBy(MS_PER_DAY);
  await postWithdrawal();

  const result = await postResponse(participant, prompts[2]);

  expect(result).toMatchObject({ status: 409, body: { code: 'study_ended' } });
});

test('still accepts a photo for a contact message', async () => {
  await postWithdrawal();

  expect((await postPhoto(api, participant, await createJpeg())).status).toBe(201);
});

describe('a withdrawal that arrives after all four prompts of the day', () => {
  beforeEach(() => {
    api.clock.setNow('2027-02-01T23:00Z');
  });

  async function listDuePromptStates() {
    const duePrompts = await selectDuePrompts(api.db, api.clock.getNow()).orderBy('scheduledAt');
    return duePrompts.map(prompt => prompt.state);
  }

  test('leaves only the prompt before withdrawnAt as missed', async () => {
    await postWithdrawal({ withdrawnAt: WITHDRAWAL_TIME });

    expect(await listDuePromptStates()).toEqual(['expired']);
  });

  test('accepts a queued response whose startedAt is after withdrawnAt', async () => {
    await postWithdrawal({ withdrawnAt: WITHDRAWAL_TIME });

    await postResponse(participant, prompts[2]);

    expect(await listDuePromptStates()).toEqual(['expired', 'answered']);
  });

  test('cancels no missed prompt before the last response', async () => {
    await postResponse(participant, prompts[1]);

    await postWithdrawal({ withdrawnAt: '1970-01-01T00:00:00Z' });

    expect(await listDuePromptStates()).toEqual(['expired', 'answered']);
  });

  test('cancels no missed prompt before the last fetch of new prompts', async () => {
    await getPlan(participant);

    await postWithdrawal({ withdrawnAt: '1970-01-01T00:00:00Z' });

    expect(await listDuePromptStates()).toEqual(Array(4).fill('expired'));
  });

  test('cancels the future prompts although withdrawnAt is after them', async () => {
    await postWithdrawal({ withdrawnAt: '2030-01-01T00:00:00Z' });
    api.clock.advanceBy(MS_PER_DAY);

    expect(await listDuePromptStates()).toEqual(Array(4).fill('expired'));
  });
});

describe('a deletion request', () => {
  test.each(['withdrawn', 'completed'])('is recorded for a %s participant', async status => {
    await api.db('participants').update({ status });

    const body = await postWithdrawal({ deleteData: true });

    expect(body).toMatchObject({ status, deletionRequestedAt: WITHDRAWAL_TIME });
  });

  test.each([false, true])('is unchanged by a later call with deleteData %s', async deleteData => {
    await postWithdrawal({ deleteData: true });
    api.clock.advanceBy(MS_PER_DAY);

    expect((await postWithdrawal({ deleteData })).deletionRequestedAt).toBe(WITHDRAWAL_TIME);
  });

  test.each([
    ['POST /responses', () => postResponse(participant, prompts[0])],
    ['POST /photos', async () => postPhoto(api, participant, await createJpeg())],
    ['GET /summary', () => participant.get('/summary')],
  ])('makes %s return 410', async (route, sendRequest) => {
    await postWithdrawal({ deleteData: true });

    expect(await sendRequest()).toMatchObject({ status: 410, body: { code: 'data_deleted' } });
  });
});
