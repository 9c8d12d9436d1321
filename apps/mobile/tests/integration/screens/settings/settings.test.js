import { fireEvent, screen } from '@testing-library/react-native';
import { findHeading, pressButton, pressControl } from '../../../support/renderApp';
import { openSettingsRow } from '../../../support/settingsSteps';

test('shows saved waking hours in the Settings list', async () => {
  await openSettingsRow(/^Waking hours/);
  await pressButton(/I go to bed at/);
  fireEvent.changeText(await screen.findByTestId('time-picker'), '23:30');

  await pressButton('Save');
  await screen.findByText('Saved. Your new hours apply from tomorrow.');
  await pressButton('Back');

  expect(await screen.findByText('8:00 AM to 11:30 PM')).toBeOnTheScreen();
});

test('changes the language offline', async () => {
  const { device } = await openSettingsRow(/^Language/);
  device.controls.setState({ isAirplaneMode: true });

  await pressControl('radio', 'العربية');

  expect(await findHeading('اللغة')).toBeOnTheScreen();
});

test('shows the accepted consent statement', async () => {
  await openSettingsRow(/^Consent statement/);

  expect(await findHeading('About this study')).toBeOnTheScreen();
});
