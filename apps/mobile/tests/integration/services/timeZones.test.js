import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { getLocalTime } from '../../../src/services/localTime';
import { getOpenPrompt } from '../../../src/services/studyState';
import { answerPromptOffline, startActiveParticipant } from '../../support/participants';
import {
  listIds,
  listPresentedNotifications,
  listScheduledPromptIds,
  listServerResponseIds,
} from '../../support/serviceState';
import { queryDatabase } from '../../support/testApi';
import { moveToPrompt, resumeApp, setAirplaneMode, setClocks } from '../../support/testDevice';
import {
  createDeferredReply,
  dropReply,
  failWithTimeout,
  replyWithApiError,
} from '../../support/testTransport';

let services, device, participant, prompts;

beforeEach(async () => {
  ({ services, device, participant, prompts } = await startActiveParticipant());
});

function listNightPromptIds(timeZone) {
  return listScheduledPromptIds(device).filter(promptId => {
    const prompt = services.stores.plan.getState().prompts.find(({ id }) => id === promptId);
    const { clockTime } = getLocalTime(Date.parse(prompt.scheduledAt), timeZone);
    return clockTime < '08:00' || clockTime >= '22:00';
  });
}

async function listFuturePromptIdsOnServer(timeZone) {
  const rows = await queryDatabase(
    `SELECT id FROM prompts
     WHERE participant_id = $1 AND time_zone = $2 AND cancelled_at IS NULL AND fetched_at IS NOT NULL
     ORDER BY scheduled_at`,
    [participant.id, timeZone]
  );
  expect(rows.length).toBeGreaterThan(0);
  return listIds(rows);
}

describe.each(['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati'])('in %s', timeZone => {
  test('a foreground replaces the notifications with those of the new plan', async () => {
    device.controls.setState({ timeZone });

    await resumeApp(services);

    // A prompt that is drawn within seconds of the change is presented at once.
    const notifiedIds = [
      ...listIds(listPresentedNotifications(device)),
      ...listScheduledPromptIds(device),
    ];
    expect(notifiedIds).toEqual(await listFuturePromptIdsOnServer(timeZone));
  });

  test('an offline foreground cancels only the notifications at night', async () => {
    const nightPromptIds = listNightPromptIds(timeZone);
    device.controls.setState({ timeZone, isAirplaneMode: true });

    await resumeApp(services);

    expect(nightPromptIds).not.toEqual([]);
    expect(listScheduledPromptIds(device)).toEqual(
      listIds(prompts).filter(id => !nightPromptIds.includes(id))
    );
  });
});

test('a slow plan of the previous zone does not replace the new plan', async () => {
  const deferredReply = createDeferredReply();
  device.transport.injectFault('GET /plan', deferredReply.holdReply, { count: 1 });
  const slowSyncPromise = services.sync.syncPlan();
  await deferredReply.waitUntilHeld();
  device.controls.setState({ timeZone: 'America/New_York' });
  const requestCount = device.transport.requests.length;

  const laterSyncPromise = services.sync.syncPlan();
  await waitForNextTask();
  const concurrentRequests = device.transport.requests.slice(requestCount);
  deferredReply.releaseReply();
  await Promise.all([slowSyncPromise, laterSyncPromise]);

  expect(concurrentRequests).toEqual([]);
  expect(listScheduledPromptIds(device)).toEqual(
    await listFuturePromptIdsOnServer('America/New_York')
  );
});

test('an open prompt stays open after a zone change', async () => {
  await moveToPrompt(device, prompts[3]);
  device.controls.setState({ timeZone: 'Pacific/Kiritimati' });

  await resumeApp(services);

  expect(getOpenPrompt(services)).toMatchObject({ id: prompts[3].id });
});

test('a zone that the server rejects does not stop the plan', async () => {
  device.transport.injectFault('PUT /participant', replyWithApiError(400, 'invalid_time_zone'));
  device.controls.setState({ timeZone: 'Europe/Berlin' });
  await setClocks(device, '2027-02-04T06:00:00Z');

  await resumeApp(services);

  expect(listScheduledPromptIds(device)).not.toEqual([]);
});

describe('a prompt that the server re-planned without the phone receiving the plan', () => {
  let responseId;

  beforeEach(async () => {
    device.transport.injectFault('GET /plan', dropReply);
    device.controls.setState({ timeZone: 'America/New_York' });
    await resumeApp(services);
    responseId = await answerPromptOffline(services, prompts[2]);
    device.transport.clearFaults();
  });

  test('has its response accepted', async () => {
    await setAirplaneMode(services, false);

    expect(await listServerResponseIds(participant)).toEqual([responseId]);
  });

  test('has no notification for its replacement while the response is pending', async () => {
    device.transport.injectFault('POST /photos', failWithTimeout);

    await setAirplaneMode(services, false);

    const [, , replacement, nextPrompt] = services.stores.plan.getState().prompts;
    expect(replacement).toMatchObject({ localDate: '2027-02-01', slot: 3 });
    expect(listScheduledPromptIds(device)).not.toContain(replacement.id);
    expect(listScheduledPromptIds(device)).toContain(nextPrompt.id);
  });
});
