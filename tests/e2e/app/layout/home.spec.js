import { MS_PER_MINUTE } from '@nosenote/domain';
import { pressControl } from './support/controls.js';
import { describeAtFontScales, test } from './support/fixtures.js';
import { answerNextPrompt, insertPastResponses, syncApp } from './support/seedData.js';

const NOTHING_REPORT = {
  smelledSomething: false,
  description: null,
  categories: [],
  pleasantness: null,
  intensity: null,
  familiarity: null,
};

describeAtFontScales([1, 2], () => {
  test('the first day fits with each device problem', async ({ layout, page, preview }) => {
    await page.evaluate(() => window.nosenote.setClocks('2027-02-01T22:00:00Z'));
    await preview.enrolParticipant({ wakeEnd: '22:00' });
    await layout.checkScreen('Your first prompt comes tomorrow');

    await preview.setDeviceState({ notificationPermission: 'undetermined' });
    await layout.checkScreen('Turn on notifications');
    await preview.setDeviceState({ notificationPermission: 'denied' });
    await layout.checkScreen('Notifications are off');
    await preview.setDeviceState({ notificationPermission: 'granted', exactAlarmsAllowed: false });
    await layout.checkScreen('Prompts may arrive late');

    const { clockOffsetMs } = await preview.getDeviceState();
    await preview.setDeviceState({ clockOffsetMs: clockOffsetMs + 40 * MS_PER_MINUTE });
    await layout.checkScreen('Your phone’s clock is wrong');

    await preview.setDeviceState({ storageFailures: { keyValueStorage: ['read'] } });
    await preview.restartApp();
    await layout.checkScreen('Something went wrong');
  });

  test('Home fits in each state of a study day', async ({ layout, page, preview, db }) => {
    const { id } = await preview.enrolParticipant();
    await insertPastResponses(db, id, 22);
    await answerNextPrompt(page);
    await layout.checkScreen('Choose gift card or donation');

    await preview.skipToNextPrompt();
    await layout.checkScreen('A prompt is open');

    // The API rejects a smell report without a description.
    await answerNextPrompt(page, { description: '' });
    await layout.checkScreen('The study’s server didn’t accept them.');

    await preview.setDeviceState({ isAirplaneMode: true });
    await answerNextPrompt(page);
    await layout.checkScreen('1 questionnaire is waiting to be sent');

    await page.route('**/{plan,responses}*', route => route.abort());
    await preview.setDeviceState({ isAirplaneMode: false });
    await layout.checkScreen('No connection.');
  });

  test('the screens of an ended study fit', async ({ layout, page, preview, db }) => {
    const { id, createdAt } = await preview.enrolParticipant();
    await db('prompts').where({ participantId: id }).delete();
    await db('participants').where({ id }).update({
      status: 'completed',
      completedAt: createdAt,
      payoutEmail: 'alexandra.schmidt-hoffmann@university.example',
    });
    await syncApp(page);
    await layout.checkScreen('Your study has ended');

    await insertPastResponses(db, id, 40);
    await syncApp(page);
    await layout.checkScreen('The study team will email your gift card to:');
    await db('participants')
      .where({ id })
      .update({ baseSentAt: createdAt, bonusSentAt: createdAt });
    await syncApp(page);
    await layout.checkScreen('Your gift card was emailed');

    await pressControl(page, 'button', 'Your smell summary');
    await layout.checkScreen('Your average smell');
    await preview.pressButton('Close');
    await db('responses').where({ participantId: id }).update(NOTHING_REPORT);
    await page.evaluate(() => window.nosenote.services.queryClient.invalidateQueries());
    await pressControl(page, 'button', 'Your smell summary');
    await layout.checkScreen('No smells to rate');
  });
});
