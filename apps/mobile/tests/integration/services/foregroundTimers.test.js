import { MS_PER_MINUTE, MS_PER_SECOND } from '@nosenote/domain';
import { getParticipant } from '../../../src/services/studyState';
import { startActiveParticipant } from '../../support/participants';
import { enableFakeAppTimers, listPresentedNotifications } from '../../support/serviceState';
import { moveToPrompt } from '../../support/testDevice';
import { replyAsProxy } from '../../support/testTransport';

let services, device, prompts;

async function advanceTimers(durationMs) {
  jest.advanceTimersByTime(durationMs);
  await services.sync.waitUntilIdle();
}

beforeEach(async () => {
  enableFakeAppTimers();
  ({ services, device, prompts } = await startActiveParticipant({ timeZone: 'Asia/Kolkata' }));
});

// The server's name for this zone is Asia/Calcutta, which must not be taken for a zone change.
test('the services of an idle foreground app make no request in 12 hours', async () => {
  const initialRequestCount = device.transport.requests.length;

  for (let minute = 0; minute < 12 * 60; minute += 1) {
    device.controls.advanceClock(MS_PER_MINUTE);
    await advanceTimers(MS_PER_MINUTE);
  }

  expect(device.transport.requests.slice(initialRequestCount)).toEqual([]);
});

test('a zone change is reported while the app stays in the foreground', async () => {
  device.controls.setState({ timeZone: 'Asia/Tokyo' });

  await advanceTimers(10 * MS_PER_SECOND);

  expect(getParticipant(services).timeZone).toBe('Asia/Tokyo');
});

test('a failed sync is repeated within 10 minutes', async () => {
  device.transport.injectFault('GET /plan', replyAsProxy(503), { count: 1 });
  await services.sync.syncPlan();
  expect(services.stores.runtime.getState().syncError).toMatchObject({ code: 'server_error' });

  await advanceTimers(10 * MS_PER_MINUTE);

  expect(services.stores.runtime.getState().syncError).toBeNull();
});

test('a sync that always fails at its last step averages under one request a minute', async () => {
  device.transport.injectFault('PUT /participant/device-report', replyAsProxy(503));
  await services.sync.syncPlan();
  const initialRequestCount = device.transport.requests.length;

  for (let minute = 0; minute < 30; minute += 1) {
    await advanceTimers(MS_PER_MINUTE);
  }

  expect(device.transport.requests.length - initialRequestCount).toBeLessThan(30);
});

test('a prompt that falls due in the foreground does not wait for a late alarm', async () => {
  const { scheduledNotifications } = device.controls.getState();
  await moveToPrompt(device, prompts[0]);
  device.controls.setState({ scheduledNotifications, presentedNotifications: [] });

  await advanceTimers(MS_PER_SECOND);

  expect(listPresentedNotifications(device)).toMatchObject([{ id: prompts[0].id }]);
});

test('a notification is dismissed when its prompt expires in the foreground', async () => {
  await moveToPrompt(device, prompts[1]);
  await advanceTimers(MS_PER_SECOND);
  await moveToPrompt(device, prompts[1], { minutesAfter: 15 });

  await advanceTimers(MS_PER_SECOND);

  expect(listPresentedNotifications(device)).toEqual([]);
});
