import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createPackingList } from '../../src/services/api/packing';
import { arrangeCircle, arrangeEvent, arrangeKid, expect, setOffline, test } from './support';

test('a list made and checked offline survives a restart and syncs in order', async ({
  createUser,
  openApp,
}) => {
  const dana = await createUser('Dana');
  await arrangeEvent(dana, await arrangeKid(dana, await arrangeCircle(dana)), { lat: 42.03, lng: -87.75 });
  const page = await openApp(dana);
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('tab', { name: 'Packing' }).click();
  await setOffline(page, true);

  await pressButton('Build packing list');
  await expect(page.getByText('Forecast unavailable')).toBeVisible();
  await pressButton('Save list');
  await pressButton('Add an item');
  await page.getByLabel('New item').fill('Orange slices');
  await pressButton('Add');
  await pressButton('Done');
  // Uniform is checked and then unchecked, so its final state depends on the order of the writes.
  for (const name of ['Uniform', 'Orange slices', 'Uniform'])
    await page.getByRole('checkbox', { name }).click();
  await pressButton('Edit items');
  await page.getByRole('radio', { name: 'Orange slices' }).click();
  await pressButton('Move to top');

  await page.reload();
  await page.getByRole('tab', { name: 'Packing' }).click();
  await page.getByRole('button', { name: /Soccer practice.*Pending/ }).click();
  await expect(page.getByRole('checkbox', { name: 'Orange slices' })).toBeChecked();

  await setOffline(page, false);
  await expect(page.getByText('Pending')).toHaveCount(0);
  const items = (await dana.listRows('packingItems')).sort(
    (first, second) => first.position - second.position,
  );
  expect(items.map(({ text, checked }) => [text, checked])).toEqual([
    ['Orange slices', true],
    ['Water bottle', false],
    ['Uniform', false],
    ['Shoes', false],
    ['Shin guards', false],
    ['Soccer ball', false],
  ]);
});

test('another member gets the wizard, not the list that the owner made for the event', async ({
  createUser,
  openApp,
}) => {
  const dana = await createUser('Dana');
  const sam = await createUser('Sam');
  const { event } = await arrangeEvent(dana, await arrangeKid(dana, await arrangeCircle(dana, [sam])));
  await createPackingList(dana.send, {
    input: { id: randomUUID(), title: 'Soccer bag', eventId: event.id, items: [] },
  });
  const page = await openApp(sam, { path: `/events/${event.id}` });

  await page.getByRole('button', { name: 'Packing list' }).click();

  await expect(page.getByRole('heading', { name: 'New packing list' })).toBeVisible();
  expect(await sam.listRows('packingLists')).toEqual([]);
});

test.describe('editing a 500-item list', () => {
  let page: Page;

  test.beforeEach(async ({ createUser, openApp }) => {
    const dana = await createUser('Dana');
    await arrangeCircle(dana);
    const items = Array.from({ length: 500 }, (_, index) => ({
      id: randomUUID(),
      text: `Gear ${index + 1}`,
    }));
    await createPackingList(dana.send, { input: { id: randomUUID(), title: 'Camp trunk', items } });
    page = await openApp(dana);
    await page.getByRole('tab', { name: 'Packing' }).click();
    for (const name of ['Camp trunk', 'More actions', 'Edit or reorder items'])
      await page.getByRole('button', { name }).click();
  });

  test('mounts only nearby rows', async () => {
    await page.getByRole('radio', { name: 'Gear 1', exact: true }).click();

    await expect(page.getByText('Item 1 of 500')).toBeVisible();
    expect(await page.getByRole('radio').count()).toBeLessThan(60);
  });

  test('keeps a moving item in view', async () => {
    const item = page.getByRole('radio', { name: 'Gear 1', exact: true });
    await item.click();

    for (let moveCount = 0; moveCount < 15; moveCount++)
      await page.getByRole('button', { name: 'Move down' }).click();

    await expect(page.getByText('Item 16 of 500')).toBeVisible();
    await expect(item).toBeInViewport({ ratio: 0.9 });
  });
});
