import { defineConfig } from '@playwright/test';

import e2eConfig from './playwright.config';
import type { CatalogOptions } from './tests/screenshots/support/fixtures';

export default defineConfig<object, CatalogOptions>({
  ...e2eConfig,
  testDir: 'tests/screenshots',
  outputDir: 'test-results/screenshots',
  reporter: [['list'], ['./tests/screenshots/support/findings-reporter.ts']],
  timeout: 240_000,
  workers: '100%',
  // Without a GPU, the software compositor is much faster than an emulated one.
  use: { ...e2eConfig.use, launchOptions: { ...e2eConfig.use?.launchOptions, args: ['--disable-gpu'] } },
  projects: [
    { name: 'typical', use: { datasetName: 'typical' } },
    { name: 'extreme', use: { datasetName: 'extreme' }, grep: /@extreme/ },
  ],
});
