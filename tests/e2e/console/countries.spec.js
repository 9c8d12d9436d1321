import { clickButton, getRows, putResource } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ page }) => {
  await page.goto('countries');
});

async function saveBaseAmount(page, countryName, text) {
  await clickButton(getRows(page, countryName), 'Edit payment');
  await page.getByLabel('Base amount').fill(text);
  await clickButton(page, 'Save');
}

async function addSweden(page) {
  await clickButton(page, 'Add country');
  await page.getByLabel('Country', { exact: true }).selectOption('Sweden');
  await page.getByLabel('Currency').selectOption('SEK');
  await page.getByLabel('Base amount').fill('200');
  await page.getByLabel('Bonus amount').fill('100');
  await page.getByLabel('Open recruitment now').check();
  await clickButton(page, 'Save');
}

async function closeRecruitment(page, countryName) {
  await clickButton(getRows(page, countryName), 'Close recruitment');
  await clickButton(page.getByRole('dialog'), 'Close recruitment');
}

test('adds a country', async ({ page }) => {
  await addSweden(page);

  await expect(getRows(page, 'Sweden').getByRole('cell')).toContainText([
    'Open',
    'SEK 200.00',
    'SEK 100.00',
  ]);
});

test('lists an added country that the country filter excluded', async ({ page }) => {
  await page.getByLabel('Country filter').selectOption('Germany');

  await addSweden(page);

  await expect(getRows(page, 'Sweden')).toBeVisible();
});

test('closes recruitment after confirmation', async ({ page }) => {
  await closeRecruitment(page, 'Japan');

  await expect(getRows(page, 'Japan')).toContainText('Closed');
});

test('keeps another admin’s amount when a stale page closes recruitment', async ({ page }) => {
  await getRows(page, 'Germany').waitFor();
  await putResource(page, '/admin/countries/DE', { baseAmount: 35 });

  await closeRecruitment(page, 'Germany');

  await expect(getRows(page, 'Germany')).toContainText(/Closed.*EUR\s35\.00/);
});

test('keeps recruitment closed when a stale page changes an amount', async ({ page }) => {
  await getRows(page, 'Germany').waitFor();
  await putResource(page, '/admin/countries/DE', { open: false });

  await saveBaseAmount(page, 'Germany', '35');

  await expect(getRows(page, 'Germany')).toContainText(/Closed.*EUR\s35\.00/);
});

for (const { countryName, text, expected } of [
  { countryName: 'Germany', text: ' 12,50 ', expected: 'EUR 12.50' },
  { countryName: 'Japan', text: '４ ０００', expected: 'JPY 4,000' },
]) {
  test(`reads the amount "${text}" as ${expected}`, async ({ page }) => {
    await saveBaseAmount(page, countryName, text);

    await expect(getRows(page, countryName)).toContainText(expected);
  });
}

for (const { countryName, text, expected } of [
  { countryName: 'Germany', text: '€20', expected: 'without symbols' },
  { countryName: 'Germany', text: '0,00', expected: 'above 0' },
  { countryName: 'Japan', text: '4,000', expected: 'JPY has no decimal places' },
]) {
  test(`rejects the amount "${text}" with its cause`, async ({ page }) => {
    await saveBaseAmount(page, countryName, text);

    await expect(page.getByRole('alert')).toContainText(expected);
  });
}
