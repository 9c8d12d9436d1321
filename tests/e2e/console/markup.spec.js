import { getCard, getPageHeading } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createParticipant, createThread, setSmellDescription } from './support/studyData.js';

const MARKUP = '<b>Coffee</b> &amp; <img src="x" alt="toast">';

test('shows markup in a description as text', async ({ page, study }) => {
  const participant = await createParticipant(study, { responseCount: 1 });
  await setSmellDescription(study, MARKUP);

  await page.goto(`participants/${participant.id}`);

  await expect(getCard(page, 'Responses')).toContainText(MARKUP);
});

test('shows markup in a subject as text', async ({ page, study }) => {
  await createThread(study, await createParticipant(study), { subject: MARKUP });

  await page.goto('inbox');
  await page.getByRole('link', { name: MARKUP }).click();

  await expect(getPageHeading(page)).toHaveText(MARKUP);
});

test('shows markup in a message as text', async ({ page, study }) => {
  await createThread(study, await createParticipant(study), { body: MARKUP });

  await page.goto('inbox');
  await page.getByRole('link', { name: MARKUP }).click();

  await expect(page.getByRole('list', { name: 'Messages' })).toContainText(MARKUP);
});
