import AxeBuilder from '@axe-core/playwright';
import { BASE_AWARD_RESPONSE_COUNT } from '@nosenote/domain';
import { clickButton, getPageHeading, openNavigationLink } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createParticipant, createThread, setSmellDescription } from './support/studyData.js';

const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];
const PAGE_PATHS = [
  '',
  'participants',
  'participants/:participantId',
  'inbox',
  'inbox/:threadId',
  'payouts',
  'photos',
  'export',
  'countries',
  'team',
  'audit-log',
  'account',
  'unknown',
];
const DIALOGS = [
  { path: 'participants/:participantId', buttonName: 'Write to participant' },
  { path: 'payouts', buttonName: 'Enter code' },
  { path: 'photos', buttonName: 'Photo by' },
  { path: 'countries', buttonName: 'Add country' },
  { path: 'team', buttonName: 'Add member' },
];

/** Gives every list a row, and returns the parameters of PAGE_PATHS. */
async function seedPages(study) {
  const participant = await createParticipant(study, {
    responseCount: 2,
    missedCount: 2,
    idleDayCount: 3,
    deviceReport: { exactAlarmsAllowed: false },
  });
  await createParticipant(study, { payoutEmail: null });
  await study.db('participants').update({ completedCount: BASE_AWARD_RESPONSE_COUNT });
  await setSmellDescription(study, 'Fresh coffee');
  const threadId = await createThread(study, participant, { subject: 'W'.repeat(120) });
  return { participantId: participant.id, threadId };
}

async function openLoadedPage(page, path, parameters) {
  await page.goto(path.replace(/:(\w+)/, (_, name) => parameters[name]));
  await getPageHeading(page).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
}

/** Runs every rule of axe in the light color scheme, and its color rules in the dark one. */
async function listViolations(page) {
  // The console has no frames, and the legacy mode saves opening a second page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  await page.emulateMedia({ colorScheme: 'light' });
  const lightResults = await axe.analyze();
  await page.emulateMedia({ colorScheme: 'dark' });
  const darkResults = await axe.withRules(COLOR_RULE_IDS).analyze();
  const violations = [...lightResults.violations, ...darkResults.violations];
  return violations.map(({ nodes: [node] }) => `${node.html}: ${node.failureSummary}`);
}

for (const path of PAGE_PATHS) {
  test(`/${path} has no axe violation`, async ({ page, study }) => {
    await openLoadedPage(page, path, await seedPages(study));

    expect(await listViolations(page)).toEqual([]);
  });
}

for (const { path, buttonName } of DIALOGS) {
  test(`the "${buttonName}" dialog has no axe violation`, async ({ page, study }) => {
    await openLoadedPage(page, path, await seedPages(study));

    await page.getByRole('button', { name: buttonName }).first().click();
    await page.getByRole('dialog').waitFor();

    expect(await listViolations(page)).toEqual([]);
  });
}

test('the overview of a study without countries has no axe violation', async ({ page, db }) => {
  await db('recruitingCountries').delete();

  await page.goto('');
  await page.getByText('Nobody can sign up').waitFor();

  expect(await listViolations(page)).toEqual([]);
});

test('the sign-in form with field errors has no axe violation', async ({ page, context }) => {
  await context.clearCookies();
  await page.goto('');

  await clickButton(page, 'Sign in');
  await page.getByText('Enter your password.').waitFor();

  expect(await listViolations(page)).toEqual([]);
});

test('returns the focus to the button that opened a dialog', async ({ page }) => {
  await page.goto('team');
  await clickButton(page, 'Add member');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Add member' })).toBeFocused();
});

test.describe('in a window 320 pixels wide', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('no page scrolls horizontally', async ({ page, study }) => {
    const parameters = await seedPages(study);

    for (const path of PAGE_PATHS) {
      await openLoadedPage(page, path, parameters);

      await expect(page.locator('html'), `/${path}`).toHaveJSProperty('scrollWidth', 320);
    }
  });

  test('navigates through the Menu button', async ({ page }) => {
    await page.goto('account');

    await clickButton(page, 'Menu');
    await openNavigationLink(page, 'Inbox');

    await expect(getPageHeading(page)).toHaveText('Inbox');
  });
});
