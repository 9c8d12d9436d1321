import { MS_PER_MINUTE } from '@nosenote/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { answerPrompt, answerPromptOffline } from '../../../support/participants';
import { findProgressRing, FIRST_QUESTION, openHome } from '../../../support/questionnaireSteps';
import { findHeading, pressButton } from '../../../support/renderApp';
import { listSyncStates } from '../../../support/serviceState';
import { nodeHttpAdapter } from '../../../support/testApi';
import { moveToPrompt, resumeApp, setAirplaneMode } from '../../../support/testDevice';
import { replyAsProxy, replyWithApiError } from '../../../support/testTransport';

describe('with notifications denied', () => {
  let enrolment;

  beforeEach(async () => {
    enrolment = await openHome({ notificationPermission: 'denied' });
  });

  test('a blocking card replaces the waiting state', async () => {
    expect(await findHeading('Notifications are off')).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for the next prompt')).toBeNull();
  });

  test('the card links to the system settings', async () => {
    await pressButton('Open phone settings');

    expect(enrolment.device.controls.getState().openedSettings).toEqual(['app']);
  });

  test('an open prompt can still be answered', async () => {
    await moveToPrompt(enrolment.device, enrolment.prompts[0]);

    await pressButton('Answer now');

    expect(await findHeading(FIRST_QUESTION)).toBeOnTheScreen();
  });
});

test('requests an undetermined notification permission', async () => {
  await openHome({ notificationPermission: 'undetermined' });

  await pressButton('Allow notifications');

  expect(await findHeading('Waiting for the next prompt')).toBeOnTheScreen();
});

test('links to the exact-alarm setting while exact alarms are denied', async () => {
  const { device } = await openHome({ platform: 'android', exactAlarmsAllowed: false });
  await screen.findByText('Prompts may arrive late');

  await pressButton('Open phone settings');

  expect(device.controls.getState().openedSettings).toEqual(['exactAlarms']);
});

test('shows no warning on a correctly configured phone', async () => {
  await openHome();

  expect(screen.queryByText(/arrive late|clock is wrong|offline|to be sent/)).toBeNull();
});

test.each([40, -40])('suggests automatic time at a clock offset of %i minutes', async minutes => {
  const { services, device } = await openHome();

  device.controls.advanceClock(minutes * MS_PER_MINUTE);
  await resumeApp(services);

  expect(await screen.findByText('Your phone’s clock is wrong')).toBeOnTheScreen();
});

test('shows the offline banner in airplane mode', async () => {
  const { services } = await openHome();

  await setAirplaneMode(services, true);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('explains a failed plan sync while online', async () => {
  const { services, device } = await openHome();
  device.transport.injectFault('GET /plan', replyAsProxy(503));

  await resumeApp(services);

  expect(await screen.findByText(/server has a problem/)).toBeOnTheScreen();
});

describe('with two responses submitted offline', () => {
  let services;
  let device;
  let prompts;

  beforeEach(async () => {
    ({ services, device, prompts } = await openHome());
    await answerPromptOffline(services, prompts[0]);
    await answerPromptOffline(services, prompts[1]);
  });

  async function rejectSecondResponse(status, code) {
    device.transport.injectFault('POST /responses', nodeHttpAdapter, { count: 1 });
    device.transport.injectFault('POST /responses', replyWithApiError(status, code), { count: 1 });
    await setAirplaneMode(services, false);
  }

  test('counts the waiting responses', async () => {
    expect(await screen.findByText('2 questionnaires are waiting to be sent')).toBeOnTheScreen();
  });

  test.each([
    [422, 'prompt_expired', /couldn’t be counted.*had expired before it was opened/],
    [400, 'validation_failed', /couldn’t be counted.*server didn’t accept them/],
  ])('explains a rejection with %i %s', async (status, code, explanation) => {
    await rejectSecondResponse(status, code);

    expect(await screen.findByRole('alert')).toHaveTextContent(explanation);
  });

  test('leaves a rejected response out of the progress', async () => {
    await rejectSecondResponse(422, 'prompt_expired');
    await findProgressRing(1);

    await answerPrompt(services, prompts[2]);

    expect(listSyncStates(services)).toEqual(['synced', 'failed', 'synced']);
    expect(await findProgressRing(2)).toBeOnTheScreen();
  });
});

test('sends a waiting response on "Send now"', async () => {
  const { services, device, prompts } = await openHome();
  device.transport.injectFault('POST /responses', replyAsProxy(503));
  await answerPrompt(services, prompts[0]);
  // Automatic retries pause in the background, so only the button can send the response.
  device.controls.setState({ isAppActive: false });
  device.transport.clearFaults();

  await pressButton('Send now');

  await waitFor(() => expect(listSyncStates(services)).toEqual(['synced']));
});
