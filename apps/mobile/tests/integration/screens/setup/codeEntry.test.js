import { MS_PER_MINUTE, MS_PER_SECOND } from '@nosenote/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, findHeading, pressButton } from '../../../support/renderApp';
import { listSmsTo, openCodeEntry } from '../../../support/setupSteps';
import { getServerTimeMs, readSignInCode } from '../../../support/testApi';
import { setClocks } from '../../../support/testDevice';

test('verifies the code as soon as it has six digits', async () => {
  const { phoneE164 } = await openCodeEntry();

  await enterText('6-digit code', await readSignInCode(phoneE164));

  expect(await findHeading('Can you take part?')).toBeOnTheScreen();
});

test('verifies a code in Arabic-Indic digits', async () => {
  const { phoneE164 } = await openCodeEntry();
  const code = await readSignInCode(phoneE164);

  await enterText(
    '6-digit code',
    code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit])
  );

  expect(await findHeading('Can you take part?')).toBeOnTheScreen();
});

test('sends the leading zero of a code', async () => {
  const { services } = await openCodeEntry();
  const verifyCode = jest.spyOn(services.api, 'verifyCode');

  await enterText('6-digit code', '٠١٢ ٣٤٥');

  await waitFor(() =>
    expect(verifyCode).toHaveBeenCalledWith(expect.objectContaining({ code: '012345' }))
  );
});

test('asks the system to autofill the code', async () => {
  await openCodeEntry();

  expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
});

test('explains an incomplete code', async () => {
  await openCodeEntry();
  await enterText('6-digit code', '123');

  await pressButton('Verify');

  expect(await screen.findByText('Enter all 6 digits.')).toBeOnTheScreen();
});

test('explains a wrong code', async () => {
  const { phoneE164 } = await openCodeEntry();
  const code = await readSignInCode(phoneE164);

  await enterText('6-digit code', code === '111111' ? '222222' : '111111');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('explains an expired code', async () => {
  const { device, phoneE164 } = await openCodeEntry();
  await setClocks(device, (await getServerTimeMs()) + 11 * MS_PER_MINUTE);

  await enterText('6-digit code', await readSignInCode(phoneE164));

  expect(await screen.findByText(/That code no longer works/)).toBeOnTheScreen();
});

test('offers no resend directly after a request', async () => {
  await openCodeEntry();

  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('sends a new code on request after 30 seconds', async () => {
  const { device, phoneE164 } = await openCodeEntry();
  await setClocks(device, (await getServerTimeMs()) + 30 * MS_PER_SECOND);

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect(await listSmsTo(phoneE164)).toHaveLength(2);
});
