import { screen, waitFor } from '@testing-library/react-native';
import { findHeading, pressButton, pressControl, restartApp } from '../../../support/renderApp';
import { findParticipantRow, openOnboardingStep } from '../../../support/setupSteps';
import { failWithTimeout, replyWithApiError } from '../../../support/testTransport';

async function acceptConsent() {
  await pressControl('checkbox', 'I’ve read to the end');
  await pressButton('Accept');
}

test('records the accepted statement', async () => {
  const { services, phoneE164 } = await openOnboardingStep('Consent');
  const { version } = await services.api.getConsent('en');

  await acceptConsent();

  await findHeading('When are you awake?');
  expect(await findParticipantRow(phoneE164)).toMatchObject({
    consent_version: version,
    consent_language: 'en',
  });
});

test('fetches the statement again when its version is outdated', async () => {
  const { device } = await openOnboardingStep('Consent');
  device.transport.injectFault('PUT /participant', replyWithApiError(409, 'consent_outdated'));

  await acceptConsent();

  await waitFor(() => expect(device.transport.countRequests('GET /consent')).toBe(2));
});

test('loads the statement on retry after a timeout', async () => {
  const { device, services } = await openOnboardingStep('Consent');
  await screen.findByRole('button', { name: 'Accept' });
  device.transport.injectFault('GET /consent', failWithTimeout, { count: 1 });
  await restartApp(services);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('deletes the account when consent is declined', async () => {
  const { phoneE164 } = await openOnboardingStep('Consent');

  await pressButton('Decline');
  await pressButton('Decline and sign out');

  await findHeading('Choose your language');
  expect(await findParticipantRow(phoneE164)).toBeUndefined();
});
