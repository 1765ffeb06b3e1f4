import { applyMutation } from '../support/apply-mutation';
import { buildRowView } from '../support/build-row-view';
import { buildDriveSlot, buildEvent, buildScheduleFeed } from '../support/builders';

const STALE_KID_EDIT = { expectedKidIds: ['maya'], kidIds: ['zoe'] };

test('a stale edit of an event keeps a kid whom another parent added', () => {
  const rows = buildRowView({ events: [buildEvent({ kidIds: ['maya', 'leo'] })] });

  applyMutation(rows, 'updateEvent', { eventId: 'event-1', input: STALE_KID_EDIT });

  expect(rows.getRow('events', 'event-1')).toEqual(buildEvent({ kidIds: ['leo', 'zoe'] }));
});

test('a stale edit of a feed keeps a kid whom another parent added', () => {
  const rows = buildRowView({ scheduleFeeds: [buildScheduleFeed({ kidIds: ['maya', 'leo'] })] });

  applyMutation(rows, 'updateFeed', { feedId: 'feed-1', input: STALE_KID_EDIT });

  expect(rows.getRow('scheduleFeeds', 'feed-1')).toEqual(buildScheduleFeed({ kidIds: ['leo', 'zoe'] }));
});

test.each([
  [undefined, true],
  [[{ driveSlotId: 'drive-slot-1', expectedArriveAt: '2027-01-12T23:00:00Z' }], true],
  [[{ driveSlotId: 'drive-slot-1', expectedArriveAt: '2027-01-12T22:00:00Z' }], false],
  [[{ driveSlotId: 'another-slot' }], false],
])('confirming a rotation with expectedDrives=%j gives isConfirmed=%s', (expectedDrives, isConfirmed) => {
  const slot = buildDriveSlot({ state: 'assigned', driverUserId: 'user-1', rotationId: 'rotation-1' });
  const rows = buildRowView({ events: [buildEvent()], driveSlots: [slot] });

  applyMutation(rows, 'confirmRotationDrives', { rotationId: 'rotation-1', input: { expectedDrives } });

  expect(rows.getRow('driveSlots', slot.id)?.isConfirmed).toBe(isConfirmed);
});
