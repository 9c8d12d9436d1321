export const DIALOG_SELECTOR = '[aria-modal=true]';

/** Presses the control whose name contains `name`, such as a list row that also has a value. */
export function pressControl(page, role, name) {
  return page.getByRole(role, { name }).click();
}

export function enterText(page, label, text) {
  return page.getByRole('textbox', { name: label }).fill(text);
}

export async function closeDialog(page, buttonName) {
  const dialog = page.locator(DIALOG_SELECTOR);
  await dialog.getByRole('button', { name: buttonName }).click();
  await dialog.waitFor({ state: 'detached' });
}
