import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium.js';

export default defineConfig({
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'e2e/app', use: { viewport: { width: 390, height: 844 } } },
    {
      name: 'console',
      testDir: 'e2e/console',
      fullyParallel: true,
      // A new context costs more than a test. Playwright clears cookies and routes between tests.
      use: { viewport: { width: 1280, height: 800 }, reuseContext: true },
    },
  ],
});
