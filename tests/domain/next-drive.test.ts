import { findNextDrive } from '../../src/domain/drives/next-drive';
import { buildRowView } from '../support/build-row-view';
import { buildCarpoolRows, buildTakenSlot } from '../support/carpool-rows';
import {
  buildEventWithDrives,
  buildScheduleRows,
  MY_DRIVE,
  parseJanuaryTime,
} from '../support/schedule-rows';

const rows = buildRowView(buildCarpoolRows({ driveSlots: [buildTakenSlot('user-1')] }));

test.each([
  ['2027-01-12T20:24:00Z', undefined],
  ['2027-01-12T20:25:00Z', 'drive-slot-1'],
  ['2027-01-12T23:30:00Z', 'drive-slot-1'],
  ['2027-01-12T23:31:00Z', undefined],
])(
  'a drive is next from two hours before its departure until 30 minutes after its end: %s',
  (now, expectedId) => {
    expect(findNextDrive(rows, 'user-1', new Date(now))?.slot.id).toBe(expectedId);
  },
);

test('someone else’s drive is never next', () => {
  expect(findNextDrive(rows, 'user-2', new Date('2027-01-12T22:00:00Z'))).toBeUndefined();
});

test.each([
  ['12 17:09', 'Swim to'],
  ['12 17:10', 'Swim from'],
])('the following drive replaces an overdue one 30 minutes before its departure: %s', (now, expectedId) => {
  const eventWithDrives = buildEventWithDrives('Swim', '12 17:00', '12 18:00', {
    to: MY_DRIVE,
    from: MY_DRIVE,
  });

  const drive = findNextDrive(
    buildRowView(buildScheduleRows(eventWithDrives)),
    'user-1',
    parseJanuaryTime(now),
  );

  expect(drive?.slot.id).toBe(expectedId);
});
