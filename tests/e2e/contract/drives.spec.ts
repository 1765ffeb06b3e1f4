import { format, subHours } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { updateAccount } from '../../../src/services/api/accounts';
import { removeMember } from '../../../src/services/api/circles';
import { acceptCoverageRequest, createCoverageRequest } from '../../../src/services/api/coverage';
import { takeDriveSlot } from '../../../src/services/api/drives';
import { updateEvent } from '../../../src/services/api/events';
import { arrangeEvent, arrangeKid, expect } from '../support';
import { describeContract } from './backend';
import { arrangeSeries, getDriveSlot } from './schedule';

const ALREADY_COVERED = { status: 409, code: 'already_covered', message: 'Already covered' };

function formatTime(instant: string) {
  return format(instant, 'HH:mm');
}

describeContract((test) => {
  test('an event gets an open car with its kids in each direction', async ({ dana, maya }) => {
    const { toSlot, fromSlot } = await arrangeEvent(dana, maya);

    const expectedCar = { state: 'open', seats: 4, riderKidIds: [maya.id] };
    expect([toSlot, fromSlot]).toMatchObject([expectedCar, expectedCar]);
  });

  test('departAt uses 20 minutes of travel, and the lead buffer only for a drop-off', async ({
    dana,
    maya,
  }) => {
    const { toSlot, fromSlot } = await arrangeEvent(dana, maya);

    expect([toSlot.departAt, fromSlot.departAt].map(formatTime)).toEqual(['16:25', '18:10']);
  });

  test('departAt follows the driver’s home and lead buffer', async ({ dana, maya }) => {
    await updateAccount(dana.send, { input: { homeLat: 41.975, homeLng: -87.672, leadBufferMin: 5 } });
    const { toSlot } = await arrangeEvent(dana, maya, { lat: 42.03, lng: -87.75 });

    await takeDriveSlot(dana.send, { driveSlotId: toSlot.id });

    expect(formatTime((await getDriveSlot(dana, toSlot.id)).departAt)).toBe('16:36');
  });

  test('the driver gets a reminder 60 minutes before departAt', async ({ dana, maya }) => {
    const { toSlot } = await arrangeSeries(dana, maya);
    const listReminderTimes = async () =>
      (await dana.listRows('notifications'))
        .filter(({ kind }) => kind === 'drive_reminder')
        .map(({ sendAt }) => formatTime(sendAt));

    await takeDriveSlot(dana.send, { driveSlotId: toSlot.id });

    await expect.poll(listReminderTimes).toEqual(['15:25']);
  });

  test('the riders follow the event’s kids', async ({ dana, circle, maya }) => {
    const { event, toSlot } = await arrangeEvent(dana, maya);
    const leo = await arrangeKid(dana, circle, { name: 'Leo' });

    await updateEvent(dana.send, { eventId: event.id, input: { kidIds: [leo.id] } });

    expect((await getDriveSlot(dana, toSlot.id)).riderKidIds).toEqual([leo.id]);
  });

  test('taking another member’s drive gets 409', async ({ dana, sam, maya }) => {
    const { toSlot } = await arrangeEvent(dana, maya);
    await takeDriveSlot(dana.send, { driveSlotId: toSlot.id });

    await expect(takeDriveSlot(sam.send, { driveSlotId: toSlot.id })).rejects.toMatchObject(ALREADY_COVERED);
  });

  test('the second acceptor of a coverage request gets 409', async ({ dana, sam, priya, maya }) => {
    const { toSlot } = await arrangeEvent(dana, maya);
    const coverageRequestId = randomUUID();
    await createCoverageRequest(dana.send, { driveSlotId: toSlot.id, input: { id: coverageRequestId } });
    await acceptCoverageRequest(sam.send, { coverageRequestId });

    const result = acceptCoverageRequest(priya.send, { coverageRequestId });

    await expect(result).rejects.toMatchObject(ALREADY_COVERED);
  });

  test('taking a drive that has since moved leaves it unconfirmed', async ({ dana, sam, maya }) => {
    const { event, toSlot } = await arrangeEvent(dana, maya);
    const input = { expectedArriveAt: subHours(event.start, 1).toISOString() };

    await takeDriveSlot(sam.send, { driveSlotId: toSlot.id, input });

    expect(await getDriveSlot(dana, toSlot.id)).toMatchObject({ driverUserId: sam.id, isConfirmed: false });
  });

  test('restoring an event unconfirms another member’s drive', async ({ dana, sam, maya }) => {
    const { event, toSlot } = await arrangeEvent(dana, maya);
    await takeDriveSlot(sam.send, { driveSlotId: toSlot.id });
    await updateEvent(dana.send, { eventId: event.id, input: { cancelled: true } });

    await updateEvent(dana.send, { eventId: event.id, input: { cancelled: false } });

    expect(await getDriveSlot(dana, toSlot.id)).toMatchObject({ driverUserId: sam.id, isConfirmed: false });
  });

  test('a drive reopens when its driver leaves the circle', async ({ dana, sam, maya }) => {
    const { toSlot } = await arrangeEvent(dana, maya);
    await takeDriveSlot(sam.send, { driveSlotId: toSlot.id });

    await removeMember(sam.send, { circleId: maya.circleId, userId: sam.id });

    expect(await getDriveSlot(dana, toSlot.id)).toMatchObject({ state: 'open', driverUserId: null });
  });
});
