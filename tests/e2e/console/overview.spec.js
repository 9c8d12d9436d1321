import { clickButton, getCard, getPageHeading } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createParticipant, createParticipants } from './support/studyData.js';

test('shows an empty state for each chart of a new study', async ({ page }) => {
  await page.goto('');

  await expect(page.getByText('No data yet')).toHaveCount(4);
});

test('leads the admin of a study without countries to the Countries page', async ({ page, db }) => {
  await db('recruitingCountries').delete();
  await page.goto('');

  await page.getByRole('link', { name: 'open recruitment in a country' }).click();

  await expect(getPageHeading(page)).toHaveText('Countries');
});

test('draws the four charts', async ({ page, study }) => {
  await createParticipant(study, { responseCount: 5 });

  await page.goto('');

  await expect(page.getByRole('img', { name: /^Chart:/ })).toHaveText([
    /United States/,
    /\d+ \w{3}/,
    /100%/,
    /100%/,
  ]);
});

test('shows a chart’s values as a table', async ({ page, study }) => {
  await createParticipant(study, { responseCount: 3, missedCount: 1 });
  await page.goto('');
  const card = getCard(page, 'Compliance by study day');

  await clickButton(card, 'Table');

  await expect(card.getByRole('cell')).toHaveText(['1', '3', '4', '75%']);
});

test('lists active participants with no response for 48 hours', async ({ page, study }) => {
  const [inactive] = await createParticipants(study, [
    { responseCount: 1, idleDayCount: 3 },
    { responseCount: 1, idleDayCount: 0 },
  ]);

  await page.goto('');

  const card = getCard(page, 'No response for 48 hours');
  await expect(card.getByRole('link')).toHaveText([inactive.shortId]);
});

test('lists phones that cannot notify on time', async ({ page, study }) => {
  const [affected] = await createParticipants(study, [
    { deviceReport: { notificationsAllowed: false } },
    { deviceReport: { notificationsAllowed: true } },
  ]);

  await page.goto('');

  const cells = getCard(page, 'Phones that cannot notify on time').getByRole('cell');
  await expect(cells).toHaveText([affected.shortId, 'United States', 'Notifications are off']);
});

test('loads on retry after a connection failure', async ({ page }) => {
  await page.route('**/admin/overview', route => route.abort(), { times: 1 });
  await page.goto('');

  await clickButton(page.getByRole('alert').filter({ hasText: 'cannot be reached' }), 'Try again');

  await expect(page.getByRole('link', { name: 'Active participants' })).toBeVisible();
});
