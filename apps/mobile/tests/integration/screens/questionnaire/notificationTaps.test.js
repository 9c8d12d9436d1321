import { screen } from '@testing-library/react-native';
import { answerPrompt, createActiveParticipant } from '../../../support/participants';
import {
  findProgressRing,
  FIRST_QUESTION,
  openQuestionnaireAtStep,
  tapPromptNotification,
} from '../../../support/questionnaireSteps';
import {
  findHeading,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../support/renderApp';
import { moveToPrompt, resumeApp } from '../../../support/testDevice';

const UNAVAILABLE_TITLE = 'This prompt is no longer available';

test('shows the first question while no request has been answered', async () => {
  const { device, prompts } = await createActiveParticipant();
  await moveToPrompt(device, prompts[0]);
  await device.controls.tapNotification(prompts[0].id);
  async function holdUntilAborted(config) {
    await new Promise(resolve => config.signal.addEventListener('abort', resolve));
    return device.httpAdapter(config);
  }

  await renderApp({ ...device, httpAdapter: holdUntilAborted });

  expect(await findHeading(FIRST_QUESTION)).toBeOnTheScreen();
});

test('opens Home on the launch that follows a cold-start tap', async () => {
  const { services, device } = await openQuestionnaireAtStep('review');
  device.controls.setState({ isAirplaneMode: true });
  await pressButton('Submit');
  await findHeading('Saved, will send when online');

  await restartApp(services);

  expect(await findProgressRing(1)).toBeOnTheScreen();
  expect(screen.queryByText('You already answered this prompt')).toBeNull();
});

describe('a tap in the running app', () => {
  let services;
  let device;
  let prompts;

  beforeEach(async () => {
    ({ device, prompts } = await createActiveParticipant());
    services = await renderApp(device);
    await services.sync.waitUntilIdle();
  });

  test('explains an answered prompt', async () => {
    await answerPrompt(services, prompts[0]);

    await tapPromptNotification(device, prompts[0]);

    expect(await findHeading('You already answered this prompt')).toBeOnTheScreen();
  });

  test('explains a prompt that a time-zone change has cancelled', async () => {
    device.controls.setState({ timeZone: 'Europe/Berlin' });
    await resumeApp(services);

    await tapPromptNotification(device, prompts[0]);

    expect(await findHeading(UNAVAILABLE_TITLE)).toBeOnTheScreen();
  });

  test('explains an unknown prompt', async () => {
    await tapPromptNotification(device, { id: device.createUuid() });

    expect(await findHeading(UNAVAILABLE_TITLE)).toBeOnTheScreen();
  });

  describe('on an expired prompt during another questionnaire', () => {
    beforeEach(async () => {
      await moveToPrompt(device, prompts[1]);
      await tapPromptNotification(device, prompts[1]);
      await pressControl('radio', 'No, I smell nothing');
      await tapPromptNotification(device, prompts[0]);
    });

    test('explains the expired prompt', async () => {
      expect(await findHeading('This prompt has expired')).toBeOnTheScreen();
    });

    test('offers to resume the draft', async () => {
      await pressButton('Go to the open prompt');

      expect(await screen.findByRole('radio', { name: 'No, I smell nothing' })).toBeChecked();
    });
  });
});
