import { closeSheet } from '../../../src/services/api/signups';
import { arrangeCircle, expect, test } from '../support';
import { arrangeSheet, claimAsGuest } from '../support/portal';

test('acceptance 8: a finished sheet shows its slots read-only', async ({ createUser, openPage }) => {
  const dana = await createUser('Dana');
  const circle = await arrangeCircle(dana);
  const { sheetId, portalUrl } = await arrangeSheet(dana, circle, ['Orange slices', 'Drinks']);
  const page = await openPage({ javaScriptEnabled: false });
  await page.goto(portalUrl);
  await claimAsGuest(page, 'Tom');
  await expect(page.getByRole('status')).toBeVisible();
  await closeSheet(dana.send, { sheetId });

  await page.goto(portalUrl);

  await expect(page.getByText('This sheet is finished.')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/Orange slices.*You.*Closed/, /Drinks.*Closed/]);
  await expect(page.locator('button, input')).toHaveCount(0);
});
