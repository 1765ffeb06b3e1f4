import { arrangeCircle, expect, test } from '../support';
import { arrangeSheet, claimAsGuest } from '../support/portal';
import { openSignupSheet } from '../support/screens';

test('acceptance 7: a guest’s claim appears on the open sheet within 10 s', async ({
  createUser,
  openApp,
  openPage,
}) => {
  const dana = await createUser('Dana');
  const { portalUrl } = await arrangeSheet(dana, await arrangeCircle(dana));
  const app = await openApp(dana);
  await openSignupSheet(app);
  const portal = await openPage();
  await portal.goto(portalUrl);

  await claimAsGuest(portal, 'Tom');

  await expect(app.getByText('Tom · 1 more needed')).toBeVisible({ timeout: 10_000 });
});
