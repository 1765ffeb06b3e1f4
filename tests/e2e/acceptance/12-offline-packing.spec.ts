import { randomUUID } from 'node:crypto';

import { createPackingList } from '../../../src/services/api/packing';
import { arrangeCircle, expect, setOffline, test } from '../support';

test('acceptance 12: an item checked in airplane mode is pending, and syncs when back online', async ({
  createUser,
  openApp,
}) => {
  const dana = await createUser('Dana');
  await arrangeCircle(dana);
  const items = [{ id: randomUUID(), text: 'Shin guards' }];
  await createPackingList(dana.send, { input: { id: randomUUID(), title: 'Soccer bag', items } });
  const page = await openApp(dana);
  await page.getByRole('tab', { name: 'Packing' }).click();
  await page.getByRole('button', { name: 'Soccer bag' }).click();
  const item = page.getByRole('checkbox', { name: 'Shin guards' });

  await setOffline(page, true);
  await item.click();
  await expect(item).toContainText('Pending');

  await setOffline(page, false);
  await expect(item).not.toContainText('Pending');
  await expect(item).toBeChecked();
  expect(await dana.listRows('packingItems')).toMatchObject([{ text: 'Shin guards', checked: true }]);
});
