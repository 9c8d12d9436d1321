import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@nosenote/domain';
import { answerPrompt, startActiveParticipant } from '../../support/participants';
import { enableFakeAppTimers, listSyncStates } from '../../support/serviceState';
import { replyAsProxy } from '../../support/testTransport';

describe('the retry loop', () => {
  let services, device;
  const countAttempts = () => device.transport.countRequests('POST /photos');

  beforeEach(async () => {
    enableFakeAppTimers();
    const enrolment = await startActiveParticipant();
    ({ services, device } = enrolment);
    device.transport.injectFault('POST /photos', replyAsProxy(503));
    await answerPrompt(services, enrolment.prompts[0]);
  });

  test('sends the response after an hour of failed attempts', async () => {
    await jest.advanceTimersByTimeAsync(MS_PER_HOUR);
    device.transport.clearFaults();

    jest.advanceTimersByTime(5 * MS_PER_MINUTE);
    await waitForNextTask();
    await services.sync.waitUntilIdle();

    expect(listSyncStates(services)).toEqual(['synced']);
  });

  test('is not duplicated by further flushes', async () => {
    await services.sync.flushResponseQueue();
    await services.sync.flushResponseQueue();
    const initialAttemptCount = countAttempts();

    await jest.advanceTimersByTimeAsync((2 + 4 + 8) * MS_PER_SECOND);

    expect(countAttempts() - initialAttemptCount).toBe(3);
  });

  test('pauses in the background', async () => {
    device.controls.setState({ isAppActive: false });
    const initialAttemptCount = countAttempts();

    await jest.advanceTimersByTimeAsync(MS_PER_HOUR);

    expect(countAttempts()).toBe(initialAttemptCount);
  });
});
