import { randomUUID } from 'node:crypto';

import { takeDriveSlot } from '../../../src/services/api/drives';
import { createRotation, previewRotation, rebalanceRotation } from '../../../src/services/api/rotations';
import { expect, type TestUser } from '../support';
import { describeContract } from './backend';
import { arrangeSeries } from './schedule';

function buildDrivers(...users: TestUser[]) {
  return users.map(({ id }) => ({ userId: id }));
}

async function countDrives(user: TestUser) {
  return (await user.listRows('driveSlots')).filter(({ driverUserId }) => driverUserId === user.id).length;
}

describeContract((test) => {
  test('a rotation shares the drives evenly', async ({ dana, sam, maya }) => {
    const { event } = await arrangeSeries(dana, maya);
    const input = { id: randomUUID(), seriesId: event.seriesId!, drivers: buildDrivers(dana, sam) };

    await createRotation(dana.send, { circleId: maya.circleId, input });

    expect(await Promise.all([dana, sam].map(countDrives))).toEqual([3, 3]);
  });

  test('a rebalance gives a new driver their share', async ({ dana, sam, priya, maya }) => {
    const { event } = await arrangeSeries(dana, maya);
    const input = { id: randomUUID(), seriesId: event.seriesId!, drivers: buildDrivers(dana, sam) };
    await createRotation(dana.send, { circleId: maya.circleId, input });

    const drivers = buildDrivers(dana, sam, priya);
    await rebalanceRotation(dana.send, { rotationId: input.id, input: { drivers } });

    expect(await Promise.all([dana, sam, priya].map(countDrives))).toEqual([2, 2, 2]);
  });

  test('a preview counts a drive that a member already took', async ({ dana, sam, maya }) => {
    const { event, toSlot } = await arrangeSeries(dana, maya);
    await takeDriveSlot(sam.send, { driveSlotId: toSlot.id });

    const input = { seriesId: event.seriesId!, drivers: buildDrivers(dana, sam) };
    const plan = await previewRotation(dana.send, { circleId: maya.circleId, input });

    expect(plan.totals).toEqual([
      { driverId: dana.id, existingCount: 0, plannedCount: 3 },
      { driverId: sam.id, existingCount: 1, plannedCount: 2 },
    ]);
  });
});
