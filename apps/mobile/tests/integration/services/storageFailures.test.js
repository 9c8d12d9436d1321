import { getProgress } from '../../../src/services/studyState';
import { answerPromptOffline, fillDraft, startActiveParticipant } from '../../support/participants';
import { listServerResponseIds, listSyncStates } from '../../support/serviceState';
import { listServerResponses } from '../../support/testApi';
import {
  createTestServices,
  killServices,
  setAirplaneMode,
  startTestServices,
} from '../../support/testDevice';

let services, device, participant, prompts;

beforeEach(async () => {
  ({ services, device, participant, prompts } = await startActiveParticipant());
});

describe('a storage failure', () => {
  const WRITE_FAILURE = { storageFailures: { keyValueStorage: ['write'] } };

  test('resolves an online submission once the server has the response', async () => {
    await fillDraft(services, prompts[0]);
    device.controls.setState(WRITE_FAILURE);

    const responseId = await services.questionnaire.submitDraft();

    expect(listSyncStates(services)).toEqual(['synced']);
    expect(await listServerResponseIds(participant)).toEqual([responseId]);
  });

  test('rejects an offline submission without counting it', async () => {
    await fillDraft(services, prompts[0]);
    device.controls.setState({ ...WRITE_FAILURE, isAirplaneMode: true });

    await expect(services.questionnaire.submitDraft()).rejects.toMatchObject({
      code: 'storage_failed',
    });

    expect(getProgress(services).completedCount).toBe(0);
  });

  test('leaves the draft with its photo for a second submission', async () => {
    await fillDraft(services, prompts[0], { description: 'Rain' });
    device.controls.setState({ ...WRITE_FAILURE, isAirplaneMode: true });
    await expect(services.questionnaire.submitDraft()).rejects.toThrow();
    device.controls.setState({ storageFailures: {}, isAirplaneMode: false });

    await services.questionnaire.submitDraft();
    await services.sync.waitUntilIdle();

    expect(await listServerResponses(participant.id)).toMatchObject([
      { description: 'Rain', photo_key: expect.any(String) },
    ]);
  });

  test('does not stop the upload of a queued response', async () => {
    const responseId = await answerPromptOffline(services, prompts[0]);
    device.controls.setState(WRITE_FAILURE);

    await setAirplaneMode(services, false);

    expect(await listServerResponseIds(participant)).toEqual([responseId]);
  });

  test('at launch leaves the queue for the next start', async () => {
    await answerPromptOffline(services, prompts[0]);
    const relaunchedServices = createTestServices(await killServices(services));
    relaunchedServices.device.controls.setState({ storageFailures: { keyValueStorage: ['read'] } });
    await expect(relaunchedServices.startServices()).rejects.toMatchObject({
      code: 'storage_failed',
    });
    relaunchedServices.device.controls.setState({ storageFailures: {} });

    await relaunchedServices.startServices();

    expect(listSyncStates(relaunchedServices)).toEqual(['pending']);
  });

  test('is reported for a queue in an unknown format version', async () => {
    const killedDevice = await killServices(services);
    await killedDevice.keyValueStorage.setItem('nosenote.responseQueue', '{"version":2}');

    await expect(startTestServices(killedDevice)).rejects.toThrow('Format version 2');
  });
});
