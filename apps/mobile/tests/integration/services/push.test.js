import { MS_PER_MINUTE } from '@nosenote/domain';
import { startActiveParticipant } from '../../support/participants';
import { listPresentedNotifications, listScheduledPromptIds } from '../../support/serviceState';
import { sendTeamReply } from '../../support/testApi';
import {
  createTestServices,
  killServices,
  relaunchServices,
  resumeApp,
  setAirplaneMode,
  setClocks,
} from '../../support/testDevice';

let services, device;

beforeEach(async () => {
  ({ services, device } = await startActiveParticipant());
});

describe('the push channel', () => {
  test.each([
    ['in the background', () => device.controls.setState({ isAppActive: false })],
    ['offline', () => device.controls.setState({ isAirplaneMode: true })],
    ['at sign-out', () => services.session.signOut()],
  ])('is closed %s', async (_description, changeState) => {
    expect(device.controls.getIsPushRegistered()).toBe(true);

    await changeState();

    expect(device.controls.getIsPushRegistered()).toBe(false);
  });

  test('is opened again on reconnect', async () => {
    await setAirplaneMode(services, true);

    await setAirplaneMode(services, false);

    expect(device.controls.getIsPushRegistered()).toBe(true);
  });

  test.each([
    ['plan_refresh', () => device.controls.emitPushMessage({ type: 'plan_refresh' })],
    ['a reconnect', () => device.controls.emitPushReconnect()],
  ])('syncs the plan after %s', async (_description, emitEvent) => {
    await services.api.withdrawFromStudy({ deleteData: false });

    await emitEvent();

    expect(listScheduledPromptIds(device)).toEqual([]);
  });
});

describe('a team reply', () => {
  let threadId;

  beforeEach(async () => {
    const thread = { id: device.createUuid(), subject: 'Gift card', body: 'When is it sent?' };
    threadId = (await services.api.createThread(thread)).id;
    await sendTeamReply(threadId, 'Tomorrow.');
  });

  test('is announced by the background task of a closed app', async () => {
    const killedDevice = await killServices(services);

    await createTestServices(killedDevice).runBackgroundSync();

    expect(listPresentedNotifications(killedDevice)).toMatchObject([
      { channel: 'messages', data: { type: 'contact_reply', threadId } },
    ]);
  });

  describe('that a push message has announced', () => {
    beforeEach(async () => {
      await device.controls.emitPushMessage({ type: 'contact_reply', threadId });
      expect(listPresentedNotifications(device)).toHaveLength(1);
    });

    test('is not announced again after a relaunch', async () => {
      device.controls.setState({ presentedNotifications: [] });

      const relaunchedServices = await relaunchServices(services);

      expect(listPresentedNotifications(relaunchedServices.device)).toEqual([]);
    });

    test('does not suppress the next reply in the thread', async () => {
      device.controls.setState({ presentedNotifications: [] });
      await setClocks(device, device.clock.getNowMs() + MS_PER_MINUTE);
      await sendTeamReply(threadId, 'It has been sent.');

      await resumeApp(services);

      expect(listPresentedNotifications(device)).toHaveLength(1);
    });

    test('has its notification dismissed once the thread is read', async () => {
      await services.api.markThreadRead(threadId);

      await services.contact.fetchThreads();

      expect(listPresentedNotifications(device)).toEqual([]);
    });
  });
});
