import { closeDialog, pressControl } from './support/controls.js';
import { describeAtFontScales, test } from './support/fixtures.js';
import { answerNextPrompt, insertPastResponses, syncApp } from './support/seedData.js';

describeAtFontScales([1, 2], () => {
  test('the settings screens fit', async ({ layout, page, preview }) => {
    await preview.enrolParticipant();
    await pressControl(page, 'tab', 'Settings');
    await layout.checkScreen('Preferences');

    await pressControl(page, 'button', 'Language');
    await layout.checkScreen('Deutsch');
    await preview.pressButton('Back');

    await pressControl(page, 'button', 'Waking hours');
    await pressControl(page, 'button', 'I go to bed at');
    await page.getByTestId('time-picker').fill('00:30');
    await preview.pressButton('Save');
    await layout.checkScreen('Saved. Your new hours apply from tomorrow.');
    await preview.pressButton('Back');

    await pressControl(page, 'button', 'Notifications');
    await preview.pressButton('Send a test notification');
    await layout.checkScreen('It will arrive in a few seconds.');
    await preview.setDeviceState({ notificationPermission: 'denied' });
    await layout.checkScreen('Without them you won’t know when a prompt opens.');
    await preview.pressButton('Back');

    await pressControl(page, 'button', 'Payment');
    await layout.checkInvalidForm('Save', 'Enter an email address');
    await pressControl(page, 'radio', 'Donate');
    await preview.pressButton('Save');
    await layout.checkScreen('Your choice is saved.');
    await preview.pressButton('Back');

    await pressControl(page, 'button', 'Consent statement');
    await layout.checkScreen('About this study');
  });

  test('the screens for leaving the study fit', async ({ layout, page, preview, db }) => {
    const participant = await preview.enrolParticipant();
    await insertPastResponses(db, participant.id, 20);
    await syncApp(page);
    await preview.setDeviceState({ isAirplaneMode: true });
    await answerNextPrompt(page);
    await pressControl(page, 'tab', 'Settings');

    await pressControl(page, 'button', 'Withdraw from the study');
    await pressControl(page, 'checkbox', 'Delete my data');
    await layout.checkScreen('What is deleted');
    await pressControl(page, 'checkbox', 'Delete my data');
    await preview.pressButton('Withdraw from the study');
    await layout.checkScreen('You will get no more prompts.');
    await closeDialog(page, 'Withdraw');
    await layout.checkScreen('Your request is saved on this phone');
    await preview.pressButton('Back');

    await preview.pressButton('Sign out');
    await layout.checkScreen('Go online before you sign out');
    await closeDialog(page, 'Cancel');

    await preview.setDeviceState({ isAirplaneMode: false });
    await pressControl(page, 'button', 'You can ask us to delete it');
    await preview.pressButton('Delete my data');
    await layout.checkScreen('Your answers, photos and messages will be deleted.');
    await closeDialog(page, 'Delete');
    await layout.checkScreen('We have received your request.');
    await preview.pressButton('Back');

    await pressControl(page, 'tab', 'Home');
    await layout.checkScreen('There will be no more prompts.');
  });
});
