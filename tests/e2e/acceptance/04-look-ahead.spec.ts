import { arrangeCircle, arrangeEvent, arrangeKid, expect, test } from '../support';

test('acceptance 4: another member’s kid’s event has an outline marker', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await setClock('2027-03-09T09:00:00-06:00');
  const [dana, priya] = [await createUser('Dana'), await createUser('Priya')];
  const zoe = await arrangeKid(priya, await arrangeCircle(dana, [priya]), { name: 'Zoe', color: '#C9377E' });
  await arrangeEvent(priya, zoe, {
    title: 'Gymnastics',
    start: '2027-03-11T17:00:00-06:00',
    end: '2027-03-11T18:00:00-06:00',
  });
  const page = await openApp(dana);

  await page.getByRole('tab', { name: 'Calendar' }).click();
  const day = page.getByRole('radio', { name: 'Thursday, March 11, 1 look-ahead event' });
  await day.click();

  await expect(day.locator('circle')).toHaveAttribute('fill', 'none');
  await expect(day.locator('circle')).toHaveAttribute('stroke', '#C9377E');
  await expect(page.getByRole('button', { name: /^Gymnastics/ })).toContainText('Look-ahead');
});
