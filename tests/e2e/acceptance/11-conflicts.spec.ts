import { takeDriveSlot } from '../../../src/services/api/drives';
import { arrangeCircle, arrangeEvent, arrangeKid, expect, test } from '../support';

test('acceptance 11: Conflicts shows a kid’s overlapping events with minutes and drivers', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await setClock('2027-03-09T09:00:00-06:00');
  const [dana, sam] = [await createUser('Dana'), await createUser('Sam')];
  const maya = await arrangeKid(dana, await arrangeCircle(dana, [sam]));
  const math = await arrangeEvent(dana, maya, {
    title: 'Math club',
    start: '2027-03-11T16:30:00-06:00',
    end: '2027-03-11T17:30:00-06:00',
  });
  const soccer = await arrangeEvent(dana, maya, {
    start: '2027-03-11T17:00:00-06:00',
    end: '2027-03-11T18:30:00-06:00',
  });
  await takeDriveSlot(sam.send, { driveSlotId: math.toSlot.id });
  await takeDriveSlot(dana.send, { driveSlotId: soccer.fromSlot.id });
  const page = await openApp(dana);

  await page.getByRole('button', { name: 'Maya is double booked Thursday' }).click();

  await expect(page.getByText('30 min overlap')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Math club' })).toContainText(
    /4:30–5:30\sPM.*Drop-off.*Sam drives.*Pick-up.*Needs driver/,
  );
  await expect(page.getByRole('group', { name: 'Soccer practice' })).toContainText(
    /5:00–6:30\sPM.*Drop-off.*Needs driver.*Pick-up.*You drive/,
  );
});
