import {
  clickButton,
  downloadFile,
  getCard,
  getPageHeading,
  getRows,
  submitNewThread,
  waitForToast,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createParticipant, createParticipants } from './support/studyData.js';

async function submitGiftCardCode(page, giftCardCode) {
  await page.getByLabel('Gift card code').fill(giftCardCode);
  await clickButton(page, 'Send gift card');
}

function postBaseGiftCard(page, participant, { giftCardCode, apiUrl = '' }) {
  const data = { awards: ['base'], giftCardCode };
  return page.request.post(`${apiUrl}/admin/participants/${participant.id}/gift-cards`, { data });
}

async function readLatestMail(page) {
  const response = await page.request.get('/dev/mail');
  const [mail] = await response.json();
  return mail;
}

test('sums what is owed by country and currency', async ({ page, study }) => {
  await createParticipants(study, [
    { countryCode: 'JP', responseCount: 20 },
    { countryCode: 'US', responseCount: 20 },
    { countryCode: 'US', responseCount: 40 },
  ]);

  await page.goto('payouts');

  await expect(getCard(page, 'Owed by country').getByRole('listitem')).toHaveText([
    /Japan.*JPY\s3,000/,
    /United States.*USD\s50\.00/,
  ]);
});

test('leaves the bonus owed when a card pays only the base', async ({ page, study }) => {
  await createParticipant(study, { responseCount: 40 });
  await page.goto('payouts');
  await clickButton(page, 'Enter code');

  await page.getByRole('checkbox', { name: 'Bonus' }).uncheck();
  await submitGiftCardCode(page, 'BASE-ONLY-1');

  await expect(page.getByRole('cell', { name: /^Bonus USD\s10\.00$/ })).toBeVisible();
});

test.describe('a participant who has earned the base without an email address', () => {
  const CARD_TITLE = 'Waiting for an email address';

  test('is listed apart from those who can be paid', async ({ page, study }) => {
    const [participant] = await createParticipants(study, [
      { responseCount: 20, payoutEmail: null },
      { responseCount: 20, payoutEmail: 'ada@example.org' },
    ]);

    await page.goto('payouts');

    await expect(getCard(page, CARD_TITLE).getByRole('link')).toHaveText([participant.shortId]);
  });

  test('can be sent a message after a deletion request', async ({ page, study }) => {
    await createParticipant(study, {
      responseCount: 20,
      payoutEmail: null,
      isWithdrawn: true,
      deletionRequestedAt: new Date(),
    });
    await page.goto('payouts');

    await clickButton(getCard(page, CARD_TITLE), 'Write to participant');
    await submitNewThread(page, { subject: 'Your gift card', body: 'Please add an address.' });

    await expect(getPageHeading(page)).toHaveText('Your gift card');
  });
});

test.describe('a participant who is owed the base', () => {
  let participant;

  test.beforeEach(async ({ study }) => {
    participant = await createParticipant(study, {
      responseCount: 20,
      payoutEmail: 'ada@example.org',
    });
  });

  test('is mailed the entered code', async ({ page }) => {
    await page.goto('payouts');
    await clickButton(page, 'Enter code');

    await submitGiftCardCode(page, '  FIRST-CODE-1 ');

    await expect(getRows(getCard(page, 'Cards sent'))).toContainText([participant.shortId]);
    expect(await readLatestMail(page)).toMatchObject({
      to: 'ada@example.org',
      text: expect.stringContaining('FIRST-CODE-1'),
    });
  });

  test('cannot be paid again after a colleague has paid', async ({ page }) => {
    await page.goto('payouts');
    await clickButton(page, 'Enter code');
    await postBaseGiftCard(page, participant, { giftCardCode: 'COLLEAGUE-1' });

    await submitGiftCardCode(page, 'SECOND-CODE-1');

    await expect(page.getByText('Nobody to pay')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('no longer owed');
  });

  test('stays unpaid after a mail failure', async ({ failingMailApiUrl, page }) => {
    await page.goto(`${failingMailApiUrl}/console/payouts`);
    await clickButton(page, 'Enter code');

    await submitGiftCardCode(page, 'UNSENT-CODE-1');

    await expect(page.getByRole('alert')).toContainText('the email could not be sent');
    await expect(getCard(page, 'To pay')).toContainText('Email not sent');
  });

  test('is mailed the recorded card on retry', async ({ failingMailApiUrl, page }) => {
    await postBaseGiftCard(page, participant, {
      giftCardCode: 'RETRIED-CODE-1',
      apiUrl: failingMailApiUrl,
    });
    await page.goto('payouts');

    await clickButton(page, 'Retry email');
    await clickButton(page, 'Send gift card');

    await waitForToast(page, 'Gift card sent.');
    expect((await readLatestMail(page)).text).toContain('RETRIED-CODE-1');
  });

  test('is resent the same card at a corrected address', async ({ page, db }) => {
    await postBaseGiftCard(page, participant, { giftCardCode: 'RESENT-CODE-1' });
    await db('participants').update({ payoutEmail: 'corrected@example.org' });
    await page.goto(`participants/${participant.id}`);

    await clickButton(page, 'Resend');
    await clickButton(page.getByRole('dialog'), 'Resend');

    await waitForToast(page, 'Gift card sent again.');
    expect(await readLatestMail(page)).toMatchObject({
      to: 'corrected@example.org',
      text: expect.stringContaining('RESENT-CODE-1'),
    });
  });

  test('appears in the finance CSV without the code', async ({ page }) => {
    await postBaseGiftCard(page, participant, { giftCardCode: 'SECRET-CODE-1' });
    await page.goto('payouts');

    const csv = String(await downloadFile(page, 'Download CSV'));

    expect(csv).toContain(participant.id);
    expect(csv).not.toContain('SECRET-CODE-1');
  });
});
