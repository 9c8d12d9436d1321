import { test as baseTest } from '../../../support/fixtures.js';
import { createLayoutChecker } from './layoutChecker.js';

// This is before the default waking hours, so the first day has all four prompts.
const START_TIME = '2027-02-01T06:00:00Z';

export { expect } from '../../../support/fixtures.js';

export const test = baseTest.extend({
  viewport: { width: 320, height: 568 },
  fontScale: [1, { option: true }],

  async layout({ page, preview, api, fontScale }, use) {
    await page.request.put(`${api.url}/dev/clock`, { data: { now: START_TIME } });
    // Android has every screen of iOS, plus the notices about exact alarms and the battery.
    await preview.openApp({ fontScale, os: 'android' });
    await use(createLayoutChecker(page));
  },
});

export function describeAtFontScales(fontScales, declareTests) {
  for (const fontScale of fontScales) {
    test.describe(`at font scale ${fontScale}`, () => {
      test.describe.configure({ mode: 'parallel' });
      test.use({ fontScale });
      declareTests();
    });
  }
}
