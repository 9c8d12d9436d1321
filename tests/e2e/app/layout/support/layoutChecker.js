import { expect } from '../../../support/fixtures.js';
import { listControlFaults } from './controlFaults.js';
import { DIALOG_SELECTOR } from './controls.js';
import { listTextFaults } from './textFaults.js';

// English is last, because the tests find their controls by English names.
const LANGUAGES = ['de', 'ar', 'en'];

export function createLayoutChecker(page) {
  const spinners = page.locator('[role=progressbar][aria-valuemax]:visible');

  /** Resolves once the app has rendered in `language`. */
  function changeLanguage(language) {
    return page.evaluate(async code => {
      const previousText = document.body.textContent;
      await window.nosenote.services.i18n.changeLanguage(code);
      while (document.body.textContent === previousText) await new Promise(requestAnimationFrame);
    }, language);
  }

  /** Lists the layout faults of the open dialog, or else of the screen. */
  async function listFaults() {
    const rootSelector =
      (await page.locator(DIALOG_SELECTOR).count()) > 0 ? DIALOG_SELECTOR : '#root';
    const faultLists = await Promise.all([
      page.evaluate(listTextFaults, rootSelector),
      page.evaluate(listControlFaults, rootSelector),
    ]);
    return faultLists.flat();
  }

  /**
   * Waits for `englishText`, then expects no layout fault in any of LANGUAGES. Switching languages
   * on each screen is faster than starting the app in each language.
   */
  async function checkScreen(englishText, afterLanguageChange) {
    await expect(page.getByText(englishText).filter({ visible: true }).first()).toBeVisible();
    for (const language of LANGUAGES) {
      await changeLanguage(language);
      await afterLanguageChange?.();
      await expect(spinners).toHaveCount(0);
      expect
        .soft(await listFaults(), `The screen with "${englishText}" in ${language}`)
        .toEqual([]);
    }
  }

  /** A form translates its errors on submission, so this presses `buttonName` in each language. */
  async function checkInvalidForm(buttonName, englishError) {
    const button = await page.getByRole('button', { name: buttonName }).elementHandle();
    await button.click();
    await checkScreen(englishError, () => button.click());
  }

  return { listFaults, checkScreen, checkInvalidForm };
}
