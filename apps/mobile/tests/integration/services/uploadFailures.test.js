import { getProgress } from '../../../src/services/studyState';
import {
  answerPrompt,
  answerPromptOffline,
  fillDraft,
  startActiveParticipant,
} from '../../support/participants';
import { listServerResponseIds, listSyncStates } from '../../support/serviceState';
import { listServerResponses, nodeHttpAdapter, queryDatabase } from '../../support/testApi';
import {
  killServices,
  resumeApp,
  setAirplaneMode,
  startTestServices,
} from '../../support/testDevice';
import {
  dropReply,
  failWithTimeout,
  replyAsProxy,
  replyWithApiError,
} from '../../support/testTransport';

let services, device, participant, prompts;

beforeEach(async () => {
  ({ services, device, participant, prompts } = await startActiveParticipant());
});

describe.each(['POST /photos', 'POST /responses'])('%s', route => {
  test.each([
    ['401', replyWithApiError(401, 'invalid_access_token')],
    ['408', replyWithApiError(408, 'request_timeout')],
    ['429', replyWithApiError(429, 'too_many_requests')],
    ['500', replyWithApiError(500, 'server_error')],
    ["a proxy's 413", replyAsProxy(413)],
    ["a captive portal's 200", replyAsProxy(200)],
    ['a timeout', failWithTimeout],
  ])('leaves the item pending after %s', async (_description, fault) => {
    device.transport.injectFault(route, fault);

    await answerPrompt(services, prompts[0]);

    expect(listSyncStates(services)).toEqual(['pending']);
  });
});

test('a rejected response blocks no later response', async () => {
  const firstId = await answerPromptOffline(services, prompts[0]);
  await answerPrompt(services, prompts[1], { placeType: 'invalid' });
  await setAirplaneMode(services, false);

  const thirdId = await answerPrompt(services, prompts[2]);

  expect(listSyncStates(services)).toEqual(['synced', 'failed', 'synced']);
  expect(await listServerResponseIds(participant)).toEqual([firstId, thirdId]);
});

test('a rejected response is excluded from completedCount', async () => {
  await answerPrompt(services, prompts[0]);

  await answerPrompt(services, prompts[1], { placeType: 'invalid' });

  expect(getProgress(services).completedCount).toBe(1);
});

test('a response that always gets a 500 blocks no later response', async () => {
  device.transport.injectFault('POST /responses', config =>
    config.data.includes(prompts[0].id) ? replyAsProxy(500)(config) : nodeHttpAdapter(config)
  );
  await answerPrompt(services, prompts[0]);

  await answerPrompt(services, prompts[1]);

  expect(listSyncStates(services)).toEqual(['pending', 'synced']);
});

test('a photo whose upload loses the connection blocks no later response', async () => {
  await answerPromptOffline(services, prompts[0]);
  await answerPromptOffline(services, prompts[1]);
  const killedDevice = await killServices(services);
  killedDevice.controls.setState({ isAirplaneMode: false, isAppActive: false });
  killedDevice.transport.injectFault('POST /photos', dropReply, { count: 1 });

  const relaunchedServices = await startTestServices(killedDevice);

  expect(listSyncStates(relaunchedServices)).toEqual(['pending', 'synced']);
});

test('a photo that the API rejects is reported as upload_rejected', async () => {
  await fillDraft(services, prompts[0]);
  await services.questionnaire.attachPhoto(`data:image/jpeg;base64,${btoa('not a JPEG')}`);

  await services.questionnaire.submitDraft();
  await services.sync.waitUntilIdle();

  expect(await listServerResponses(participant.id)).toMatchObject([
    { photo_key: null, photo_missing_reason: 'upload_rejected' },
  ]);
});

test('a photo that the server has purged is uploaded again', async () => {
  device.transport.injectFault('POST /responses', failWithTimeout);
  await answerPrompt(services, prompts[0]);
  await queryDatabase('DELETE FROM photos WHERE participant_id = $1', [participant.id]);
  device.transport.clearFaults();

  await resumeApp(services);

  expect(await listServerResponses(participant.id)).toMatchObject([
    { photo_key: expect.any(String) },
  ]);
});

test('a retried response does not upload its photo again', async () => {
  device.transport.injectFault('POST /responses', failWithTimeout, { count: 1 });
  await answerPrompt(services, prompts[0]);

  await resumeApp(services);

  const photos = await queryDatabase('SELECT FROM photos WHERE participant_id = $1', [
    participant.id,
  ]);
  expect(listSyncStates(services)).toEqual(['synced']);
  expect(photos).toHaveLength(1);
});

test('a response whose reply was lost counts once', async () => {
  device.transport.injectFault('POST /responses', dropReply);
  await answerPrompt(services, prompts[0]);

  await services.sync.syncPlan();

  expect(listSyncStates(services)).toEqual(['pending']);
  expect(getProgress(services).completedCount).toBe(1);
});
