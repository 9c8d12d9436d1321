import { SAMPLE_PHOTO_URI } from '../../../dev/fakes/samplePhoto';
import {
  answerPromptOffline,
  completeDraft,
  fillDraft,
  startActiveParticipant,
} from '../../support/participants';
import { getDraft, listSyncStates } from '../../support/serviceState';
import { queryDatabase } from '../../support/testApi';
import { moveToPrompt, relaunchServices, resumeApp } from '../../support/testDevice';
import { createDeferredReply } from '../../support/testTransport';

let services, device, prompts;

beforeEach(async () => {
  ({ services, device, prompts } = await startActiveParticipant());
});

describe('openPrompt', () => {
  test.each([
    [-5, false, 'unavailable'],
    [-5, true, 'open'],
    [0, false, 'open'],
    [14, false, 'open'],
    [15, true, 'expired'],
  ])(
    'at minute %i with isNotificationTap %s returns %s',
    async (minutesAfter, isNotificationTap, expected) => {
      await moveToPrompt(device, prompts[0], { minutesAfter });

      expect(services.questionnaire.openPrompt(prompts[0].id, { isNotificationTap })).toBe(
        expected
      );
    }
  );

  test('returns answered for a response that is not sent yet', async () => {
    await answerPromptOffline(services, prompts[0]);

    expect(services.questionnaire.openPrompt(prompts[0].id)).toBe('answered');
  });

  test('returns unavailable for the notification of a cancelled prompt', async () => {
    device.controls.setState({ timeZone: 'Asia/Riyadh' });
    await resumeApp(services);

    const result = services.questionnaire.openPrompt(prompts[0].id, { isNotificationTap: true });

    expect(result).toBe('unavailable');
  });

  test('reports the opening time to the server', async () => {
    const deferredReply = createDeferredReply();
    device.transport.injectFault(`POST /prompts/${prompts[0].id}/open`, deferredReply.holdReply);

    await fillDraft(services, prompts[0]);
    await deferredReply.waitUntilHeld();

    const [row] = await queryDatabase('SELECT opened_at FROM prompts WHERE id = $1', [
      prompts[0].id,
    ]);
    expect(row.opened_at.toISOString()).toBe(getDraft(services).startedAt);
  });

  test('keeps the first startedAt after the draft was discarded', async () => {
    await fillDraft(services, prompts[0]);
    const { startedAt } = getDraft(services);
    services.questionnaire.discardDraft();
    await moveToPrompt(device, prompts[0], { minutesAfter: 5 });

    services.questionnaire.openPrompt(prompts[0].id);

    expect(getDraft(services).startedAt).toBe(startedAt);
  });

  test('starts at scheduledAt if the clock shows an earlier time', async () => {
    await moveToPrompt(device, prompts[0], { minutesAfter: -30 });

    services.questionnaire.openPrompt(prompts[0].id, { isNotificationTap: true });

    expect(getDraft(services).startedAt).toBe(prompts[0].scheduledAt);
  });
});

describe('a draft opened at minute 14', () => {
  beforeEach(async () => {
    await moveToPrompt(device, prompts[0], { minutesAfter: 14 });
    services.questionnaire.openPrompt(prompts[0].id);
    await completeDraft(services);
  });

  test('survives a kill with its photo', async () => {
    const draft = getDraft(services);
    await services.sync.waitUntilIdle();

    const relaunchedServices = await relaunchServices(services);

    expect(getDraft(relaunchedServices)).toEqual(draft);
    expect(relaunchedServices.device.photoFiles.listFileNames()).toEqual([draft.photoFileName]);
  });

  test('can be submitted at minute 23', async () => {
    await moveToPrompt(device, prompts[0], { minutesAfter: 23 });

    await services.questionnaire.submitDraft();
    await services.sync.waitUntilIdle();

    expect(listSyncStates(services)).toEqual(['synced']);
  });

  test('cannot be submitted at minute 25', async () => {
    await moveToPrompt(device, prompts[0], { minutesAfter: 25 });

    await expect(services.questionnaire.submitDraft()).rejects.toMatchObject({
      code: 'prompt_expired',
    });
  });

  test('is deleted with its photo at minute 25', async () => {
    await moveToPrompt(device, prompts[0], { minutesAfter: 25 });

    await resumeApp(services);

    expect(getDraft(services)).toBeNull();
    expect(device.photoFiles.listFileNames()).toEqual([]);
  });

  test('keeps only the last photo after a retake', async () => {
    await services.questionnaire.attachPhoto(SAMPLE_PHOTO_URI);

    expect(device.photoFiles.listFileNames()).toEqual([getDraft(services).photoFileName]);
  });
});

test('a launch deletes a photo file that nothing references', async () => {
  await device.photoFiles.savePhoto(SAMPLE_PHOTO_URI);

  const relaunchedServices = await relaunchServices(services);

  expect(relaunchedServices.device.photoFiles.listFileNames()).toEqual([]);
});
