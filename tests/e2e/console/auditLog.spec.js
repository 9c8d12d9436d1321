import { getRows, putResource } from './support/actions.js';
import { ADMIN, expect, RESEARCHER, test } from './support/fixtures.js';
import { createParticipant } from './support/studyData.js';

async function openLatestEvent(page) {
  await page.goto('audit-log');
  return getRows(page, ADMIN.email).first();
}

test('lists a member’s actions, newest first', async ({ page }) => {
  await page.request.get('/admin/export');

  await page.goto('audit-log');

  await expect(getRows(page, ADMIN.email)).toHaveText([
    /Exported data.*Without photos/,
    /Signed in/,
  ]);
});

test('describes a sent gift card', async ({ page, study }) => {
  const { id, shortId } = await createParticipant(study, { responseCount: 20 });
  const data = { awards: ['base'], giftCardCode: 'AUDITED-CODE-1' };
  await page.request.post(`/admin/participants/${id}/gift-cards`, { data });

  const event = await openLatestEvent(page);

  await expect(event.getByRole('cell')).toContainText([
    'Sent a gift card',
    `${shortId} · Base · USD 20.00`,
  ]);
});

test('describes a removed photo', async ({ page, study }) => {
  const { shortId } = await createParticipant(study, { responseCount: 1 });
  const { photoKey } = await study.db('photos').first();
  await page.request.delete(`/admin/photos/${photoKey}`);

  const event = await openLatestEvent(page);

  await expect(event.getByRole('cell')).toContainText(['Removed a photo', shortId]);
});

test('describes a changed country with all of its settings', async ({ page }) => {
  await putResource(page, '/admin/countries/DE', { open: false });

  const event = await openLatestEvent(page);

  await expect(event).toContainText('Germany · Closed · Base EUR 20.00 · Bonus EUR 10.00');
});

test('describes a changed member', async ({ page, db }) => {
  const { id } = await db('teamMembers').where({ email: RESEARCHER.email }).first();
  await putResource(page, `/admin/team-members/${id}`, { isActive: false });

  const event = await openLatestEvent(page);

  await expect(event).toContainText(/Changed a member.*researcher@nosenote\.example.*Deactivated/);
});

test('shows an unknown action by its code', async ({ page, db }) => {
  await db('auditEvents').update({ action: 'future_action' });

  const event = await openLatestEvent(page);

  await expect(event).toContainText('future_action');
});
