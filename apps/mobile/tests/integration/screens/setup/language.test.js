import { screen } from '@testing-library/react-native';
import { findHeading, pressControl, renderApp, restartApp } from '../../../support/renderApp';
import { createTestDevice } from '../../../support/testDevice';

test('lists 13 languages', async () => {
  await renderApp(await createTestDevice());

  expect(screen.getAllByRole('radio')).toHaveLength(13);
});

test.each([
  [['ar'], 'العربية'],
  [['sv', 'ja'], '日本語'],
  [['sv'], 'English'],
])('preselects for the device languages %j the option %s', async (preferredLanguages, name) => {
  await renderApp(await createTestDevice({ preferredLanguages }));

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('opens phone entry in the chosen language', async () => {
  await renderApp(await createTestDevice());

  await pressControl('radio', 'العربية');

  expect(await findHeading('ما رقم هاتفك المحمول؟')).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const services = await renderApp(await createTestDevice());
  await pressControl('radio', 'العربية');
  await findHeading('ما رقم هاتفك المحمول؟');

  await restartApp(services);

  expect(await findHeading('ما رقم هاتفك المحمول؟')).toBeOnTheScreen();
});

test('keeps the phone number left-to-right in Arabic', async () => {
  await renderApp(await createTestDevice());

  await pressControl('radio', 'العربية');

  expect(await screen.findByLabelText('رقم الهاتف المحمول')).toHaveStyle({ direction: 'ltr' });
});
