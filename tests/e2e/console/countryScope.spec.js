import { getPageHeading, getRows } from './support/actions.js';
import { expect, RESEARCHER, test } from './support/fixtures.js';
import { createParticipants, createThread } from './support/studyData.js';

test('applies the country filter to every list of participants', async ({ page, study }) => {
  const history = { responseCount: 20, idleDayCount: 3 };
  const [included, excluded] = await createParticipants(study, [
    { ...history, countryCode: 'DE' },
    { ...history, countryCode: 'US' },
  ]);
  await createThread(study, included);
  await createThread(study, excluded);
  await page.goto('account');

  await page.getByLabel('Country filter').selectOption('Germany');

  for (const path of ['', 'participants', 'inbox', 'payouts', 'photos']) {
    await page.goto(path);
    await expect(page.getByRole('main'), `/${path}`).toContainText(included.shortId);
    await expect(page.getByRole('main'), `/${path}`).not.toContainText(excluded.shortId);
  }
});

test.describe('a researcher for Germany and the United Kingdom', () => {
  test.use({ member: RESEARCHER });

  test('sees only participants of those countries', async ({ page, study }) => {
    await createParticipants(study, [{ countryCode: 'DE' }, { countryCode: 'US' }]);

    await page.goto('participants');

    await expect(getRows(page)).toHaveText([/Germany/]);
  });

  test('has no link to an admin page', async ({ page }) => {
    await page.goto('account');

    await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
      'Overview',
      'Participants',
      'Inbox',
      'Payouts',
      'Photo review',
      'Export',
      'Account',
    ]);
  });

  for (const path of ['countries', 'team', 'audit-log']) {
    test(`cannot open /${path} by its URL`, async ({ page }) => {
      await page.goto(path);

      await expect(getPageHeading(page)).toHaveText('Page not available');
    });
  }
});
