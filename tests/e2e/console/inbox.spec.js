import {
  clickButton,
  getCard,
  getPageHeading,
  openNavigationLink,
  submitNewThread,
  waitForToast,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createParticipant, createThread } from './support/studyData.js';

function getMessages(page) {
  return page.getByRole('list', { name: 'Messages' }).getByRole('listitem');
}

function getReplyField(page) {
  return page.getByRole('textbox', { name: 'Your reply' });
}

test('lists unanswered threads first', async ({ page, study }) => {
  const participant = await createParticipant(study);
  await createThread(study, participant, { subject: 'Older', isUnanswered: true });
  await createThread(study, participant, { subject: 'Newer', isUnanswered: false });

  await page.goto('inbox');

  const threads = page.getByRole('list', { name: 'Threads' }).getByRole('link');
  await expect(threads).toHaveText([/Older.*Needs a reply/, /Newer/]);
});

test('shows an attachment', async ({ page, study }) => {
  const participant = await createParticipant(study, { responseCount: 1 });
  const { photoKey } = await study.db('photos').first();

  await page.goto(`inbox/${await createThread(study, participant, { photoKey })}`);

  await expect(page.getByAltText('Attached photo')).not.toHaveJSProperty('naturalWidth', 0);
});

test('starts a thread from the participant page', async ({ page, study }) => {
  const participant = await createParticipant(study);
  await page.goto(`participants/${participant.id}`);

  await clickButton(page, 'Write to participant');
  await submitNewThread(page, { subject: 'Notifications', body: 'Please turn them on.' });

  await expect(getPageHeading(page)).toHaveText('Notifications');
  await expect(getMessages(page)).toHaveText([/Please turn them on\./]);
});

test.describe('a thread of an Arabic-speaking participant', () => {
  const QUESTION = 'متى تصل بطاقة الهدية؟';

  test.beforeEach(async ({ page, study }) => {
    const participant = await createParticipant(study, { language: 'ar' });
    await page.goto(`inbox/${await createThread(study, participant, { body: QUESTION })}`);
  });

  async function sendReply(page, body) {
    await getReplyField(page).fill(body);
    await clickButton(page, 'Send reply');
  }

  /** The server stores the reply, but its HTTP response never reaches the page. */
  async function sendReplyWithLostResponse(page, body) {
    await getReplyField(page).waitFor();
    const dropResponse = async route => {
      await route.fetch();
      await route.abort();
    };
    await page.route('**/messages', dropResponse, { times: 1 });
    await sendReply(page, body);
    await page.getByRole('alert').waitFor();
  }

  test('names the language to reply in', async ({ page }) => {
    await expect(getReplyField(page)).toHaveAccessibleDescription(/in Arabic/);
  });

  test('reads right to left', async ({ page }) => {
    await expect(page.getByText(QUESTION)).toHaveCSS('direction', 'rtl');
  });

  test('shows a sent reply', async ({ page }) => {
    await sendReply(page, 'Tomorrow');

    await expect(getMessages(page)).toContainText([QUESTION, 'Tomorrow']);
  });

  test('retries a failed reply without a duplicate', async ({ page, db }) => {
    await sendReplyWithLostResponse(page, 'Tomorrow');

    await clickButton(page, 'Send reply');

    await waitForToast(page, 'Reply sent.');
    expect(await db('messages').where({ author: 'team' }).pluck('body')).toEqual(['Tomorrow']);
  });

  test('delivers a failed reply that was edited before the retry', async ({ page }) => {
    await sendReplyWithLostResponse(page, 'Tomorrow');

    await sendReply(page, 'On Monday');

    await expect(getMessages(page).last()).toContainText('On Monday');
  });

  test('names the limit for a reply that is too long', async ({ page }) => {
    await sendReply(page, 'a'.repeat(2001));

    await expect(page.getByRole('alert')).toContainText('at most 2,000 characters');
  });

  test('keeps an unsent reply when leaving is cancelled', async ({ page }) => {
    await getReplyField(page).fill('Tomorrow');

    await openNavigationLink(page, 'Payouts');
    await clickButton(page, 'Keep writing');

    await expect(getReplyField(page)).toHaveValue('Tomorrow');
  });

  test('can be marked as answered without a reply', async ({ page }) => {
    await clickButton(page, 'No reply needed');

    await expect(getCard(page, 'Details')).toContainText('Answered');
  });
});
