import { arrangeCircle, arrangeEvent, arrangeKid, expect, test } from '../support';

const VENUE = { lat: 42.03, lng: -87.75 };

test('acceptance 10: outdoor soccer at 60% rain and 8°C packs a rain jacket, a warm layer and sunscreen', async ({
  createUser,
  openApp,
  request,
  server,
}) => {
  const weather = { ...VENUE, highC: 8, lowC: 3, precipProb: 60, summary: 'Rain' };
  await expect(await request.put(`${server.url}/dev/forecast`, { data: weather })).toBeOK();
  const dana = await createUser('Dana');
  const maya = await arrangeKid(dana, await arrangeCircle(dana));
  const { event } = await arrangeEvent(dana, maya, {
    ...VENUE,
    locationText: 'Juniper Park',
    sport: 'Soccer',
    setting: 'outdoor',
  });
  const page = await openApp(dana, { path: `/events/${event.id}` });
  await page.getByRole('button', { name: 'Packing list' }).click();
  await expect(page.getByText('Rain, 46°F')).toBeVisible();

  await page.getByRole('button', { name: 'Save list' }).click();

  await expect(page.getByRole('checkbox', { name: 'Rain jacket' })).toContainText('60% rain');
  await expect(page.getByRole('checkbox', { name: 'Warm layer' })).toContainText('Low 37°F');
  await expect(page.getByRole('checkbox', { name: 'Sunscreen' })).toContainText('Outdoor');
});
