import { createActiveParticipant } from '../support/participants';
import { FIRST_QUESTION } from '../support/questionnaireSteps';
import { findHeading, quitApp, renderApp } from '../support/renderApp';
import { moveToPrompt } from '../support/testDevice';

test('a notification tap after a force-quit opens the questionnaire with no SMS step', async () => {
  const { device, prompts } = await createActiveParticipant();
  await quitApp(await renderApp(device));
  const codeRequestCount = device.transport.countRequests('POST /auth/code');
  await moveToPrompt(device, prompts[0]);

  await device.controls.tapNotification(prompts[0].id);
  await renderApp(device);

  expect(await findHeading(FIRST_QUESTION)).toBeOnTheScreen();
  expect(device.transport.countRequests('POST /auth/code')).toBe(codeRequestCount);
});
