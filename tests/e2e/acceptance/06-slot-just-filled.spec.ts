import { randomUUID } from 'node:crypto';

import { createClaim } from '../../../src/services/api/signups';
import { arrangeCircle, expect, test } from '../support';
import { arrangeSheet, claimAsGuest } from '../support/portal';
import { openSignupSheet } from '../support/screens';

test('acceptance 6: a guest who claims a full slot sees "Slot just filled"', async ({
  createUser,
  openApp,
  openPage,
}) => {
  const dana = await createUser('Dana');
  const sam = await createUser('Sam');
  const { slots, portalUrl } = await arrangeSheet(dana, await arrangeCircle(dana, [sam]));
  // A page that loads after the slot has filled shows Full, and has no Claim to tap.
  const portal = await openPage();
  await portal.goto(portalUrl);
  for (const member of [dana, sam]) {
    await createClaim(member.send, { slotId: slots[0]!.id, input: { id: randomUUID() } });
  }

  await claimAsGuest(portal, 'Tom');

  await expect(portal.getByText('Slot just filled')).toBeVisible();
  const app = await openApp(dana);
  await openSignupSheet(app);
  await expect(app.getByText('You, Sam', { exact: true })).toBeVisible();
  await expect(app.getByRole('progressbar', { name: 'Filled' })).toHaveAttribute('aria-valuenow', '2');
});
