import { MS_PER_DAY, MS_PER_SECOND } from '@nosenote/domain';
import { getLocalTime } from '../../../src/services/localTime';
import { listReminders } from '../../../src/services/notificationPlan';
import { answerPromptOffline, startActiveParticipant } from '../../support/participants';
import {
  listIds,
  listPresentedNotifications,
  listScheduledPromptIds,
} from '../../support/serviceState';
import { queryDatabase } from '../../support/testApi';
import {
  listScheduledNotifications,
  moveToPrompt,
  relaunchServices,
  resumeApp,
  setAirplaneMode,
  setClocks,
} from '../../support/testDevice';

let services, device, participant, prompts;

beforeEach(async () => {
  ({ services, device, participant, prompts } = await startActiveParticipant());
});

describe('prompt notifications', () => {
  test('are scheduled at the planned times', () => {
    expect(prompts.length).toBeGreaterThanOrEqual(8);
    expect(listScheduledNotifications(device)).toMatchObject(
      prompts.map(({ id, scheduledAt }) => ({
        channel: 'prompts',
        data: { type: 'prompt', promptId: id },
        triggerAtMs: services.clock.convertToDeviceMs(Date.parse(scheduledAt)),
      }))
    );
  });

  test('are not duplicated by 20 syncs', async () => {
    for (let syncCount = 0; syncCount < 20; syncCount += 1) {
      await services.sync.syncPlan();
    }

    expect(listScheduledPromptIds(device)).toEqual(listIds(prompts));
  });

  test('are scheduled again offline, although the system still lists them', async () => {
    await setAirplaneMode(services, true);
    const scheduleSpy = jest.spyOn(device.notifications, 'scheduleNotification');

    await resumeApp(services);

    expect(listIds(scheduleSpy.mock.calls.flat())).toEqual(
      expect.arrayContaining(listIds(prompts))
    );
  });

  test('are scheduled even if the system rejects one', async () => {
    device.controls.setState({ scheduledNotifications: [] });
    jest
      .spyOn(device.notifications, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('Rejected'));

    await services.notifications.scheduleNotifications();

    expect(listScheduledPromptIds(device)).toEqual(listIds(prompts.slice(1)));
  });

  test('are rewritten by an offline change of language', async () => {
    await setAirplaneMode(services, true);

    await services.participant.changeLanguage('ar');

    const titles = new Set(listScheduledNotifications(device).map(({ title }) => title));
    expect([...titles]).toEqual([expect.stringMatching(/\p{Script=Arabic}/u)]);
  });
});

describe('a delivered prompt notification', () => {
  test.each([
    ['stays while the prompt is open', 10, 1],
    ['is dismissed once the prompt has expired', 16, 0],
  ])('%s', async (_description, minutesAfter, expectedCount) => {
    await moveToPrompt(device, prompts[0], { minutesAfter });

    await resumeApp(services);

    expect(listPresentedNotifications(device)).toHaveLength(expectedCount);
  });

  test('is dismissed once the prompt is answered', async () => {
    await answerPromptOffline(services, prompts[0]);

    expect(listPresentedNotifications(device)).toEqual([]);
  });
});

describe('reminders', () => {
  test('follow the last prompt when the app stays closed', async () => {
    await services.stopServices();

    device.controls.advanceClock(6 * MS_PER_DAY);

    const types = listPresentedNotifications(device).map(({ data }) => data.type);
    expect(types).toEqual([...prompts.map(() => 'prompt'), 'reminder', 'reminder', 'reminder']);
  });

  test('are due two hours into the next three waking windows', () => {
    const dueTimes = listReminders(services).map(({ dueAtMs }) => getLocalTime(dueAtMs, 'UTC'));

    expect(dueTimes).toEqual([
      { date: '2027-02-03', clockTime: '10:00' },
      { date: '2027-02-04', clockTime: '10:00' },
      { date: '2027-02-05', clockTime: '10:00' },
    ]);
  });
});

test('the days on which the app stayed closed get no prompts', async () => {
  await setClocks(device, '2027-02-06T06:00:00Z');

  await relaunchServices(services);

  const rows = await queryDatabase(
    `SELECT DISTINCT local_date::text FROM prompts
     WHERE participant_id = $1 AND fetched_at IS NOT NULL ORDER BY 1 LIMIT 3`,
    [participant.id]
  );
  expect(rows.map(row => row.local_date)).toEqual(['2027-02-01', '2027-02-02', '2027-02-06']);
});

test("a test notification arrives on the prompts' channel despite a rescheduling", async () => {
  await services.notifications.sendTestNotification();
  await services.notifications.scheduleNotifications();

  device.controls.advanceClock(10 * MS_PER_SECOND);

  expect(listPresentedNotifications(device)).toMatchObject([
    { channel: 'prompts', data: { type: 'test' } },
  ]);
});
