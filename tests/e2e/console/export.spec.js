import { parseExportArchive } from '@nosenote/api/tests/support/exportArchive.js';
import { downloadFile } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createParticipant, createParticipants } from './support/studyData.js';

test('exports only the country of the filter', async ({ page, study }) => {
  const [included] = await createParticipants(study, [
    { countryCode: 'DE', responseCount: 1 },
    { countryCode: 'US', responseCount: 1 },
  ]);
  await page.goto('export');

  await page.getByLabel('Country filter').selectOption('Germany');
  const { tables } = parseExportArchive(await downloadFile(page, 'Download ZIP'));

  expect(tables['prompts.csv']).toMatchObject([{ participant_id: included.id }]);
});

for (const { isChecked, expectedCount } of [
  { isChecked: false, expectedCount: 0 },
  { isChecked: true, expectedCount: 2 },
]) {
  test(`exports ${expectedCount} of 2 photos when "Include photos" is ${isChecked}`, async ({
    page,
    study,
  }) => {
    await createParticipant(study, { responseCount: 2 });
    await page.goto('export');

    await page.getByLabel('Include photos').setChecked(isChecked);
    const { files } = parseExportArchive(await downloadFile(page, 'Download ZIP'));

    expect(Object.keys(files).filter(name => name.endsWith('.jpg'))).toHaveLength(expectedCount);
  });
}
