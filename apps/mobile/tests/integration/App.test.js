import { screen } from '@testing-library/react-native';
import { findHeading, pressButton, renderApp } from '../support/renderApp';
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
