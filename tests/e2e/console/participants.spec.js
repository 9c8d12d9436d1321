import { clickButton, getCard, getRows } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createParticipant, createParticipants } from './support/studyData.js';

test('finds a participant by the pasted start of the id', async ({ page, study }) => {
  const [participant] = await createParticipants(study, [{}, {}]);
  await page.goto('participants');

  await page.getByLabel('Participant ID').fill(` ${participant.shortId.toUpperCase()} `);
  await clickButton(page, 'Search');

  await expect(getRows(page).getByRole('link')).toHaveText([participant.shortId]);
});

test('filters participants by status', async ({ page, study }) => {
  const [withdrawn] = await createParticipants(study, [
    { responseCount: 1, isWithdrawn: true },
    {},
  ]);
  await page.goto('participants');

  await page.getByLabel('Status').selectOption('Withdrawn');

  await expect(getRows(page).getByRole('link')).toHaveText([withdrawn.shortId]);
});

test.describe('on the second page of 26 participants', () => {
  test.beforeEach(async ({ page, study }) => {
    await createParticipants(study, Array(26).fill({ countryCode: 'US' }));
    await page.goto('participants');
    await clickButton(page, 'Next');
    await expect(getRows(page)).toHaveCount(1);
  });

  test('returns to that page from a participant', async ({ page }) => {
    await getRows(page).getByRole('link').click();
    await getCard(page, 'Enrolment').waitFor();

    await page.goBack();

    await expect(page.getByText('Page 2')).toBeVisible();
  });

  test('restarts at the first page when the country filter changes', async ({ page }) => {
    await page.getByLabel('Country filter').selectOption('United States');

    await expect(getRows(page)).toHaveCount(25);
  });
});

test.describe('the participant page', () => {
  async function openParticipant(page, study, options) {
    const participant = await createParticipant(study, options);
    await page.goto(`participants/${participant.id}`);
  }

  test('shows each due prompt in the day-by-slot grid', async ({ page, study }) => {
    await openParticipant(page, study, { responseCount: 1, missedCount: 2 });

    const cells = getCard(page, 'Prompts').getByRole('cell');
    await expect(cells).toHaveText(['–', /Missed/, /Missed/, /Answered \d\d:\d\d/]);
  });

  test('reports a truncated id in the URL as not found', async ({ page }) => {
    await page.goto('participants/60374773');

    await expect(page.getByRole('alert')).toContainText('This cannot be found');
  });

  test('masks the phone number', async ({ page, study }) => {
    await openParticipant(page, study, { phoneE164: '+12025550178' });

    await expect(getCard(page, 'Enrolment')).toContainText('+1 ••• 78');
  });

  test('shows the device report', async ({ page, study }) => {
    await openParticipant(page, study, {
      deviceReport: { model: 'Pixel 8', clockOffsetSeconds: -2400 },
    });

    await expect(getCard(page, 'Phone')).toContainText(/Clock is wrong.*Pixel 8.*40 min slow/);
  });

  test('explains an earned award that cannot be paid', async ({ page, study }) => {
    await openParticipant(page, study, { responseCount: 20, payoutEmail: null });

    await expect(getCard(page, 'Payout')).toContainText(/No email address.*USD\s20\.00, earned/);
  });

  test('opens a response’s photo at full size', async ({ page, study }) => {
    await openParticipant(page, study, { responseCount: 1 });

    await getCard(page, 'Responses').getByRole('button', { name: 'Photo' }).click();

    const photo = page.getByRole('dialog').getByRole('img');
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  });
});
