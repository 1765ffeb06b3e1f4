import { arrangeCircle, expect, test } from './support';

test('a swipe to the left shows the next month', async ({ createUser, openApp, setClock }) => {
  await setClock('2027-03-09T09:00:00-06:00');
  const dana = await createUser('Dana');
  await arrangeCircle(dana);
  const page = await openApp(dana);
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await page
    .getByRole('radio', { name: 'Friday, March 19' })
    .dragTo(page.getByRole('radio', { name: 'Monday, March 15' }), { steps: 10 });

  await expect(page.getByRole('radio', { name: 'Thursday, April 1', exact: true })).toBeChecked();
});
