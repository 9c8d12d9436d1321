import { createActiveParticipant } from '../support/participants.js';
import { getClockTime, listIds, listPromptsOnDate, listSlots } from '../support/promptLists.js';
import { drawSegmentMidpoints, getPlan, postResponse } from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';

const DEFAULT_TIMES = ['09:45', '13:15', '16:45', '20:15'];
const EARLY_WINDOW = { wakeStart: '04:00', wakeEnd: '12:00' };
const EARLY_TIMES = ['05:00', '07:00', '09:00', '11:00'];

const api = setUpTestApi();
let participant;
let oldPrompts;

async function startStudy(fields) {
  participant = await createActiveParticipant(api, { timeZone: 'UTC', ...fields });
  oldPrompts = (await getPlan(participant)).prompts;
}

async function updateScheduleAt(instant, fields) {
  api.clock.setNow(instant);
  expect((await participant.put('/participant', fields)).status).toBe(200);
}

async function readPrompts(localDate) {
  return listPromptsOnDate((await getPlan(participant)).prompts, localDate);
}

async function readClockTimes(localDate, timeZone = 'UTC') {
  return (await readPrompts(localDate)).map(prompt => getClockTime(prompt.scheduledAt, timeZone));
}

beforeEach(async () => {
  drawSegmentMidpoints();
  await startStudy();
});

describe('a time-zone change', () => {
  test('re-plans future prompts in the new local time', async () => {
    await updateScheduleAt('2027-02-01T05:00Z', { timeZone: 'Europe/Istanbul' });

    expect(await readClockTimes('2027-02-01', 'Europe/Istanbul')).toEqual(DEFAULT_TIMES);
  });

  test('keeps exactly the prompts that have fallen due', async () => {
    await updateScheduleAt('2027-02-01T13:20Z', { timeZone: 'America/New_York' });

    const ids = listIds((await getPlan(participant)).prompts);

    expect(listSlots(oldPrompts.filter(prompt => ids.includes(prompt.id)))).toEqual([1, 2]);
  });

  test('keeps a future prompt that was answered within the tolerance', async () => {
    api.clock.setNow('2027-02-01T09:44Z');
    await postResponse(participant, oldPrompts[0]);

    await updateScheduleAt('2027-02-01T09:44Z', { timeZone: 'America/New_York' });

    expect(listIds(await readPrompts('2027-02-01'))).toContain(oldPrompts[0].id);
  });

  test('drops a new prompt that is in the past', async () => {
    await updateScheduleAt('2027-02-01T09:00Z', { timeZone: 'Europe/Istanbul' });

    expect(listSlots(await readPrompts('2027-02-01'))).toEqual([2, 3, 4]);
  });

  test('drops a new prompt that is 30 minutes after a kept one', async () => {
    await updateScheduleAt('2027-02-01T09:50Z', { timeZone: 'Europe/Istanbul' });

    expect(listSlots(await readPrompts('2027-02-01'))).toEqual([1, 3, 4]);
  });

  test('adds no prompt to a date that repeats across the date line', async () => {
    await startStudy({ timeZone: 'Pacific/Kiritimati' });

    await updateScheduleAt('2027-02-02T12:00Z', { timeZone: 'Pacific/Honolulu' });

    const expectedIds = listIds(listPromptsOnDate(oldPrompts, '2027-02-02'));
    expect(listIds(await readPrompts('2027-02-02'))).toEqual(expectedIds);
  });

  test('does not re-plan for an alias of the same zone', async () => {
    await updateScheduleAt('2027-02-01T05:00Z', { timeZone: 'Etc/UTC' });

    expect((await getPlan(participant)).prompts).toEqual(oldPrompts);
  });
});

describe('new waking hours', () => {
  test('leave the prompts of the current day unchanged', async () => {
    await updateScheduleAt('2027-02-01T06:00Z', EARLY_WINDOW);

    expect(await readPrompts('2027-02-01')).toEqual(listPromptsOnDate(oldPrompts, '2027-02-01'));
  });

  test('apply from the next local date', async () => {
    await updateScheduleAt('2027-02-01T06:00Z', EARLY_WINDOW);

    expect(await readClockTimes('2027-02-02')).toEqual(EARLY_TIMES);
  });

  test('do not apply to a current day that had no plan yet', async () => {
    await updateScheduleAt('2027-02-10T03:00Z', EARLY_WINDOW);

    expect(await readClockTimes('2027-02-10')).toEqual(DEFAULT_TIMES);
  });

  test('do not apply to the current day after a later time-zone change', async () => {
    await updateScheduleAt('2027-02-01T05:10Z', { wakeStart: '12:00', wakeEnd: '20:00' });
    await updateScheduleAt('2027-02-01T05:20Z', EARLY_WINDOW);

    await updateScheduleAt('2027-02-01T05:30Z', { timeZone: 'Europe/Berlin' });

    expect(await readClockTimes('2027-02-01', 'Europe/Berlin')).toEqual(DEFAULT_TIMES);
  });

  test.each([
    ['2027-02-01', DEFAULT_TIMES],
    ['2027-02-02', EARLY_TIMES],
  ])('plan %s at %j when sent with a new time zone', async (localDate, expected) => {
    await updateScheduleAt('2027-02-01T05:00Z', { ...EARLY_WINDOW, timeZone: 'Europe/Berlin' });

    expect(await readClockTimes(localDate, 'Europe/Berlin')).toEqual(expected);
  });

  describe('during an overnight window whose last prompt is at 06:30', () => {
    beforeEach(async () => {
      api.clock.setNow('2027-02-01T12:00Z');
      await startStudy({ wakeStart: '20:00', wakeEnd: '08:00' });
      await updateScheduleAt('2027-02-02T01:00Z', EARLY_WINDOW);
    });

    test('let the running window finish unchanged', async () => {
      expect(listIds(await readPrompts('2027-02-01'))).toEqual(listIds(oldPrompts.slice(0, 4)));
    });

    test('drop the new prompts before 07:15', async () => {
      expect(await readClockTimes('2027-02-02')).toEqual(['09:00', '11:00']);
    });
  });
});

describe('a response to a re-planned prompt', () => {
  async function replanThenReachNoon(timeZone) {
    await updateScheduleAt('2027-02-01T05:00Z', { timeZone });
    const newPrompts = await readPrompts('2027-02-01');
    api.clock.setNow('2027-02-01T12:00Z');
    return newPrompts;
  }

  test('takes over the slot from the replacement', async () => {
    const [, ...laterPrompts] = await replanThenReachNoon('Atlantic/Azores');

    await postResponse(participant, oldPrompts[0]);

    expect(listIds(await readPrompts('2027-02-01'))).toEqual(
      listIds([oldPrompts[0], ...laterPrompts])
    );
  });

  test('cancels a new prompt of another slot that is 30 minutes away', async () => {
    await replanThenReachNoon('Europe/Istanbul');

    await postResponse(participant, oldPrompts[0]);

    expect(listSlots(await readPrompts('2027-02-01'))).toEqual([1, 3, 4]);
  });

  test('is rejected if the replacement was answered', async () => {
    const [replacement] = await replanThenReachNoon('Atlantic/Azores');
    await postResponse(participant, replacement);

    const result = await postResponse(participant, oldPrompts[0]);

    expect(result).toMatchObject({ status: 409, body: { code: 'prompt_already_answered' } });
  });

  test('excludes a concurrent response to the replacement', async () => {
    const [replacement] = await replanThenReachNoon('Atlantic/Azores');

    const results = await Promise.all(
      [oldPrompts[0], replacement].map(prompt => postResponse(participant, prompt))
    );

    expect(results.map(result => result.status).sort()).toEqual([201, 409]);
  });
});
