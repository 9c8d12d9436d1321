import { randomUUID } from 'node:crypto';
import { MS_PER_MINUTE, SUBMIT_WINDOW_MINUTES } from '@nosenote/domain';
import { describeAtFontScales, test } from './support/fixtures.js';
import { SMELL_ANSWERS, updateDraft } from './support/seedData.js';

const PHOTO_STEP_INDEX = 4;

function getDraftPromptId(page) {
  return page.evaluate(
    () => window.nosenote.services.stores.questionnaire.getState().draft.promptId
  );
}

function tapPromptNotification(page, promptId) {
  const data = { type: 'prompt', promptId };
  return page.evaluate(tapData => window.nosenote.controls.emitNotificationTap(tapData), data);
}

describeAtFontScales([1, 2, 3], () => {
  test('the steps of the questionnaire fit', async ({ layout, page, preview }) => {
    await preview.enrolParticipant();
    await preview.openNextPrompt();
    await layout.checkScreen('Do you smell anything right now?');
    await preview.pressButton('Close');
    await layout.checkScreen('Your questionnaire is still open');
    await preview.pressButton('Continue answering');
    await updateDraft(page, SMELL_ANSWERS);

    for (const title of [
      'What do you smell?',
      'Rate the smell',
      'Where are you?',
      'Take a photo',
    ]) {
      await preview.pressButton('Next');
      await layout.checkScreen(title);
    }
    await preview.pressButton('Take photo');
    await layout.checkScreen('If anyone is in the photo, please retake it.');
    await preview.pressButton('Retake');
    await layout.checkScreen('Keep the previous photo');
    await preview.pressButton('Keep the previous photo');

    await preview.pressButton('Next');
    await layout.checkScreen('Check your answers');
    await preview.pressButton('Submit');
    await layout.checkScreen('Sent, thank you');
  });

  test('the failure states of the questionnaire fit', async ({ layout, page, preview }) => {
    await preview.enrolParticipant();
    await preview.setDeviceState({ cameraPermission: 'denied', isAirplaneMode: true });
    await preview.openNextPrompt();
    await page.getByText('Do you smell anything right now?').waitFor();
    const answeredPromptId = await getDraftPromptId(page);
    await updateDraft(page, { ...SMELL_ANSWERS, stepIndex: PHOTO_STEP_INDEX });
    await layout.checkScreen('Camera access is off');
    await preview.setDeviceState({ cameraPermission: 'granted', cameraFailure: 'mount' });
    await layout.checkScreen('The camera didn’t work');
    await preview.pressButton('Can’t take photo');

    await preview.setDeviceState({ storageFailures: { keyValueStorage: ['write'] } });
    await preview.pressButton('Submit');
    await layout.checkScreen('Your answers aren’t saved yet');
    await preview.setDeviceState({ storageFailures: {} });
    await preview.pressButton('Submit');
    await layout.checkScreen('Saved, will send when online');

    await preview.openNextPrompt();
    await page.getByText('Do you smell anything right now?').waitFor();
    const expiredPromptId = await getDraftPromptId(page);
    await preview.advanceClocks((SUBMIT_WINDOW_MINUTES + 1) * MS_PER_MINUTE);
    await layout.checkScreen('Time is up');

    await tapPromptNotification(page, answeredPromptId);
    await layout.checkScreen('You already answered this prompt');
    await tapPromptNotification(page, randomUUID());
    await layout.checkScreen('This prompt is no longer available');
    await preview.skipToNextPrompt();
    await tapPromptNotification(page, expiredPromptId);
    await layout.checkScreen('This prompt has expired');
  });
});
