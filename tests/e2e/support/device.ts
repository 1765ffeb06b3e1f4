import type { Page } from '@playwright/test';
import path from 'node:path';

import type { FakeAdapters } from '../../../dev/fakes';
import { SCREENSHOT_DIRECTORY } from './paths';

/** Those of an iPhone 14, whose screen is the default viewport. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export async function emulateSafeArea(page: Page): Promise<void> {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Reads or changes the fakes. `callback` runs in the page: it sees `argument`, and no other variable. */
export async function evaluateFakes<Result, Argument = undefined>(
  page: Page,
  callback: (fakes: FakeAdapters, argument: Argument) => Result | Promise<Result>,
  argument?: Argument,
): Promise<Result> {
  const fakesHandle = await page.evaluateHandle(() => window.fakes);
  return fakesHandle.evaluate(callback as (fakes: FakeAdapters, argument: unknown) => Result, argument);
}

/** Airplane mode. It lasts across `page.reload()`, which stands for an app restart. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const apiPattern = `${await page.evaluate(() => window.testSettings?.apiUrl)}/**`;
  if (isOffline) await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
  else await page.unroute(apiPattern);

  await evaluateFakes(page, (fakes, isOnline) => fakes.connectivity.setOnline(isOnline), !isOffline);
  await page.addInitScript(
    (isOnline) =>
      window.addEventListener('DOMContentLoaded', () => window.fakes.connectivity.setOnline(isOnline)),
    !isOffline,
  );
}

/** Sends the app to the background and back, which starts a poll without the wait for the next one. */
export async function resumeApp(page: Page): Promise<void> {
  await evaluateFakes(page, ({ appLifecycle }) => {
    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
  });
}

/** Writes screenshots/`name`.png. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`), animations: 'disabled' });
}
