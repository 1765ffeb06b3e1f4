import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/e2e/support/chromium';
import { TIME_ZONE } from './tests/e2e/support/time-zone';

// Workers inherit the variable, so a local date in a test means the same instant as in the browser.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
