import type { Page } from '@playwright/test';

import { resumeApp } from '../../e2e/support';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Presses the first button whose name contains `name`. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

export async function pressSheetButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

export async function closeSheet(page: Page): Promise<void> {
  await pressSheetButton(page, /^Close$/);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function pressBack(page: Page): Promise<void> {
  await pressButton(page, /^Back$/);
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name }).first().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Answers the page's requests that match `urlPattern` with status 500. */
export async function failRequests(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, (route) => route.fulfill({ status: 500, headers: CORS_HEADERS }));
}

/** Leaves the page's requests that match `urlPattern` unanswered. */
export async function stallRequests(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, () => {});
}

/** Leaves each of the page's writes unanswered. */
export async function stallWrites(page: Page): Promise<void> {
  await page.route('**', (route, request) => request.method() === 'GET' && route.fallback());
}

/** Starts a poll that fails. */
export async function failSync(page: Page): Promise<void> {
  await failRequests(page, '**/sync*');
  await resumeApp(page);
}

/** Answers each of the page's writes with status 409 and `error`, so none reaches the server. */
export async function rejectWrites(page: Page, error: { code: string; message: string }): Promise<void> {
  await page.route('**', (route, request) =>
    request.method() === 'GET'
      ? route.fallback()
      : route.fulfill({ status: 409, headers: CORS_HEADERS, json: error }),
  );
}

/** Moves only this page's clock, so the shared scenario is unaffected. */
export async function restartAppAt(page: Page, now: Date): Promise<void> {
  await page.context().clock.setSystemTime(now);
  await page.reload();
}

/** Starts a poll that gets status 401. */
export async function expireToken(page: Page): Promise<void> {
  await page.route('**/sync*', (route) => route.fulfill({ status: 401, headers: CORS_HEADERS }));
  await resumeApp(page);
}
