import { MS_PER_DAY } from '@nosenote/domain';
import { getProgress } from '../../../src/services/studyState';
import {
  answerPrompt,
  answerPromptOffline,
  fillDraft,
  startActiveParticipant,
} from '../../support/participants';
import { listServerResponseIds, listSyncStates } from '../../support/serviceState';
import { listServerResponses } from '../../support/testApi';
import {
  createTestServices,
  killServices,
  relaunchServices,
  setAirplaneMode,
  setClocks,
} from '../../support/testDevice';
import { createDeferredReply } from '../../support/testTransport';

let services, device, participant, prompts;

beforeEach(async () => {
  ({ services, device, participant, prompts } = await startActiveParticipant());
});

describe('submitDraft', () => {
  test('stores the answers on the server', async () => {
    const id = await answerPrompt(services, prompts[0], {
      description: ' Rain\0 ',
      pleasantness: 0,
    });

    expect(await listServerResponses(participant.id)).toMatchObject([
      { id, description: 'Rain', pleasantness: 0, photo_key: expect.any(String) },
    ]);
  });

  test('omits the ratings of a report that was changed to "nothing"', async () => {
    await answerPrompt(services, prompts[0], { intensity: 0.4, smelledSomething: false });

    expect(await listServerResponses(participant.id)).toMatchObject([
      { smelled_something: false, description: null, categories: [], intensity: null },
    ]);
  });

  test('queues one response for a double tap', async () => {
    await fillDraft(services, prompts[0]);
    const { submitDraft } = services.questionnaire;

    await Promise.all([submitDraft(), submitDraft()]);

    expect(listSyncStates(services)).toHaveLength(1);
  });
});

describe('a response submitted offline', () => {
  let responseId;

  beforeEach(async () => {
    responseId = await answerPromptOffline(services, prompts[0]);
  });

  test('counts at once', () => {
    expect(getProgress(services).completedCount).toBe(1);
  });

  test('is sent on reconnect', async () => {
    await setAirplaneMode(services, false);

    expect(await listServerResponseIds(participant)).toEqual([responseId]);
    expect(listSyncStates(services)).toEqual(['synced']);
  });

  test('keeps its photo file until it is synced', async () => {
    expect(device.photoFiles.listFileNames()).toHaveLength(1);

    await setAirplaneMode(services, false);

    expect(device.photoFiles.listFileNames()).toEqual([]);
  });

  test('is sent by the background task of a closed app', async () => {
    const killedDevice = await killServices(services);
    killedDevice.controls.setState({ isAirplaneMode: false, isAppActive: false });

    await createTestServices(killedDevice).runBackgroundSync();

    expect(await listServerResponseIds(participant)).toEqual([responseId]);
  });

  test('is sent 50 days later', async () => {
    await setClocks(device, device.clock.getNowMs() + 50 * MS_PER_DAY);

    await setAirplaneMode(await relaunchServices(services), false);

    expect(await listServerResponseIds(participant)).toEqual([responseId]);
  });

  test('is sent with its photo after the document directory has changed', async () => {
    device.controls.setState({ documentDirectory: 'file:///updated/' });

    await setAirplaneMode(await relaunchServices(services), false);

    expect(await listServerResponses(participant.id)).toMatchObject([
      { photo_key: expect.any(String) },
    ]);
  });

  test('is sent with file_missing, before later items, if its photo file is deleted', async () => {
    device.controls.setState({ photoFiles: {} });
    await answerPrompt(services, prompts[1]);

    await setAirplaneMode(services, false);

    expect(await listServerResponses(participant.id)).toMatchObject([
      { photo_key: null, photo_missing_reason: 'file_missing' },
      { photo_key: expect.any(String), photo_missing_reason: null },
    ]);
  });
});

test.each(['POST /photos', 'POST /responses'])(
  'a kill during %s stores the response exactly once',
  async route => {
    const deferredReply = createDeferredReply();
    device.transport.injectFault(route, deferredReply.holdReply);
    await fillDraft(services, prompts[0]);
    const responseId = await services.questionnaire.submitDraft();
    await deferredReply.waitUntilHeld();

    const relaunchedServices = await relaunchServices(services);

    expect(listSyncStates(relaunchedServices)).toEqual(['synced']);
    expect(await listServerResponseIds(participant)).toEqual([responseId]);
  }
);
