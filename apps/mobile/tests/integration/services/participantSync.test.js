import { MS_PER_MINUTE } from '@nosenote/domain';
import { getParticipant } from '../../../src/services/studyState';
import { createPhoneNumber, signIn, startActiveParticipant } from '../../support/participants';
import { queryDatabase } from '../../support/testApi';
import {
  createTestDevice,
  resumeApp,
  setAirplaneMode,
  startTestServices,
} from '../../support/testDevice';
import { createDeferredReply } from '../../support/testTransport';

test("a sync reports the phone's current delivery settings", async () => {
  const { services, device, participant } = await startActiveParticipant({ platform: 'android' });
  device.controls.setState({ notificationPermission: 'denied', exactAlarmsAllowed: false });
  device.controls.advanceClock(10 * MS_PER_MINUTE);

  await resumeApp(services);

  const rows = await queryDatabase('SELECT * FROM device_reports WHERE participant_id = $1', [
    participant.id,
  ]);
  expect(rows).toMatchObject([
    {
      platform: 'android',
      model: device.appInfo.model,
      notifications_allowed: false,
      exact_alarms_allowed: false,
      clock_offset_seconds: expect.closeTo(600, -2),
    },
  ]);
});

test('no device report is sent before consent', async () => {
  const device = await createTestDevice();

  await signIn(await startTestServices(device), createPhoneNumber());

  expect(device.transport.requests).toEqual([
    'POST /auth/code',
    'POST /auth/verify',
    'GET /participant',
  ]);
});

test('a language chosen offline is reported on reconnect', async () => {
  const { services } = await startActiveParticipant();
  await setAirplaneMode(services, true);
  await services.participant.changeLanguage('ar');

  await setAirplaneMode(services, false);

  expect((await services.api.getParticipant()).language).toBe('ar');
});

test('a slow GET /participant does not undo a later change', async () => {
  const { services, device } = await startActiveParticipant();
  const deferredReply = createDeferredReply();
  device.transport.injectFault('GET /participant', deferredReply.holdReply, { count: 1 });
  const slowSyncPromise = services.sync.syncPlan();
  await deferredReply.waitUntilHeld();
  await services.participant.updateParticipant({ paymentChoice: 'donate' });

  deferredReply.releaseReply();
  await slowSyncPromise;

  expect(getParticipant(services).paymentChoice).toBe('donate');
});
