import { expect, test } from '../support/fixtures.js';
import { createPhoneNumber } from '../support/previewDriver.js';

test('signs in with the code from the SMS', async ({ page, preview }) => {
  const phoneE164 = createPhoneNumber();
  await preview.openApp();

  await preview.pressButton('Continue');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phoneE164);
  await preview.pressButton('Send code');
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(await preview.readSignInCode(phoneE164));

  await expect(page.getByRole('heading', { name: 'Can you take part?' })).toBeVisible();
});

test('starts the study at the end of setup', async ({ page, preview, db }) => {
  const phoneE164 = createPhoneNumber();
  await preview.openApp();
  await preview.signIn(phoneE164);

  for (const question of [/18 or older/, /sense of smell/, /only this phone/]) {
    const group = page.getByRole('radiogroup', { name: question });
    await group.getByRole('radio', { name: 'Yes' }).click();
  }
  await preview.pressButton('Continue');
  await page.getByTestId('consent-scroll-view').hover();
  await page.mouse.wheel(0, 100_000);
  await preview.pressButton('Accept');
  await preview.pressButton('Start the study');

  await expect(page.getByText('How the study works')).toBeVisible();
  expect(await db('participants').where({ phoneE164 }).first()).toMatchObject({
    status: 'active',
    consentedAt: expect.any(Date),
    timeZone: 'UTC',
  });
});

test('stays signed in after a restart', async ({ page, preview }) => {
  await preview.openApp();
  await preview.enrolParticipant();

  await preview.restartApp();

  await expect(page.getByText('How the study works')).toBeVisible();
});
