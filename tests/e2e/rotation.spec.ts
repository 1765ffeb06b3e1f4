import { arrangeCircle, arrangeEvent, arrangeKid, expect, test } from './support';

/** 36 weeks of five days, each with a drop-off and a pick-up. */
const SCHOOL_YEAR = {
  title: 'School',
  start: '2027-08-30T08:15:00-05:00',
  end: '2027-08-30T15:00:00-05:00',
  recurrenceRule: { weekdays: [1, 2, 3, 4, 5], until: '2028-05-05' },
};

test('four families share a 360-drive school year in 2 taps, and a driver confirms 90 drives in 1', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await setClock(new Date('2027-08-23T09:00:00-05:00'));
  const dana = await createUser('Dana');
  const sam = await createUser('Sam');
  const members = [sam, await createUser('Priya'), await createUser('Marcus')];
  const circle = await arrangeCircle(dana, members);
  const kids = await Promise.all([dana, ...members].map((guardian) => arrangeKid(guardian, circle)));
  const { event } = await arrangeEvent(dana, kids[0]!, { ...SCHOOL_YEAR, kidIds: kids.map(({ id }) => id) });

  await test.step('Dana applies the default plan', async () => {
    const page = await openApp(dana, { path: `/events/${event.id}` });
    const tapCounter = await page.evaluateHandle(() => {
      const counter = { tapCount: 0 };
      window.addEventListener('pointerdown', () => counter.tapCount++, { capture: true });
      return counter;
    });

    await page.getByRole('button', { name: 'Share the driving' }).click();
    await expect(page.getByText('90 drives · Any day')).toHaveCount(4);
    await page.getByRole('button', { name: 'Share 360 drives' }).click();

    await expect(page.getByRole('button', { name: 'Rotation of 4 drivers' })).toBeVisible();
    expect(await tapCounter.jsonValue()).toEqual({ tapCount: 2 });
    expect((await dana.listRows('driveSlots')).filter(({ state }) => state === 'assigned')).toHaveLength(360);
  });

  await test.step('Sam confirms from the Hub', async () => {
    const page = await openApp(sam);

    await page.getByRole('button', { name: 'Confirm 90 drives' }).click();

    // Dana's own 90 drives start confirmed.
    await expect
      .poll(async () => (await sam.listRows('driveSlots')).filter((slot) => slot.isConfirmed).length)
      .toBe(180);
    await page.getByRole('tab', { name: 'Circle' }).click();
    await page.getByRole('button', { name: 'Driving tally' }).click();
    await expect(page.getByText('0 done · 90 planned')).toHaveCount(4);
  });
});
