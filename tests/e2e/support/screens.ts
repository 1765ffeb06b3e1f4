import type { Page } from '@playwright/test';

export function getRegion(page: Page, name: string) {
  return page.getByRole('region', { name });
}

export async function openScheduleFeeds(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Circle' }).click();
  await page.getByRole('button', { name: /^Schedule feeds/ }).click();
}

export async function openSignupSheet(page: Page, title = 'Game-day snacks'): Promise<void> {
  await page.getByRole('tab', { name: 'Signups' }).click();
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('heading', { name: title }).waitFor();
}
