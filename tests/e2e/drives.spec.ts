import type { Page } from '@playwright/test';

import { takeDriveSlot } from '../../src/services/api/drives';
import { arrangeCircle, arrangeEvent, arrangeKid, evaluateFakes, expect, resumeApp, test } from './support';
import { getRegion } from './support/screens';

// Tuesday, 17:00 to 18:30 in Chicago. The clock is set to 15:00 on that day.
const PRACTICE = { start: '2030-01-15T23:00:00Z', end: '2030-01-16T00:30:00Z', locationText: 'Juniper Park' };

test.beforeEach(({ setClock }) => setClock('2030-01-15T21:00:00Z'));

function listDrafts(page: Page) {
  return evaluateFakes(page, (fakes) => fakes.smsComposer.drafts);
}

test('a stand-in added from the sheet is assigned and offered a text', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana', { phone: '+13125550101' });
  const { event } = await arrangeEvent(dana, await arrangeKid(dana, await arrangeCircle(dana)), PRACTICE);
  const page = await openApp(dana, { path: `/events/${event.id}` });

  await getRegion(page, 'Pick-up').getByRole('button', { name: 'Assign' }).click();
  await page.getByRole('button', { name: 'Add a stand-in' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Grandma Jo');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('312.555.0142');
  await page.getByRole('button', { name: 'Save stand-in' }).click();
  const standInOption = page.getByRole('dialog').getByRole('button', { name: 'Grandma Jo' });
  await expect(standInOption).toContainText('Free');
  await standInOption.click();

  await expect(getRegion(page, 'Pick-up')).toContainText(/Grandma Jo.*Unconfirmed/);
  const [standIn] = await dana.listRows('standInDrivers');
  await expect
    .poll(() => listDrafts(page))
    .toEqual([{ recipients: ['+13125550142'], body: expect.stringContaining(standIn!.linkUrl) }]);
});

test('an assigned member confirms the drive', async ({ createUser, openApp }) => {
  const [dana, sam] = await Promise.all([createUser('Dana'), createUser('Sam')]);
  const { event } = await arrangeEvent(
    dana,
    await arrangeKid(dana, await arrangeCircle(dana, [sam])),
    PRACTICE,
  );
  const danaPage = await openApp(dana, { path: `/events/${event.id}` });
  await getRegion(danaPage, 'Drop-off').getByRole('button', { name: 'Assign' }).click();
  await danaPage.getByRole('dialog').getByRole('button', { name: 'Sam' }).click();
  const samPage = await openApp(sam, { path: `/events/${event.id}` });

  await getRegion(samPage, 'Drop-off').getByRole('button', { name: 'I’ll drive' }).click();

  await expect(getRegion(samPage, 'Drop-off')).not.toContainText(/Unconfirmed|Pending/);
  await resumeApp(danaPage);
  await expect(getRegion(danaPage, 'Drop-off')).toContainText('Sam is driving');
});

test('a rider moves to a new car', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana');
  const circle = await arrangeCircle(dana);
  const maya = await arrangeKid(dana, circle);
  const leo = await arrangeKid(dana, circle, { name: 'Leo' });
  const { event } = await arrangeEvent(dana, maya, { ...PRACTICE, kidIds: [maya.id, leo.id] });
  const page = await openApp(dana, { path: `/events/${event.id}` });

  await page.getByRole('button', { name: 'Edit riders: Drop-off' }).click();
  await page.getByRole('button', { name: 'Add a car' }).click();
  await page.getByRole('button', { name: 'Move Leo' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Car 2' }).click();

  await expect(getRegion(page, 'Car 2')).toContainText(/Needs driver.*Leo/);
  await expect(getRegion(page, 'Car 1')).not.toContainText('Leo');
});

test('the next-drive bubble texts the rider’s parent', async ({ createUser, openApp }) => {
  const [dana, sam] = await Promise.all([createUser('Dana', { phone: '+13125550101' }), createUser('Sam')]);
  const { toSlot } = await arrangeEvent(
    dana,
    await arrangeKid(dana, await arrangeCircle(dana, [sam])),
    PRACTICE,
  );
  await takeDriveSlot(sam.send, { driveSlotId: toSlot.id });
  const page = await openApp(sam);

  await getRegion(page, 'Next drive').getByRole('button', { name: '5 min away' }).click();

  await expect
    .poll(() => listDrafts(page))
    .toEqual([
      {
        recipients: ['+13125550101'],
        body: 'Sam here, about 5 minutes away. I’m taking Maya to Soccer practice.',
      },
    ]);
});

test('the week recap opens as a text', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana');
  const { toSlot } = await arrangeEvent(dana, await arrangeKid(dana, await arrangeCircle(dana)), PRACTICE);
  await takeDriveSlot(dana.send, { driveSlotId: toSlot.id });
  const page = await openApp(dana);

  await page.getByRole('button', { name: 'Week recap' }).click();
  await page.getByRole('button', { name: 'Text the recap' }).click();

  const body = [
    'Drives for Jan 14–20',
    '',
    'Tue, Jan 15',
    '5:00 PM Soccer practice drop-off (Maya): Dana',
    '6:30 PM Soccer practice pick-up (Maya): NEEDS DRIVER',
  ].join('\n');
  await expect.poll(() => listDrafts(page)).toEqual([{ recipients: [], body }]);
});
