import type { Page } from '@playwright/test';

/** Opens the picker of a date or time field, enters `text` (`YYYY-MM-DD` or `HH:mm`), and closes it. */
export async function pickValue(page: Page, label: string, text: string) {
  const field = page.getByRole('button', { name: label });
  await field.click();
  await page.getByLabel(`${label} picker`).fill(text);
  await field.click();
}
