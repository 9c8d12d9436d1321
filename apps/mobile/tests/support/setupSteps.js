import { fireEvent, screen } from '@testing-library/react-native';
import { createPhoneNumber, ENROLMENT_TIME, signIn } from './participants';
import { enterText, findHeading, pressButton, renderApp } from './renderApp';
import { apiHttp, queryDatabase, setServerTime } from './testApi';
import { createTestDevice, startTestServices } from './testDevice';

export async function listSmsTo(phoneE164) {
  const { data: messages } = await apiHttp.get('/dev/sms');
  return messages.filter(sms => sms.to === phoneE164);
}

export async function findParticipantRow(phoneE164) {
  const [row] = await queryDatabase('SELECT * FROM participants WHERE phone_e164 = $1', [
    phoneE164,
  ]);
  return row;
}

export async function openPhoneEntry(deviceState) {
  const device = await createTestDevice(deviceState);
  const services = await renderApp(device);
  await pressButton('Continue');
  await findHeading('What’s your mobile number?');
  return { device, services };
}

export async function submitPhoneNumber(phoneText) {
  await enterText('Mobile number', phoneText);
  await pressButton('Send code');
}

export async function openCodeEntry(phoneE164 = createPhoneNumber()) {
  const app = await openPhoneEntry();
  await submitPhoneNumber(phoneE164);
  await findHeading('Enter your code');
  return { ...app, phoneE164 };
}

/** Launches the app with the steps before `routeName` (Eligibility, Consent, WakingHours) done. */
export async function openOnboardingStep(routeName, { fontScale, ...deviceState } = {}) {
  await setServerTime(ENROLMENT_TIME);
  const device = await createTestDevice(deviceState);
  const phoneE164 = createPhoneNumber();
  const seedServices = await startTestServices(device);
  const { api, participant } = seedServices;
  await signIn(seedServices, phoneE164);
  if (routeName !== 'Eligibility') {
    await participant.updateParticipant({ eligibilityConfirmed: true });
  }
  if (routeName === 'WakingHours') {
    const consent = await api.getConsent('en');
    await participant.updateParticipant({ consentVersion: consent.version });
  }
  await seedServices.stopServices();

  return { device, phoneE164, services: await renderApp(device, { fontScale }) };
}

/** Sends the consent screen the layout events that a native ScrollView would. */
export async function emitConsentLayout({ viewportHeight, contentHeight }) {
  const scrollView = await screen.findByTestId('consent-scroll-view');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
}

export function scrollConsentTo(y) {
  fireEvent.scroll(screen.getByTestId('consent-scroll-view'), {
    nativeEvent: { contentOffset: { y } },
  });
}
