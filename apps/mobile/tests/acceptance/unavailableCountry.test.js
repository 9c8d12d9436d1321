import { enterText, findHeading, pressButton, pressControl } from '../support/renderApp';
import { listSmsTo, openPhoneEntry, submitPhoneNumber } from '../support/setupSteps';

describe('a valid number with a country that is not recruiting', () => {
  beforeEach(async () => {
    await openPhoneEntry();
    await pressButton(/^Country or region/);
    await enterText('Search by name or code', 'France');
    await pressControl('radio', /France/);
    await submitPhoneNumber('06 12 34 56 78');
  });

  test('shows the not-available screen', async () => {
    expect(await findHeading('Not available in your country')).toBeOnTheScreen();
  });

  test('sends no code', async () => {
    await findHeading('Not available in your country');

    expect(await listSmsTo('+33612345678')).toEqual([]);
  });
});
