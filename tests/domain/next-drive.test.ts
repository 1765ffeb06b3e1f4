import { findNextDrive } from '../../src/domain/next-drive';
import { buildRowView } from '../support/build-row-view';
import { buildCarpoolRows, buildTakenSlot } from '../support/carpool-rows';

const rows = buildRowView(buildCarpoolRows({ driveSlots: [buildTakenSlot('user-1')] }));

test.each([
  ['2027-01-12T20:24:00Z', undefined],
  ['2027-01-12T20:25:00Z', 'drive-slot-1'],
  ['2027-01-12T23:00:00Z', 'drive-slot-1'],
  ['2027-01-12T23:01:00Z', undefined],
])('a drive is next from two hours before its departure until its end: %s', (now, expectedId) => {
  expect(findNextDrive(rows, 'user-1', new Date(now))?.slot.id).toBe(expectedId);
});

test('someone else’s drive is never next', () => {
  expect(findNextDrive(rows, 'user-2', new Date('2027-01-12T22:00:00Z'))).toBeUndefined();
});
