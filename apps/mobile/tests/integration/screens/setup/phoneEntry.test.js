import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createPhoneNumber } from '../../../support/participants';
import { enterText, findHeading, pressButton } from '../../../support/renderApp';
import { openCodeEntry, openPhoneEntry, submitPhoneNumber } from '../../../support/setupSteps';
import { dropReply, failWithTimeout, replyAsProxy } from '../../../support/testTransport';

test.each([
  ['DE', 'Germany'],
  ['419', 'Choose'],
  [null, 'Choose'],
])('shows for the device region %s the country "%s"', async (regionCode, expectedName) => {
  await openPhoneEntry({ regionCode });

  expect(screen.getByLabelText(`Country or region: ${expectedName}`)).toBeOnTheScreen();
});

test('shows a national number in E.164 below the field', async () => {
  await openPhoneEntry({ regionCode: 'DE' });

  await enterText('Mobile number', '0151 2345-6789');

  expect(screen.getByText(/\+4915123456789/)).toBeOnTheScreen();
});

test('sends no request for an invalid number', async () => {
  const { device } = await openPhoneEntry();

  await submitPhoneNumber('12345');

  await screen.findByText(/doesn’t look like a mobile number/);
  expect(device.transport.countRequests('POST /auth/code')).toBe(0);
});

test('announces a validation error', async () => {
  await openPhoneEntry();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await submitPhoneNumber('');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('doesn’t look like a mobile number')
    )
  );
});

test.each([
  ['a lost connection', dropReply, /^No connection/],
  ['a timeout', failWithTimeout, /too slow/],
  ['a server fault', replyAsProxy(503), /server has a problem/],
  ['a captive portal', replyAsProxy(200), /sign-in page/],
])('explains %s', async (_description, fault, expectedMessage) => {
  const { device } = await openPhoneEntry();
  device.transport.injectFault('POST /auth/code', fault);

  await submitPhoneNumber(createPhoneNumber());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('dismisses the keyboard before code entry opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openCodeEntry();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('keeps the number after a failed request', async () => {
  await openPhoneEntry({ isAirplaneMode: true });

  await submitPhoneNumber('+4915123456789');

  await screen.findByText(/^No connection/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('+4915123456789');
});

test('requests no second code for the same number within the resend interval', async () => {
  const { device, services } = await openCodeEntry();
  await pressButton('Back');
  device.controls.setNow(services.stores.preferences.getState().pendingSignIn.requestedAtMs);

  await pressButton('Send code');

  await findHeading('Enter your code');
  expect(device.transport.countRequests('POST /auth/code')).toBe(1);
});

test('opens code entry for a returning participant of a closed country', async () => {
  await openPhoneEntry();
  await submitPhoneNumber('+33612345679');

  await pressButton('Already taking part?');

  expect(await screen.findByText(/is already in the study/)).toBeOnTheScreen();
});
