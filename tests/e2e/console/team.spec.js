import {
  clickButton,
  getPageHeading,
  getRows,
  putResource,
  submitSignIn,
} from './support/actions.js';
import { ADMIN, expect, RESEARCHER, test } from './support/fixtures.js';

const NEW_CREDENTIALS = { email: 'kenji@lab.example', password: 'a first password' };

async function addResearcher(page, { email, password }, countryName) {
  await clickButton(page, 'Add member');
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel('First password').fill(password);
  await page.getByRole('checkbox', { name: countryName }).check();
  await clickButton(page, 'Save');
}

async function deactivateMember(page, { email }) {
  await clickButton(getRows(page, email), 'Deactivate');
  await clickButton(page.getByRole('dialog'), 'Deactivate');
}

test.beforeEach(async ({ page }) => {
  await page.goto('team');
});

test('adds a researcher who can sign in', async ({ page }) => {
  await addResearcher(page, NEW_CREDENTIALS, 'Japan');

  await clickButton(page, 'Sign out');
  await submitSignIn(page, NEW_CREDENTIALS);
  await expect(getPageHeading(page)).toHaveText('Overview');
});

test('lists an added researcher whom the country filter excluded', async ({ page }) => {
  await page.getByLabel('Country filter').selectOption('Germany');

  await addResearcher(page, NEW_CREDENTIALS, 'Japan');

  await expect(getRows(page, NEW_CREDENTIALS.email)).toContainText(/Researcher.*Japan/);
});

test('changes a member’s role', async ({ page }) => {
  await clickButton(getRows(page, RESEARCHER.email), 'Edit');

  await page.getByLabel('Role').selectOption('Admin');
  await clickButton(page, 'Save');

  await expect(getRows(page, RESEARCHER.email)).toContainText(/Admin.*All countries/);
});

test('changes a member’s countries', async ({ page }) => {
  await clickButton(getRows(page, RESEARCHER.email), 'Edit');

  await page.getByRole('checkbox', { name: 'United Kingdom' }).uncheck();
  await clickButton(page, 'Save');

  await expect(page.getByRole('cell', { name: 'Germany', exact: true })).toBeVisible();
});

test('keeps another admin’s choice of countries when a stale page changes an address', async ({
  page,
  db,
}) => {
  const { id } = await db('teamMembers').where({ email: RESEARCHER.email }).first();
  await clickButton(getRows(page, RESEARCHER.email), 'Edit');
  await putResource(page, `/admin/team-members/${id}`, { countryCodes: ['JP'] });

  await page.getByLabel('Email address').fill('renamed@lab.example');
  await clickButton(page, 'Save');

  await expect(getRows(page, 'renamed@lab.example')).toContainText(/Active\s*Japan/);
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
