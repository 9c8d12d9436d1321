import { randomUUID } from 'node:crypto';
import { MS_PER_MINUTE } from '@nosenote/domain';
import { createPhoneNumber } from '../../support/previewDriver.js';
import { closeDialog, enterText, pressControl } from './support/controls.js';
import { describeAtFontScales, test } from './support/fixtures.js';
import { syncApp } from './support/seedData.js';

const CLOSED_COUNTRY_PHONE_NUMBER = '+33612345678';

async function submitPhoneNumber(page, preview, phoneNumber) {
  await enterText(page, 'Mobile number', phoneNumber);
  await preview.pressButton('Send code');
}

describeAtFontScales([1, 2, 3], () => {
  test('the sign-in screens fit', async ({ layout, page, preview }) => {
    await layout.checkScreen('Welcome to Nosenote');
    await preview.pressButton('Continue');
    await layout.checkScreen('What’s your mobile number?');

    await pressControl(page, 'button', 'Country or region');
    await layout.checkScreen('Search by name or code');
    await enterText(page, 'Search by name or code', 'zzz');
    await layout.checkScreen('No country found');
    await preview.pressButton('Back');

    await layout.checkInvalidForm('Send code', 'That doesn’t look like a mobile number');
    await submitPhoneNumber(page, preview, CLOSED_COUNTRY_PHONE_NUMBER);
    await layout.checkScreen('Not available in your country');
    await preview.pressButton('Change country or number');

    await submitPhoneNumber(page, preview, createPhoneNumber());
    await layout.checkScreen('Enter your code');
    await preview.advanceClocks(MS_PER_MINUTE);
    await preview.setDeviceState({ isAirplaneMode: true });
    await enterText(page, '6-digit code', '000000');
    await layout.checkScreen('No connection.');
  });

  test('the onboarding screens fit', async ({ layout, page, preview }) => {
    await preview.signIn(createPhoneNumber());
    await layout.checkScreen('Can you take part?');
    for (const question of await page.getByRole('radiogroup').all()) {
      await question.getByRole('radio', { name: 'Yes' }).click();
    }
    await preview.pressButton('Continue');

    await layout.checkScreen('Scroll to the end to accept.');
    await preview.pressButton('Decline');
    await layout.checkScreen('Decline and leave?');
    await closeDialog(page, 'Cancel');
    await pressControl(page, 'checkbox', 'I’ve read to the end');
    await preview.pressButton('Accept');

    await layout.checkScreen('When are you awake?');
    await pressControl(page, 'button', 'I go to bed at');
    await page.getByTestId('time-picker').fill('03:30');
    await layout.checkScreen('Choose waking hours that last between 8 and 18 hours.');

    await preview.pressButton('Back');
    await preview.pressButton('Back');
    await page.getByRole('radio', { name: 'No' }).first().click();
    await preview.pressButton('Continue');
    await layout.checkScreen('We’ve deleted your account and your number.');
  });

  test('the screens of a device move fit', async ({ layout, page, preview, db }) => {
    const { id, phoneE164 } = await preview.enrolParticipant();
    await preview.advanceClocks(MS_PER_MINUTE);
    await db('participants').where({ id }).update({ deviceId: randomUUID() });
    await db('sessions')
      .where({ participantId: id })
      .update({ movedAt: db.ref('createdAt') });
    await syncApp(page);
    await layout.checkScreen('Your study has moved to another phone');

    await submitPhoneNumber(page, preview, phoneE164);
    await page.getByText('Enter your code').waitFor();
    await enterText(page, '6-digit code', await preview.readSignInCode(phoneE164));
    await layout.checkScreen('Move the study to this phone?');
  });
});
