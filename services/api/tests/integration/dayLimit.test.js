import { MS_PER_DAY } from '@nosenote/domain';
import { selectDuePrompts } from '../../src/db/duePrompts.js';
import { runDailyJob } from '../../src/jobs/dailyJob.js';
import { createActiveParticipant } from '../support/participants.js';
import { listPromptsInState } from '../support/promptLists.js';
import { drawSegmentMidpoints, getPlan, postResponse } from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';

// Day 1 is 1 February. The last prompt of a day is at 20:15 UTC and expires at 20:30.
const api = setUpTestApi();
let participant;

beforeEach(async () => {
  drawSegmentMidpoints();
  participant = await createActiveParticipant(api, { timeZone: 'UTC' });
});

/** Fetches the plan every 48 hours and at `instant`, and returns the last plan. */
async function syncUntil(instant) {
  while (api.clock.getNow() < new Date(instant)) {
    await getPlan(participant);
    api.clock.advanceBy(2 * MS_PER_DAY);
  }
  api.clock.setNow(instant);
  return getPlan(participant);
}

async function readStatus() {
  return (await participant.get('/participant')).body.status;
}

test('plans no prompt after the 20th active day', async () => {
  const { prompts } = await syncUntil('2027-02-20T12:00Z');

  expect(prompts.at(-1)).toMatchObject({ localDate: '2027-02-20', slot: 4 });
});

test('does not count the days without a fetched prompt', async () => {
  await getPlan(participant);
  api.clock.setNow('2027-02-06T05:00Z');

  const { prompts } = await syncUntil('2027-02-23T12:00Z');

  expect(prompts.at(-1).localDate).toBe('2027-02-23');
});

test('plans the 20th day again if it passed without being fetched', async () => {
  await syncUntil('2027-02-18T05:00Z');
  api.clock.setNow('2027-02-25T05:00Z');

  const { prompts } = await getPlan(participant);

  expect(prompts.map(prompt => prompt.localDate)).toEqual(Array(4).fill('2027-02-25'));
});

test('keeps the limit after a time-zone change', async () => {
  await syncUntil('2027-02-20T05:00Z');

  await participant.put('/participant', { timeZone: 'Pacific/Honolulu' });

  expect((await getPlan(participant)).prompts.at(-1).localDate).toBe('2027-02-20');
});

test('cancels the substitute day when a response restores the original 20th day', async () => {
  await participant.put('/participant', { wakeStart: '13:00', wakeEnd: '21:00' });
  const [stalePrompt] = (await syncUntil('2027-02-20T13:00Z')).prompts;
  await participant.put('/participant', { timeZone: 'Pacific/Auckland' });
  expect((await syncUntil(stalePrompt.scheduledAt)).prompts[0].localDate).toBe('2027-02-21');

  await postResponse(participant, stalePrompt);

  expect(listPromptsInState((await getPlan(participant)).prompts, 'scheduled')).toEqual([]);
});

test.each([
  [false, '2027-02-18T20:14Z'],
  [true, '2027-02-18T20:15Z'],
  [true, '2027-02-22T12:00Z'],
])('isFinalPlan is %s at %s', async (expected, instant) => {
  expect((await syncUntil(instant)).isFinalPlan).toBe(expected);
});

describe('with the last prompt fetched', () => {
  let lastPrompt;

  beforeEach(async () => {
    lastPrompt = (await syncUntil('2027-02-20T20:15Z')).prompts.at(-1);
  });

  test.each([
    ['active', '2027-02-20T20:29Z'],
    ['completed', '2027-02-20T20:30Z'],
  ])('GET /participant has the status %s at %s', async (expected, instant) => {
    api.clock.setNow(instant);

    expect(await readStatus()).toBe(expected);
  });

  test('completes the study once that prompt is answered', async () => {
    await postResponse(participant, lastPrompt);

    expect(await readStatus()).toBe('completed');
  });

  test.each([
    ['active', '2027-02-20T20:29Z'],
    ['completed', '2027-02-21T03:00Z'],
  ])('the daily job leaves the status %s at %s', async (expected, instant) => {
    api.clock.setNow(instant);

    await runDailyJob(api);

    expect(await api.db('participants').pluck('status')).toEqual([expected]);
  });

  test('dates a completion that is noticed late to the expiry of that prompt', async () => {
    await syncUntil('2027-02-22T12:00Z');

    expect(await api.db('participants')).toMatchObject([
      { completedAt: new Date('2027-02-20T20:30Z') },
    ]);
  });

  test.each([
    ['withdrawn', '2027-02-20T20:29:00Z'],
    ['completed', '2027-02-20T20:30:00Z'],
  ])('a late withdrawal gives the status %s with withdrawnAt %s', async (status, withdrawnAt) => {
    api.clock.setNow('2027-02-22T03:00Z');
    await runDailyJob(api);

    const result = await participant.post('/withdraw', { deleteData: false, withdrawnAt });

    expect(result.body.status).toBe(status);
  });

  test('records a response that arrives after completion on day 20', async () => {
    await syncUntil('2027-03-01T12:00Z');

    await postResponse(participant, lastPrompt);

    const duePrompts = await selectDuePrompts(api.db, api.clock.getNow());
    expect(listPromptsInState(duePrompts, 'answered')).toMatchObject([{ studyDay: 20, slot: 4 }]);
  });
});
