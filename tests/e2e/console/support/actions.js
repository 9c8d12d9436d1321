import { readFile } from 'node:fs/promises';

// `container` is a Playwright page or locator.

export function clickButton(container, name) {
  return container.getByRole('button', { name, exact: true }).click();
}

export function openNavigationLink(page, name) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}

export function getCard(page, name) {
  return page.getByRole('region', { name, exact: true });
}

export function getPageHeading(page) {
  return page.getByRole('heading', { level: 1 });
}

/** Locates the body rows of the tables in `container`, or only those that contain `text`. */
export function getRows(container, text) {
  return container.locator('tbody tr', { hasText: text });
}

export async function submitSignIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await clickButton(page, 'Sign in');
}

export async function submitNewThread(page, { subject, body }) {
  await page.getByLabel('Subject').fill(subject);
  await page.getByLabel('Message').fill(body);
  await clickButton(page, 'Send message');
}

export function waitForToast(page, message) {
  return page.getByRole('status').getByText(message).waitFor();
}

export async function downloadFile(page, linkName) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('link', { name: linkName }).click();
  const download = await downloadPromise;
  return readFile(await download.path());
}

/** Changes a resource behind the open page, as another admin would. */
export function putResource(page, url, data) {
  return page.request.put(url, { data, failOnStatusCode: true });
}
