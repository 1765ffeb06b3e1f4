import { expect, test as baseTest, type Page } from '@playwright/test';

import { evaluateFakes } from './support';
import { startWebServer } from './support/web-server';

/** `page` shows the demo. No API server runs. */
const test = baseTest.extend({
  async page({ page }, provide) {
    const webServer = await startWebServer();
    await page.addInitScript('window.testSettings = { isDemo: true };');
    await page.goto(webServer.url);
    await provide(page);
    webServer.stop();
  },
});

async function signInAsDana(page: Page) {
  await page.getByRole('textbox', { name: 'Email' }).fill('dana@example.com');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  const dialogTitle = await evaluateFakes(page, (fakes) => fakes.dialogs.confirmations[0]!.title);
  await page.getByLabel('Sign-in code').fill(/\d{6}/.exec(dialogTitle)![0]);
}

test('the demo shows its seed after sign-in, also after a reload', async ({ page }) => {
  await signInAsDana(page);
  await expect(page.getByText('My meeting moved.')).toBeVisible();

  await page.reload();
  await signInAsDana(page);

  await expect(page.getByText('My meeting moved.')).toBeVisible();
});
