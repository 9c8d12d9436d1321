import { screen } from '@testing-library/react-native';
import { enterText, findHeading, pressButton } from '../support/renderApp';
import { listSmsTo, openPhoneEntry } from '../support/setupSteps';
import { queryDatabase } from '../support/testApi';

describe('pasting an international number in Arabic-Indic digits', () => {
  beforeEach(async () => {
    await openPhoneEntry({ regionCode: 'US' });
    await enterText('Mobile number', '+٩٧٢ ٥٠ ١٢٣ ٤٥٦٧');
  });

  test('shows the number in E.164', () => {
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('+972501234567');
  });

  test('moves the country selector', () => {
    expect(screen.getByRole('button', { name: 'Country or region: Israel' })).toBeOnTheScreen();
  });

  test('sends the code to the normalized number', async () => {
    // The other Jest project may have requested a code for this number within the resend interval.
    await queryDatabase('DELETE FROM sign_in_codes');
    const previousMessages = await listSmsTo('+972501234567');

    await pressButton('Send code');
    await findHeading('Enter your code');

    expect(await listSmsTo('+972501234567')).toHaveLength(previousMessages.length + 1);
  });
});
