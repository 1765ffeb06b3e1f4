import { listMemberOptions } from '../../src/domain/drives/driver-options';
import { findDrive } from '../../src/domain/drives/drives';
import { buildRowView } from '../support/build-row-view';
import { buildDriveSlot, buildEvent } from '../support/builders';
import { buildCarpoolRows, buildTakenSlot } from '../support/carpool-rows';

function listOptions(overrides = {}) {
  const rows = buildRowView(buildCarpoolRows(overrides));
  return listMemberOptions(rows, findDrive(rows, 'drive-slot-1', 'user-1')!, 'user-1');
}

function getDanaOption(overrides = {}) {
  return listOptions(overrides).find(({ id }) => id === 'user-1');
}

/** Dana drives to a second event. The open drive runs from 22:25 to 23:00 UTC on 2027-01-12. */
function buildOtherDrive(departAt: string, start: string) {
  return {
    events: [buildEvent(), buildEvent({ id: 'event-2', start, end: start })],
    driveSlots: [buildDriveSlot(), buildTakenSlot('user-1', { id: 'slot-2', eventId: 'event-2', departAt })],
  };
}

test('a member is busy until the end of an overlapping drive', () => {
  const option = getDanaOption(buildOtherDrive('2027-01-12T22:40:00Z', '2027-01-12T23:15:00Z'));

  expect(option?.busyUntil).toEqual(new Date('2027-01-12T23:15:00Z'));
});

test('a member whose drive ends at the departure is free', () => {
  const option = getDanaOption(buildOtherDrive('2027-01-12T21:50:00Z', '2027-01-12T22:25:00Z'));

  expect(option).toMatchObject({ busyUntil: undefined, monthDriveCount: 1 });
});

test('the driver of another car in the same direction is busy', () => {
  const option = getDanaOption({
    driveSlots: [buildDriveSlot(), buildTakenSlot('user-1', { id: 'slot-2' })],
  });

  expect(option?.busyUntil).toEqual(new Date('2027-01-12T23:00:00Z'));
});

test('a drive in another month is not counted', () => {
  const option = getDanaOption(buildOtherDrive('2027-02-01T22:25:00Z', '2027-02-01T23:00:00Z'));

  expect(option?.monthDriveCount).toBe(0);
});

test('members with fewer drives come first', () => {
  const options = listOptions(buildOtherDrive('2027-01-05T22:25:00Z', '2027-01-05T23:00:00Z'));

  expect(options.map(({ name }) => name)).toEqual(['Priya', 'Sam', 'Dana']);
});
