import {
  clickButton,
  downloadFile,
  getCard,
  getPageHeading,
  getRows,
  openNavigationLink,
  submitSignIn,
  waitForToast,
} from './support/actions.js';
import { ADMIN, expect, RESEARCHER, test } from './support/fixtures.js';

async function deactivateMember(page, { email }) {
  await clickButton(getRows(page, email), 'Deactivate');
  await clickButton(page.getByRole('dialog'), 'Deactivate');
}

test.beforeEach(async ({ page }) => {
  await page.goto('team');
});

test('adds a researcher who can sign in for the chosen country', async ({ page }) => {
  const credentials = { email: 'kenji@lab.example', password: 'a first password' };
  await clickButton(page, 'Add member');

  await page.getByLabel('Email address').fill(credentials.email);
  await page.getByLabel('First password').fill(credentials.password);
  await page.getByRole('checkbox', { name: 'Japan' }).check();
  await clickButton(page, 'Save');

  await clickButton(page, 'Sign out');
  await submitSignIn(page, credentials);
  await openNavigationLink(page, 'Account');
  await expect(getCard(page, 'Your access').getByRole('definition')).toHaveText([
    'Researcher',
    'Japan',
  ]);
});

test('changes a member’s role', async ({ page }) => {
  await clickButton(getRows(page, RESEARCHER.email), 'Edit');

  await page.getByLabel('Role').selectOption('Admin');
  await clickButton(page, 'Save');

  await expect(getRows(page, RESEARCHER.email)).toContainText(/Admin.*All countries/);
});

test('resets a member’s password', async ({ page }) => {
  const password = 'a replacement password';
  await clickButton(getRows(page, RESEARCHER.email), 'Reset password');

  await page.getByLabel('New password').fill(password);
  await clickButton(page.getByRole('dialog'), 'Reset password');

  await clickButton(page, 'Sign out');
  await submitSignIn(page, { ...RESEARCHER, password });
  await expect(getPageHeading(page)).toHaveText('Overview');
});

test('deactivates a member after confirmation', async ({ page }) => {
  await deactivateMember(page, RESEARCHER);

  await expect(getRows(page, RESEARCHER.email)).toContainText('Deactivated');
});

test('refuses to deactivate the last admin', async ({ page }) => {
  await deactivateMember(page, ADMIN);

  await expect(page.getByRole('alert')).toContainText('The study needs an active admin');
});

test('lists a member’s actions in the audit log, newest first', async ({ page }) => {
  await deactivateMember(page, RESEARCHER);
  await waitForToast(page, 'Member deactivated.');
  await openNavigationLink(page, 'Export');
  await downloadFile(page, 'Download ZIP');

  await openNavigationLink(page, 'Audit log');

  await expect(getRows(page, ADMIN.email)).toHaveText([
    /Exported data.*Without photos/,
    /Changed a member.*researcher@nosenote\.example.*Deactivated/,
    /Signed in/,
  ]);
});
