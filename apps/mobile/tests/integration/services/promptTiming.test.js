import { MS_PER_MINUTE } from '@nosenote/domain';
import { getOpenPrompt, listTodayPrompts } from '../../../src/services/studyState';
import { completeDraft, startActiveParticipant } from '../../support/participants';
import { listIds, listScheduledPromptIds, listServerResponseIds } from '../../support/serviceState';
import { listServerResponses, queryDatabase, setServerTime } from '../../support/testApi';
import {
  listScheduledNotifications,
  moveToPrompt,
  relaunchServices,
  resumeApp,
  setClocks,
} from '../../support/testDevice';

describe.each([40, -40])('with a device clock that is off by %i minutes', offsetMinutes => {
  let services, device, participant, prompts;

  function getMinutesAfterPrompt(instant) {
    return (new Date(instant) - new Date(prompts[0].scheduledAt)) / MS_PER_MINUTE;
  }

  beforeEach(async () => {
    ({ services, device, participant, prompts } = await startActiveParticipant());
    device.controls.advanceClock(offsetMinutes * MS_PER_MINUTE);
    await services.sync.syncPlan();
  });

  test('the trigger is shifted by the offset', () => {
    const [{ triggerAtMs }] = listScheduledNotifications(device);

    expect(getMinutesAfterPrompt(triggerAtMs)).toBeCloseTo(offsetMinutes, 0);
  });

  test('correcting the clock offline removes the offset', async () => {
    device.controls.setState({ isAirplaneMode: true });
    await resumeApp(services);
    device.controls.setNow(services.clock.getNowMs());

    await resumeApp(services);

    const [{ triggerAtMs }] = listScheduledNotifications(device);
    expect(getMinutesAfterPrompt(triggerAtMs)).toBeCloseTo(0, 0);
  });

  test('30 minutes of sleep offline keep the offset', async () => {
    device.controls.setState({ isAirplaneMode: true });
    await resumeApp(services);
    device.controls.advanceClock(30 * MS_PER_MINUTE);

    await resumeApp(services);

    const [{ triggerAtMs }] = listScheduledNotifications(device);
    expect(getMinutesAfterPrompt(triggerAtMs)).toBeCloseTo(offsetMinutes, 0);
  });

  test("the response is accepted with a startedAt on the server's clock", async () => {
    await setServerTime(prompts[0].scheduledAt);
    device.controls.setNow(listScheduledNotifications(device)[0].triggerAtMs);
    services.questionnaire.openPrompt(prompts[0].id);
    await completeDraft(services);

    await services.questionnaire.submitDraft();
    await services.sync.waitUntilIdle();

    const [response] = await listServerResponses(participant.id);
    expect(getMinutesAfterPrompt(response.started_at)).toBeCloseTo(0, 0);
  });
});

describe.each(['02:00', '00:00'])('a 23:55 prompt of the window 10:00–%s, at 00:05', wakeEnd => {
  let services, device, participant, prompts;

  beforeEach(async () => {
    ({ services, device, participant, prompts } = await startActiveParticipant({
      wakeStart: '10:00',
      wakeEnd,
    }));
    await queryDatabase("UPDATE prompts SET scheduled_at = '2027-02-01T23:55Z' WHERE id = $1", [
      prompts[3].id,
    ]);
    await setClocks(device, '2027-02-02T00:05:00Z');
    await resumeApp(services);
  });

  test('is open until 00:10', () => {
    expect(getOpenPrompt(services).deadlineMs).toBe(Date.parse('2027-02-02T00:10:00Z'));
  });

  test("belongs to the window's start date", () => {
    expect(listTodayPrompts(services).at(-1)).toMatchObject({
      id: prompts[3].id,
      localDate: '2027-02-01',
    });
  });

  test('has its response accepted', async () => {
    services.questionnaire.openPrompt(prompts[3].id);
    await completeDraft(services);

    const responseId = await services.questionnaire.submitDraft();
    await services.sync.waitUntilIdle();

    expect(await listServerResponseIds(participant)).toEqual([responseId]);
  });
});

describe("two minutes into the next day's prompt", () => {
  let services, device, prompts;

  beforeEach(async () => {
    ({ services, device, prompts } = await startActiveParticipant());
    device.controls.setState({ isAppActive: false });
    await moveToPrompt(device, prompts[4], { minutesAfter: 2 });
  });

  test('an offline launch finds the prompt in the stored plan', async () => {
    device.controls.setState({ isAirplaneMode: true });

    const relaunchedServices = await relaunchServices(services);

    expect(getOpenPrompt(relaunchedServices)).toEqual({
      id: prompts[4].id,
      deadlineMs: Date.parse(prompts[4].expiresAt),
      isStarted: false,
    });
  });

  test("the previous day's prompts are not listed as today's", () => {
    expect(listIds(listTodayPrompts(services))).toEqual([prompts[4].id]);
  });

  test('a foreground extends the plan', async () => {
    await resumeApp(services);

    expect(listIds(prompts)).not.toContain(listScheduledPromptIds(device).at(-1));
    expect(listScheduledPromptIds(device).length).toBeGreaterThanOrEqual(7);
  });
});
