import { jest } from '@jest/globals';
import { isWithinWakingWindow, MS_PER_DAY, MS_PER_MINUTE } from '@nosenote/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { createActiveParticipant, signInParticipant } from '../support/participants.js';
import { getClockTime, listIds, listPromptsOnDate, listSlots } from '../support/promptLists.js';
import {
  createParticipantWithOpenPrompt,
  getPlan,
  postResponse,
  drawSegmentMidpoints,
} from '../support/study.js';
import { setUpTestApi, START_TIME } from '../support/testApi.js';

const api = setUpTestApi();

test('plans four prompts inside the waking window of the day', async () => {
  const wakingWindow = { wakeStart: '08:00', wakeEnd: '22:00' };
  const participant = await createActiveParticipant(api, wakingWindow);

  const { prompts } = await getPlan(participant);

  const promptsInWindow = listPromptsOnDate(prompts, '2027-02-01').filter(prompt =>
    isWithinWakingWindow(getClockTime(prompt.scheduledAt, 'Europe/Berlin'), wakingWindow)
  );
  expect(listSlots(promptsInWindow)).toEqual([1, 2, 3, 4]);
});

test('describes what the plan was made for', async () => {
  const participant = await createActiveParticipant(api, { timeZone: 'America/Los_Angeles' });

  expect(await getPlan(participant)).toMatchObject({
    serverTime: START_TIME,
    timeZone: 'America/Los_Angeles',
    currentLocalDate: '2027-01-31',
  });
});

test('returns an empty plan during setup', async () => {
  const participant = await signInParticipant(api);

  expect(await getPlan(participant)).toMatchObject({ prompts: [], isFinalPlan: false });
});

test('returns the same prompts to concurrent first calls', async () => {
  const participant = await createActiveParticipant(api);

  const [first, second] = await Promise.all([getPlan(participant), getPlan(participant)]);

  expect(second.prompts).toEqual(first.prompts);
});

test('lists answered prompts of earlier days in answeredPromptIds', async () => {
  const { participant, prompt } = await createParticipantWithOpenPrompt(api);
  await postResponse(participant, prompt);
  api.clock.advanceBy(3 * MS_PER_DAY);

  expect((await getPlan(participant)).answeredPromptIds).toEqual([prompt.id]);
});

describe('after enrolment at 15:00, with prompts at 09:45, 13:15, 16:45 and 20:15', () => {
  let participant;
  let firstPlan;

  beforeEach(async () => {
    drawSegmentMidpoints();
    api.clock.setNow('2027-02-01T15:00Z');
    participant = await createActiveParticipant(api, { timeZone: 'UTC' });
    firstPlan = await getPlan(participant);
  });

  test('keeps only the future prompts of the first day', () => {
    expect(listSlots(listPromptsOnDate(firstPlan.prompts, '2027-02-01'))).toEqual([3, 4]);
  });

  test('ends the plan with the last prompt within 48 hours', () => {
    expect(firstPlan.prompts.at(-1).scheduledAt).toBe('2027-02-03T13:15:00.000Z');
  });

  test('does not redraw planned times in a later call', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0.99);

    expect((await getPlan(participant)).prompts).toEqual(firstPlan.prompts);
  });

  test('omits a prompt that fell due without being fetched', async () => {
    api.clock.setNow('2027-02-03T16:50Z');

    const { prompts } = await getPlan(participant);

    expect(listSlots(listPromptsOnDate(prompts, '2027-02-03'))).toEqual([1, 2, 4]);
  });

  test('does not backfill the days on which the app was closed', async () => {
    api.clock.setNow('2027-02-07T15:00Z');

    await getPlan(participant);

    const closedPeriod = ['2027-02-04T00:00Z', '2027-02-07T15:00Z'];
    expect(await api.db('prompts').whereBetween('scheduledAt', closedPeriod)).toEqual([]);
  });

  test('resumes on the day when the app is opened again', async () => {
    api.clock.setNow('2027-02-07T15:00Z');

    const { prompts } = await getPlan(participant);

    expect(prompts[0].scheduledAt).toBe('2027-02-07T16:45:00.000Z');
  });
});

describe('around midnight', () => {
  async function createParticipantWithLatePrompt(wakeEnd, randomValue) {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    const schedule = { wakeStart: '10:00', wakeEnd, timeZone: 'UTC' };
    const participant = await createActiveParticipant(api, schedule);
    const prompt = (await getPlan(participant)).prompts[3];
    expect(prompt.scheduledAt).toMatch('2027-02-01T23:55');
    api.clock.setNow('2027-02-02T00:05Z');
    return { participant, prompt };
  }

  test('keeps the start date of a running overnight window as currentLocalDate', async () => {
    const { participant } = await createParticipantWithLatePrompt('02:00', 0.48);

    expect((await getPlan(participant)).currentLocalDate).toBe('2027-02-01');
  });

  test('accepts a response to a 23:55 prompt that was opened at 00:05', async () => {
    const { participant, prompt } = await createParticipantWithLatePrompt('02:00', 0.48);

    const result = await postResponse(participant, prompt, { startedAt: api.clock.getNow() });

    expect(result.status).toBe(201);
  });

  test('keeps an open prompt in the plan after its window has ended', async () => {
    const { participant, prompt } = await createParticipantWithLatePrompt('00:00', 0.98);

    expect(listIds((await getPlan(participant)).prompts)).toContain(prompt.id);
  });
});

describe('prompt state', () => {
  let participant;
  let prompt;

  beforeEach(async () => {
    ({ participant, prompt } = await createParticipantWithOpenPrompt(api));
  });

  async function reportOpening(minutes) {
    const openedAt = addMinutes(prompt.scheduledAt, minutes).toISOString();
    api.clock.setNow(openedAt);
    const result = await participant.post(`/prompts/${prompt.id}/open`, { openedAt });
    expect(result.status).toBe(204);
    return openedAt;
  }

  async function readPromptAfter(minutes) {
    api.clock.setNow(Date.parse(prompt.scheduledAt) + minutes * MS_PER_MINUTE);
    return (await getPlan(participant)).prompts[0];
  }

  test.each([
    ['scheduled', -1],
    ['open', 0],
    ['open', 14.9],
    ['expired', 15],
  ])('is %s %d minutes after scheduledAt', async (expected, minutes) => {
    expect((await readPromptAfter(minutes)).state).toBe(expected);
  });

  test.each([
    ['open', 23.9],
    ['expired', 24],
  ])('is %s after %d minutes if it was opened after 14', async (expected, minutes) => {
    await reportOpening(14);

    expect((await readPromptAfter(minutes)).state).toBe(expected);
  });

  test('is answered after a response', async () => {
    await postResponse(participant, prompt);

    expect((await readPromptAfter(60)).state).toBe('answered');
  });

  test('keeps the first openedAt', async () => {
    const firstOpenedAt = await reportOpening(1);

    await reportOpening(5);

    expect((await readPromptAfter(6)).openedAt).toBe(firstOpenedAt);
  });

  test('ignores an early openedAt that arrives after the prompt is due', async () => {
    const openedAt = addMinutes(prompt.scheduledAt, -40);

    await participant.post(`/prompts/${prompt.id}/open`, { openedAt });

    expect(await readPromptAfter(1)).toMatchObject({ state: 'open', openedAt: null });
  });

  test.each([-3, 16])('ignores an opening %i minutes after scheduledAt', async minutes => {
    await reportOpening(minutes);

    expect((await readPromptAfter(minutes)).openedAt).toBeNull();
  });
});
