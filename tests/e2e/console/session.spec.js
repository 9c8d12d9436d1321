import {
  clickButton,
  getPageHeading,
  getRows,
  openNavigationLink,
  submitSignIn,
  waitForToast,
} from './support/actions.js';
import { ADMIN, expect, RESEARCHER, test } from './support/fixtures.js';
import { createParticipant, createThread } from './support/studyData.js';

/** Waits for the country filter first, so that its request is not the one that gets the 401. */
async function expireSession(page, db) {
  await expect(page.getByLabel('Country filter')).toContainText('Germany');
  await db('teamSessions').update({ expiresAt: new Date(0) });
}

test.describe('signed out', () => {
  test.use({ member: null });

  test('opens the requested page after signing in with a pasted address', async ({ page }) => {
    await page.goto('payouts');

    await submitSignIn(page, { ...ADMIN, email: ` Ada <${ADMIN.email.toUpperCase()}> ` });

    await expect(getPageHeading(page)).toHaveText('Payouts');
  });

  test('reports a wrong password', async ({ page }) => {
    await page.goto('');

    await submitSignIn(page, { ...ADMIN, password: 'wrong password' });

    await expect(page.getByRole('alert')).toHaveText('The email address or password is wrong.');
  });

  test('states the waiting time after five wrong passwords', async ({ page }) => {
    const data = { email: ADMIN.email, password: 'wrong password' };
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await page.request.post('/admin/sign-in', { data });
    }
    await page.goto('');

    await submitSignIn(page, ADMIN);

    await expect(page.getByRole('alert')).toHaveText(
      /Too many attempts\. Try again in \d+ minutes/
    );
  });
});

test.describe('a session that expires during a reply', () => {
  test.beforeEach(async ({ page, study }) => {
    const participant = await createParticipant(study, { countryCode: 'DE' });
    await page.goto(`inbox/${await createThread(study, participant)}`);
    await page.getByLabel('Your reply').fill('A long reply');
    await expireSession(page, study.db);
    await clickButton(page, 'Send reply');
  });

  test('returns the same member to the unsent text', async ({ page }) => {
    await submitSignIn(page, ADMIN);

    await expect(page.getByRole('textbox', { name: 'Your reply' })).toHaveValue('A long reply');
  });

  test('hides the unsent text from another member', async ({ page }) => {
    await submitSignIn(page, RESEARCHER);

    await expect(page.getByRole('textbox', { name: 'Your reply' })).toHaveValue('');
  });
});

test('shows the sign-in form when a page loads after the session expired', async ({ page, db }) => {
  await page.goto('account');
  await expireSession(page, db);

  await openNavigationLink(page, 'Inbox');

  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('clears cached data on sign-out', async ({ page, study }) => {
  await createParticipant(study, { countryCode: 'US' });
  await page.goto('participants');
  await getRows(page).waitFor();
  await clickButton(page, 'Sign out');
  await page.route('**/admin/participants*', route => route.abort());

  await submitSignIn(page, RESEARCHER);
  await openNavigationLink(page, 'Participants');

  await expect(page.getByRole('search')).toBeVisible();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(getRows(page)).toHaveCount(0);
});

test('changes the member’s password', async ({ page }) => {
  const password = 'a much longer password';
  await page.goto('account');

  await page.getByLabel('Current password').fill(ADMIN.password);
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat new password').fill(password);
  await clickButton(page, 'Change password');
  await waitForToast(page, 'Password changed.');

  await clickButton(page, 'Sign out');
  await submitSignIn(page, { ...ADMIN, password });
  await expect(getPageHeading(page)).toHaveText('Overview');
});
