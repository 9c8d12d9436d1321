import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findTab, pressButton } from '../../../support/renderApp';
import { findParticipantRow, openOnboardingStep } from '../../../support/setupSteps';
import { listScheduledNotifications } from '../../../support/testDevice';

/** The start keeps its default of 08:00. */
async function setWakeEnd(clockTime) {
  await pressButton(/I go to bed at/);
  fireEvent.changeText(screen.getByTestId('time-picker'), clockTime);
}

async function startStudy() {
  await pressButton('Start the study');
  await findTab('Home');
}

test.each([
  ['15:59', true],
  ['16:00', false],
  ['02:00', false],
  ['02:01', true],
])('sets for the window 08:00 to %s the disabled state to %s', async (wakeEnd, disabled) => {
  await openOnboardingStep('WakingHours');

  await setWakeEnd(wakeEnd);

  expect(screen.getByRole('button', { name: 'Start the study', disabled })).toBeOnTheScreen();
});

test('explains a window that is too short', async () => {
  await openOnboardingStep('WakingHours');

  await setWakeEnd('12:00');

  expect(screen.getByRole('alert')).toHaveTextContent(/between 8 and 18 hours/);
});

test('saves an overnight window', async () => {
  const { phoneE164 } = await openOnboardingStep('WakingHours');
  await setWakeEnd('01:30');

  await startStudy();

  expect(await findParticipantRow(phoneE164)).toMatchObject({
    wake_start: '08:00',
    wake_end: '01:30',
  });
});

test('explains notifications before it requests the permission', async () => {
  const { device } = await openOnboardingStep('WakingHours');

  await screen.findByText('Prompts arrive as notifications');

  expect(device.controls.getState().notificationPermission).toBe('undetermined');
});

test('requests the notification permission when the study starts', async () => {
  const { device } = await openOnboardingStep('WakingHours');

  await startStudy();

  expect(device.controls.getState().notificationPermission).toBe('granted');
});

test('schedules prompts when the study starts', async () => {
  const { device } = await openOnboardingStep('WakingHours');

  await startStudy();

  await waitFor(() => expect(listScheduledNotifications(device)).toHaveLength(8));
});

test('starts the study although the permission is denied', async () => {
  const { phoneE164 } = await openOnboardingStep('WakingHours', {
    permissionDialogResult: 'denied',
  });

  await startStudy();

  expect((await findParticipantRow(phoneE164)).status).toBe('active');
});
