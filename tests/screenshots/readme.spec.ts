import type { Page } from '@playwright/test';
import path from 'node:path';

import { SCREENSHOT_DIRECTORY } from '../e2e/support/paths';
import { openSignupSheet } from '../e2e/support/screens';
import { openTab, pressBack, pressButton, test } from './support';
import { waitUntilStable } from './support/capture';

const VIEWPORT = { width: 430, height: 932 };
const ROW_CSS = `
main { display: flex; gap: 20px; width: max-content }
img { width: 390px; border: 2px solid #6F948E; border-radius: 36px }`;

async function captureScreen(page: Page, expectedText: string): Promise<Buffer> {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await waitUntilStable(page);
  return page.screenshot();
}

async function saveRow(page: Page, screens: Buffer[], fileName: string): Promise<void> {
  const images = screens.map((screen) => `<img src="data:image/png;base64,${screen.toString('base64')}">`);
  await page.setContent(`<style>${ROW_CSS}</style><main>${images.join('')}</main>`);
  await page.getByRole('main').screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, 'readme', fileName),
    quality: 88,
    omitBackground: true,
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`${colorScheme} row`, async ({ scenario, openApp, openPage }) => {
    const page = await openApp(scenario.dana, { colorScheme, viewport: VIEWPORT, deviceScaleFactor: 2 });
    const screens = [await captureScreen(page, 'Coming up')];

    await openTab(page, 'Calendar');
    screens.push(await captureScreen(page, 'March 2027'));

    await pressButton(page, /^Soccer practice/);
    screens.push(await captureScreen(page, '60%'));
    await pressBack(page);

    await openSignupSheet(page);
    screens.push(await captureScreen(page, 'Tailgate grill'));
    await pressBack(page);

    await openTab(page, 'Packing');
    await pressButton(page, 'Game bag');
    screens.push(await captureScreen(page, '46°F'));

    await saveRow(await openPage(), screens, `screens-${colorScheme}.webp`);
  });
}
