import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';

import { expect, resumeApp, test } from './support';
import { createFirstCircle, INVITE_CODE_PATTERN, signUp } from './support/onboarding';
import { pickValue } from './support/pickers';
import { getRegion } from './support/screens';

async function joinFirstCircle(page: Page, inviteCode: string) {
  await page.getByRole('radio', { name: 'I have a code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await page.getByRole('button', { name: 'Join circle' }).click();
  await expect(page.getByRole('tab', { name: 'Hub' })).toBeVisible();
}

async function addKid(page: Page, name: string) {
  await page.getByRole('button', { name: 'Add a kid' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save kid' }).click();
}

async function addPracticeTomorrow(page: Page) {
  await page.getByRole('button', { name: 'Add an event' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Soccer practice');
  await pickValue(page, 'Starts date', format(addDays(new Date(), 1), 'yyyy-MM-dd'));
  await pickValue(page, 'Starts time', '17:00');
  await pickValue(page, 'Ends time', '18:30');
  await page.getByRole('button', { name: 'Save event' }).click();
}

test('two new accounts arrange a ride to tomorrow’s practice', async ({ openApp, server }) => {
  const guardianPage = await openApp();
  await signUp(guardianPage, server, 'Dana Rivera');
  await createFirstCircle(guardianPage, 'Northside');
  const driverPage = await openApp();
  await signUp(driverPage, server, 'Sam Okafor');
  await joinFirstCircle(driverPage, await guardianPage.getByText(INVITE_CODE_PATTERN).innerText());

  await addKid(guardianPage, 'Maya');
  await addPracticeTomorrow(guardianPage);
  await expect(getRegion(guardianPage, 'Drop-off')).toContainText('Needs driver');

  await resumeApp(driverPage);
  await driverPage.getByRole('button', { name: 'Take it: Soccer practice drop-off' }).click();
  await driverPage.getByRole('button', { name: 'Leave by 4:25 PM' }).click();
  await expect(getRegion(driverPage, 'Drop-off').getByLabel('Leave by 4:25 PM')).toBeVisible();
  await expect(getRegion(driverPage, 'Drop-off')).not.toContainText('Pending');
  await expect(getRegion(driverPage, 'Drop-off')).toContainText(/You’re driving.*Maya/);

  await resumeApp(guardianPage);
  await expect(getRegion(guardianPage, 'Drop-off')).toContainText(/Sam Okafor is driving.*Maya/);
});
