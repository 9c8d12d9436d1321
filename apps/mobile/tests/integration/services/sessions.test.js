import { MS_PER_DAY } from '@nosenote/domain';
import { queryKeys } from '../../../src/services/queryKeys';
import { listPrompts } from '../../../src/services/studyState';
import { listQueueItems } from '../../../src/store/responseQueue';
import {
  answerPromptOffline,
  createPhoneNumber,
  fillDraft,
  signIn,
  startActiveParticipant,
} from '../../support/participants';
import {
  getDraft,
  listIds,
  listScheduledPromptIds,
  listSyncStates,
} from '../../support/serviceState';
import { listServerResponses } from '../../support/testApi';
import {
  createTestDevice,
  moveToPrompt,
  relaunchServices,
  resumeApp,
  setAirplaneMode,
  setClocks,
  startTestServices,
} from '../../support/testDevice';
import { failWithTimeout, replyAsProxy } from '../../support/testTransport';

let services, device, participant, prompts;

beforeEach(async () => {
  ({ services, device, participant, prompts } = await startActiveParticipant());
});

const getSession = ({ stores }) => stores.session.getState();

describe('a refresh', () => {
  test.each([
    ['timeout', failWithTimeout],
    ['server_error', replyAsProxy(503)],
  ])('that fails with %s loses no state', async (code, fault) => {
    await answerPromptOffline(services, prompts[0]);
    device.transport.injectFault('POST /auth/refresh', fault);

    await setAirplaneMode(services, false);

    expect(services.stores.runtime.getState().syncError).toMatchObject({ code });
    expect(getSession(services).participant.id).toBe(participant.id);
    expect(listScheduledPromptIds(device)).toEqual(listIds(prompts.slice(1)));
    expect(listSyncStates(services)).toEqual(['pending']);
  });

  test('that cannot read the keychain keeps the session', async () => {
    device.controls.setState({ storageFailures: { secureStorage: ['read'] } });

    const relaunchedServices = await relaunchServices(services);

    expect(getSession(relaunchedServices).participant.id).toBe(participant.id);
  });

  test('after 61 days ends the session', async () => {
    await setClocks(device, device.clock.getNowMs() + 61 * MS_PER_DAY);

    await resumeApp(services);

    expect(getSession(services)).toMatchObject({
      participant: null,
      signOutReason: 'session_expired',
    });
  });
});

test('a reinstall deletes the refresh token that the keychain kept', async () => {
  const { secureStorage } = device.controls.getState();
  const reinstalledDevice = await createTestDevice({ secureStorage });

  await startTestServices(reinstalledDevice);

  expect(Object.keys(reinstalledDevice.controls.getState().secureStorage)).toEqual([
    'nosenote.deviceId',
  ]);
});

describe('an offline sign-out with two pending responses and a draft', () => {
  let responseIds, unsentCount;

  beforeEach(async () => {
    responseIds = [
      await answerPromptOffline(services, prompts[0]),
      await answerPromptOffline(services, prompts[1]),
    ];
    await fillDraft(services, prompts[2]);
    unsentCount = await services.session.flushBeforeSignOut();
    await services.session.signOut();
    await setAirplaneMode(services, false);
  });

  test('reports the number of unsent responses', () => {
    expect(unsentCount).toBe(2);
  });

  test('leaves no notification', () => {
    expect(device.controls.getState()).toMatchObject({
      scheduledNotifications: [],
      presentedNotifications: [],
    });
  });

  test('leaves no phone number in storage', () => {
    expect(JSON.stringify(device.controls.getState())).not.toContain(participant.phoneE164);
  });

  test('uploads both after a sign-in with the same number', async () => {
    await signIn(await relaunchServices(services), participant.phoneE164);

    expect(await listServerResponses(participant.id)).toMatchObject(
      responseIds.map(id => ({ id, photo_key: expect.any(String) }))
    );
  });

  test('exposes no stored data to another participant', async () => {
    await signIn(services, createPhoneNumber());

    expect(listQueueItems(services.stores)).toEqual([]);
    expect(listPrompts(services)).toEqual([]);
    expect(getDraft(services)).toBeNull();
    expect(services.queryClient.getQueryData(queryKeys.threads)).toBeUndefined();
  });

  test("sends nothing with another participant's token", async () => {
    await signIn(services, createPhoneNumber());

    expect(device.transport.countRequests('POST /photos')).toBe(0);
    expect(listSyncStates(services)).toEqual(['pending', 'pending']);
  });
});

describe('the old phone after a device move', () => {
  let responseId;

  beforeEach(async () => {
    responseId = await answerPromptOffline(services, prompts[0]);
    await moveToPrompt(device, prompts[0], { minutesAfter: 30 });
    const newPhoneServices = await startTestServices(await createTestDevice());
    await signIn(newPhoneServices, participant.phoneE164, { confirmMove: true });
    device.transport.injectFault('POST /photos', failWithTimeout);
    await setAirplaneMode(services, false);
  });

  test('is signed out with the reason', () => {
    expect(getSession(services)).toMatchObject({
      participant: null,
      signOutReason: 'device_moved',
    });
  });

  test('has no scheduled notification', () => {
    expect(device.controls.getState().scheduledNotifications).toEqual([]);
  });

  test('still uploads its queue after a relaunch', async () => {
    await relaunchServices(services);

    expect(await listServerResponses(participant.id)).toMatchObject([
      { id: responseId, photo_key: expect.any(String) },
    ]);
  });
});
