import { buildDrivingTally } from '../../src/domain/rotations/driving-tally';
import { formatDriverConstraints, listDefaultDrivers } from '../../src/domain/rotations/rotation-drivers';
import { countChangedDrives, getRotationSource } from '../../src/domain/rotations/rotations';
import { buildRowView } from '../support/build-row-view';
import { buildEvent, buildKid } from '../support/builders';
import { buildCarpoolRows, buildTakenSlot } from '../support/carpool-rows';

describe('listDefaultDrivers', () => {
  function listDriversOfGuardians(...guardianLists: string[][]) {
    const kids = guardianLists.map((guardianUserIds, index) =>
      buildKid({ id: `kid-${index}`, guardianUserIds }),
    );
    return listDefaultDrivers(
      buildRowView({ kids }),
      kids.map(({ id }) => id),
      'user-1',
    );
  }

  test('shares a single family’s drives between its guardians', () => {
    expect(listDriversOfGuardians(['user-1', 'user-2'])).toEqual([
      { userId: 'user-1' },
      { userId: 'user-2' },
    ]);
  });

  test('picks one guardian of each family, and the user for their own', () => {
    expect(listDriversOfGuardians(['user-2', 'user-1'], ['user-3', 'user-4'])).toEqual([
      { userId: 'user-1' },
      { userId: 'user-3' },
    ]);
  });

  test('counts siblings as one family', () => {
    expect(listDriversOfGuardians(['user-3', 'user-4'], ['user-4', 'user-3'], ['user-2'])).toEqual([
      { userId: 'user-3' },
      { userId: 'user-2' },
    ]);
  });

  test('picks the user when there is no kid', () => {
    expect(listDriversOfGuardians()).toEqual([{ userId: 'user-1' }]);
  });
});

describe('buildDrivingTally', () => {
  function getSamTally(now: string, event = buildEvent()) {
    const rows = buildRowView(buildCarpoolRows({ driveSlots: [buildTakenSlot('user-2')] }));
    return buildDrivingTally(rows, 'circle-1', [event], 'user-1', new Date(now)).drivers.find(
      ({ name }) => name === 'Sam',
    );
  }

  test('counts a drive as planned until it ends', () => {
    expect(getSamTally('2027-01-12T22:59:00Z')).toMatchObject({ doneCount: 0, plannedCount: 1 });
  });

  test('counts a drive as done after it ends', () => {
    expect(getSamTally('2027-01-12T23:01:00Z')).toMatchObject({ doneCount: 1, plannedCount: 0 });
  });

  test('ignores a cancelled event', () => {
    expect(getSamTally('2027-01-12T23:01:00Z', buildEvent({ cancelled: true }))).toMatchObject({
      doneCount: 0,
      plannedCount: 0,
    });
  });
});

test('a pending series is not a rotation source', () => {
  expect(getRotationSource(buildEvent({ id: 'event-1', seriesId: 'event-1' }))).toBeUndefined();
});

test('formats a driver’s weekdays in order, then their direction', () => {
  expect(formatDriverConstraints({ weekdays: [3, 1], directions: ['from'] })).toBe(
    'Mon, Wed · Pick-ups only',
  );
});

test('names the excluded weekdays when they are fewer', () => {
  expect(formatDriverConstraints({ weekdays: [1, 3, 4, 5, 6, 7] })).toBe('Not Tue');
});

test.each([
  ['user-2', 0],
  ['user-3', 1],
])('planning user-2’s drive for %s changes %d', (driverId, expectedCount) => {
  const rows = buildRowView({ driveSlots: [buildTakenSlot('user-2')] });
  const assignments = [{ driveSlotId: 'drive-slot-1', driverId }];

  expect(countChangedDrives(rows, { totals: [], assignments, openDriveSlotIds: [] })).toBe(expectedCount);
});
