import type { Page } from '@playwright/test';

import type { ApiServer } from './api-server';
import { generateEmail } from './test-user';

export const INVITE_CODE_PATTERN = /^[A-Z\d]{4} [A-Z\d]{4}$/;

/** Creates an account through the UI, and stops at Create or Join Circle. */
export async function signUp(page: Page, server: ApiServer, displayName: string): Promise<void> {
  const email = generateEmail();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Sign-in code').fill(await server.getSignInCode(email));
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function createFirstCircle(page: Page, name: string): Promise<void> {
  await page.getByLabel('Circle name').fill(name);
  await page.getByRole('button', { name: 'Create circle' }).click();
}
