import AxeBuilder from '@axe-core/playwright';
import { BASE_AWARD_RESPONSE_COUNT } from '@nosenote/domain';
import { clickButton, getPageHeading, openNavigationLink } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createParticipant, createThread, setSmellDescription } from './support/studyData.js';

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

/** Creates a participant who appears in every list, and returns the parameters of PAGE_PATHS. */
async function seedPages(study) {
  const participant = await createParticipant(study, {
    responseCount: 2,
    missedCount: 2,
    idleDayCount: 3,
    deviceReport: { exactAlarmsAllowed: false },
  });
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

/** Runs axe in the light and the dark color scheme. */
async function listViolations(page) {
  const descriptions = [];
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    // The console has no frames, and the legacy mode saves opening a second page for each run.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    descriptions.push(
      ...violations.map(({ id, nodes }) => `${colorScheme}, ${id}: ${nodes[0].html}`)
    );
  }
  return descriptions;
}

test.describe.configure({ mode: 'parallel' });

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
