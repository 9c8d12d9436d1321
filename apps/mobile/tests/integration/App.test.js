import { screen } from '@testing-library/react-native';
import { createActiveParticipant, fillDraft } from '../support/participants';
import { findHeading, pressButton, renderApp } from '../support/renderApp';
import { listSyncStates } from '../support/serviceState';
import { openOnboardingStep } from '../support/setupSteps';
import { createTestDevice } from '../support/testDevice';

const UNREADABLE_STORAGE = { storageFailures: { keyValueStorage: ['read'] } };

// React logs each error that a boundary catches.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('explains unreadable storage at launch', async () => {
  await renderApp(await createTestDevice(UNREADABLE_STORAGE));

  expect(screen.getByText(/couldn’t use your phone’s storage/)).toBeOnTheScreen();
});

test('starts on retry once storage is readable', async () => {
  const device = await createTestDevice(UNREADABLE_STORAGE);
  await renderApp(device);
  device.controls.setState({ storageFailures: {} });

  await pressButton('Try again');

  expect(await findHeading('Choose your language')).toBeOnTheScreen();
});

test('shows a message in place of a screen that throws', async () => {
  const { device } = await openOnboardingStep('WakingHours');
  device.components.TimePicker = () => {
    throw new Error('TimePicker failed to render');
  };

  await pressButton(/I go to bed at/);

  expect(await findHeading('Something went wrong')).toBeOnTheScreen();
});

// Android unmounts the tree when it destroys the activity, and keeps the process running.
test('finishes an upload after the tree is unmounted', async () => {
  const { device, prompts } = await createActiveParticipant();
  const services = await renderApp(device);
  await fillDraft(services, prompts[0]);
  await services.questionnaire.submitDraft();

  screen.unmount();
  await services.sync.waitUntilIdle();

  expect(listSyncStates(services)).toEqual(['synced']);
});
