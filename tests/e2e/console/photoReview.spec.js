import { clickButton, getCard } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createParticipant, createParticipants } from './support/studyData.js';

function getPhotos(page) {
  return page.getByRole('list', { name: 'Photos' }).getByRole('listitem');
}

test('marks only the visible page of photos as reviewed', async ({ page, study }) => {
  await createParticipant(study, { responseCount: 25 });
  await page.goto('photos');

  await clickButton(page, 'Mark this page as reviewed');

  await expect(getPhotos(page)).toHaveCount(1);
});

test('lists the oldest unreviewed photo first', async ({ page, study }) => {
  const [newer, older] = await createParticipants(study, [
    { responseCount: 1, idleDayCount: 0 },
    { responseCount: 1, idleDayCount: 3 },
  ]);

  await page.goto('photos');

  await expect(getPhotos(page).getByRole('link')).toHaveText([older.shortId, newer.shortId]);
});

test('lists a reviewed photo under Reviewed', async ({ page, study }) => {
  await createParticipant(study, { responseCount: 1 });
  await study.db('photos').update({ reviewedAt: new Date() });
  await page.goto('photos');

  await clickButton(page, 'Reviewed');

  await expect(getPhotos(page)).toHaveCount(1);
});

test('removes a photo from the grid after confirmation', async ({ page, study }) => {
  await createParticipant(study, { responseCount: 1 });
  await page.goto('photos');

  await clickButton(page, 'Remove');
  await clickButton(page.getByRole('dialog'), 'Remove');

  await expect(page.getByText('No photos to review')).toBeVisible();
});

test('keeps the response whose photo is removed on the participant page', async ({
  page,
  study,
}) => {
  const participant = await createParticipant(study, { responseCount: 1 });
  await page.goto(`participants/${participant.id}`);
  const responses = getCard(page, 'Responses').getByRole('listitem');
  await responses.getByRole('button', { name: 'Photo' }).click();

  await clickButton(page, 'Remove');
  await clickButton(page.getByRole('dialog', { name: 'Remove this photo?' }), 'Remove');

  await expect(responses).toHaveText([/Photo removed by the team.*Day 1/]);
});
