import { screen } from '@testing-library/react-native';
import { findHeading, pressButton, pressControl, restartApp } from '../../support/renderApp';
import {
  openCodeEntry,
  openOnboardingStep,
  openPhoneEntry,
  submitPhoneNumber,
} from '../../support/setupSteps';

async function pressBack(pressCount) {
  for (let index = 0; index < pressCount; index += 1) {
    await pressButton('Back');
  }
}

async function openNotAvailable() {
  await openPhoneEntry();
  await submitPhoneNumber('+33612345678');
  await findHeading('Not available in your country');
}

test.each([
  ['PhoneEntry', 1, openPhoneEntry],
  ['NotAvailable', 2, openNotAvailable],
  ['CodeEntry', 2, openCodeEntry],
  ['Eligibility', 1, () => openOnboardingStep('Eligibility')],
  ['Consent', 2, () => openOnboardingStep('Consent')],
  ['WakingHours', 3, () => openOnboardingStep('WakingHours')],
])(
  'reaches the language picker from %s with %i Back presses',
  async (_routeName, pressCount, openRoute) => {
    await openRoute();

    await pressBack(pressCount);

    expect(screen.getByRole('heading', { name: 'Choose your language' })).toBeOnTheScreen();
  }
);

test('resumes at code entry after a restart', async () => {
  const { services } = await openCodeEntry();

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Enter your code' })).toBeOnTheScreen();
});

test.each([
  ['Eligibility', 'Can you take part?'],
  ['Consent', 'Your consent'],
  ['WakingHours', 'When are you awake?'],
])('resumes at %s on launch', async (routeName, expectedHeading) => {
  await openOnboardingStep(routeName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('returns to the unfinished step after a change of language', async () => {
  await openOnboardingStep('WakingHours');
  await pressBack(3);

  await pressControl('radio', 'العربية');

  expect(await findHeading('ما ساعات استيقاظك؟')).toBeOnTheScreen();
});
