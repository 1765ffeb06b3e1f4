import type { Page } from '@playwright/test';

import { saveScreenshot } from '../../e2e/support';
import { auditAccessibility, auditLayout, type Finding } from './audit';
import { enlargeText, restoreText } from './text-scale';

/** A list of 500 rows is cut here. */
const MAX_HEIGHT = 3200;
/** A sheet gets only a part of each added height, so exact steps would converge slowly. */
const MIN_HEIGHT_STEP = 40;
const STANDARD_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 693 };

/** Resolves once images have loaded and several frames have passed with no change to the document. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let previousHtml;
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML;
      await Promise.allSettled([
        document.fonts.ready,
        ...[...document.images].map((image) => image.decode()),
      ]);
      // Playwright's clock replaces requestAnimationFrame. An animation still follows real frames.
      await document.body.animate([], 20).finished;
      // react-native-web reports a layout from a timer.
      await new Promise((resolve) => setTimeout(resolve));
      await document.body.animate([], 20).finished;
    }
  });
}

/** Returns how much of the open sheet, or else of the screen, is scrolled out of view. */
function measureHiddenHeight(): number {
  const dialog = document.querySelector('[role=dialog]');
  const scrollViews = [...document.querySelectorAll('div')]
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .filter((element) => (dialog ? element.contains(dialog) : !element.closest('[aria-hidden=true]')));
  return Math.max(
    ...[document.documentElement, ...scrollViews].map(
      (element) => element.scrollHeight - element.clientHeight,
    ),
  );
}

/** The app scrolls inside the window, where Playwright's `fullPage` option does not reach. */
async function fitViewportToContent(page: Page, prepareContent?: (page: Page) => Promise<void>) {
  await prepareContent?.(page);
  await waitUntilStable(page);
  const { width, height } = page.viewportSize()!;
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  if (hiddenHeight <= 1 || height === MAX_HEIGHT) return;
  const addedHeight = Math.max(hiddenHeight, MIN_HEIGHT_STEP);
  await page.setViewportSize({ width, height: Math.min(height + addedHeight, MAX_HEIGHT) });
  if (prepareContent) await waitUntilStable(page);
  await fitViewportToContent(page, prepareContent);
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitUntilStable(page);
}

/** Saves five pictures of the page, restores it, and returns the findings keyed by picture. */
export async function captureVariants(page: Page, statePath: string): Promise<Record<string, Finding[]>> {
  const findings: Record<string, Finding[]> = {};

  async function saveVariant(variantName: string, audits: ((page: Page) => Promise<Finding[]>)[]) {
    const pictureName = `${statePath}.${variantName}`;
    await saveScreenshot(page, pictureName);
    findings[pictureName] = (await Promise.all(audits.map((runAudit) => runAudit(page)))).flat();
  }

  await page.setViewportSize(NARROW_VIEWPORT);
  await fitViewportToContent(page);
  await saveVariant('320-light', [auditLayout]);
  await setColorScheme(page, 'dark');
  await saveVariant('320-dark', []);

  await page.setViewportSize(STANDARD_VIEWPORT);
  await fitViewportToContent(page);
  await saveVariant('390-dark', [auditAccessibility]);
  await setColorScheme(page, 'light');
  await saveVariant('390-light', [auditAccessibility, auditLayout]);

  await fitViewportToContent(page, enlargeText);
  await saveVariant('390-large-text', [auditLayout]);

  await restoreText(page);
  await page.setViewportSize(NARROW_VIEWPORT);
  await page.setViewportSize(STANDARD_VIEWPORT);
  await waitUntilStable(page);
  return findings;
}
