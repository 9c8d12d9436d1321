import { MS_PER_MINUTE, MS_PER_SECOND } from '@nosenote/domain';
import {
  answerPromptOffline,
  completeDraft,
  startActiveParticipant,
} from '../../support/participants';
import {
  listIds,
  listPresentedNotifications,
  listScheduledPromptIds,
  listServerResponseIds,
  listSyncStates,
} from '../../support/serviceState';
import { sendTeamReply } from '../../support/testApi';
import {
  createTestServices,
  killServices,
  moveToPrompt,
  relaunchServices,
  setClocks,
} from '../../support/testDevice';

const NATIVE_ERROR = new Error('The native module rejected the call');

let services, device, participant, prompts;

const listPresentedIds = () => listIds(listPresentedNotifications(device));

beforeEach(async () => {
  ({ services, device, participant, prompts } = await startActiveParticipant({
    isAppActive: false,
  }));
});

describe('a sync that finds the alarm of an open prompt still pending', () => {
  beforeEach(async () => {
    const { scheduledNotifications } = device.controls.getState();
    await moveToPrompt(device, prompts[0], { minutesAfter: 5 });
    device.controls.setState({ scheduledNotifications, presentedNotifications: [] });
    await services.sync.syncPlan();
  });

  test('presents the notification', () => {
    expect(listPresentedIds()).toEqual([prompts[0].id]);
  });

  test('cancels the alarm', () => {
    expect(listScheduledPromptIds(device)).not.toContain(prompts[0].id);
  });
});

test.each([-1, 60])(
  'a prompt that is first received %i s after its time is presented',
  async secondsAfter => {
    await setClocks(device, '2027-02-04T06:00:00Z');
    const [prompt] = (await services.api.getPlan()).prompts;
    await setClocks(device, Date.parse(prompt.scheduledAt) + secondsAfter * MS_PER_SECOND);

    await services.sync.syncPlan();

    expect(listPresentedIds()).toContain(prompt.id);
  }
);

test('a notification that the participant dismissed is not presented again', async () => {
  await moveToPrompt(device, prompts[0]);
  device.controls.setState({ presentedNotifications: [] });

  const relaunchedServices = await relaunchServices(services);

  expect(listPresentedNotifications(relaunchedServices.device)).toEqual([]);
});

test('a prompt whose response was rejected as not due has its notification scheduled again', async () => {
  device.controls.setNow(Date.parse(prompts[0].scheduledAt) + MS_PER_MINUTE);
  services.questionnaire.openPrompt(prompts[0].id, { isNotificationTap: true });
  await completeDraft(services);

  await services.questionnaire.submitDraft();
  await services.sync.waitUntilIdle();

  expect(listSyncStates(services)).toEqual(['failed']);
  expect(listScheduledPromptIds(device)).toContain(prompts[0].id);
});

describe.each([
  'configureChannels',
  'getPermission',
  'listScheduledIds',
  'listPresentedIds',
  'dismissNotification',
])('a background task in which %s rejects', methodName => {
  let responseId;

  beforeEach(async () => {
    responseId = await answerPromptOffline(services, prompts[0]);
    device = await killServices(services);
    device.controls.setState({ isAirplaneMode: false });
    await setClocks(device, '2027-02-04T06:00:00Z');
    jest.spyOn(device.notifications, methodName).mockRejectedValue(NATIVE_ERROR);
    await createTestServices(device).runBackgroundSync();
  });

  test('uploads the queue', async () => {
    expect(await listServerResponseIds(participant)).toEqual([responseId]);
  });

  test('schedules the next 48 hours', () => {
    expect(listScheduledPromptIds(device)).toHaveLength(8);
  });
});

test('a reply whose notification the system rejected is announced by the next fetch', async () => {
  const thread = { id: device.createUuid(), subject: 'Gift card', body: 'When is it sent?' };
  await services.api.createThread(thread);
  await sendTeamReply(thread.id, 'Tomorrow.');
  jest.spyOn(device.notifications, 'scheduleNotification').mockRejectedValueOnce(NATIVE_ERROR);
  await services.contact.fetchThreads();

  await services.contact.fetchThreads();

  expect(listPresentedNotifications(device)).toMatchObject([{ data: { threadId: thread.id } }]);
});
