import { TEAM_LOGINS } from '@nosenote/api/dev/logins.js';
import { expect, test } from '../support/fixtures.js';

function getNotifications(page) {
  return page.getByRole('region', { name: 'Notifications' }).getByRole('button');
}

test.beforeEach(async ({ page, preview, previewUrl, api }) => {
  await preview.openApp();
  await preview.enrolParticipant();
  await page.goto(`${previewUrl}/?apiUrl=${api.url}`);
  await page.frameLocator('iframe').getByText('How the study works').waitFor();
});

test('opens the next prompt from the dev panel', async ({ page, preview }) => {
  await preview.pressButton('Skip to the next prompt');
  await getNotifications(page).first().click();

  const app = page.frameLocator('iframe');
  await expect(app.getByRole('heading', { name: 'Do you smell anything' })).toBeVisible();
});

test("shows a team reply's notification in the dev panel", async ({ page, api }) => {
  const thread = await page.frames()[1].evaluate(() => {
    const message = { id: crypto.randomUUID(), subject: 'Payment', body: 'When is it sent?' };
    return window.nosenote.services.api.createThread(message);
  });
  const [{ email, password }] = TEAM_LOGINS;
  await page.request.post(`${api.url}/admin/sign-in`, { data: { email, password } });

  await page.request.post(`${api.url}/admin/threads/${thread.id}/messages`, {
    data: { id: crypto.randomUUID(), body: 'Next week.' },
  });

  await expect(getNotifications(page).filter({ hasText: 'New message' })).toBeVisible();
});
