import { getDrivePermissions } from '../../src/domain/drives/drive-permissions';
import { findDrive } from '../../src/domain/drives/drives';
import { buildRowView } from '../support/build-row-view';
import { buildCoverageRequest, buildEvent, buildMember } from '../support/builders';
import { buildCarpoolRows, buildStandInSlot, buildTakenSlot } from '../support/carpool-rows';

function listPermissions(overrides = {}, { userId = 'user-1', now = '2027-01-11T15:00:00Z' } = {}) {
  const rows = buildRowView(buildCarpoolRows(overrides));
  const permissions = getDrivePermissions(
    rows,
    findDrive(rows, 'drive-slot-1', userId)!,
    userId,
    new Date(now),
  );
  return Object.entries(permissions).flatMap(([name, isGranted]) => (isGranted ? name : []));
}

test('any member can take, assign or ask for cover on an open drive', () => {
  expect(listPermissions({}, { userId: 'user-3' })).toEqual(['canTake', 'canAssign', 'canAskForCover']);
});

test.each([
  ['its driver', 'user-3', buildTakenSlot('user-3')],
  ['whoever assigned it', 'user-3', buildTakenSlot('user-2', { assignedByUserId: 'user-3' })],
  ['a rider’s guardian', 'user-1', buildTakenSlot('user-3')],
  ['the organizer', 'user-2', buildTakenSlot('user-3')],
])('%s can reassign a drive', (_role, userId, slot) => {
  expect(listPermissions({ driveSlots: [slot] }, { userId })).toEqual(['canAssign', 'canAskForCover']);
});

test('an unrelated member cannot change an assigned drive', () => {
  expect(listPermissions({ driveSlots: [buildTakenSlot('user-2')] }, { userId: 'user-3' })).toEqual([]);
});

test('whoever assigned a stand-in records their answer', () => {
  expect(listPermissions({ driveSlots: [buildStandInSlot('user-1')] })).toContain('canAnswerAssignment');
});

test('whoever assigned a member cannot answer for them', () => {
  const slot = buildTakenSlot('user-2', { assignedByUserId: 'user-1', isConfirmed: false });

  expect(listPermissions({ driveSlots: [slot] })).not.toContain('canAnswerAssignment');
});

test.each([
  ['requester', 'user-2', ['canAssign', 'canWithdrawCover']],
  ['member who was asked', 'user-3', ['canAnswerCover']],
  ['guardian who was not asked', 'user-1', ['canAssign']],
])('a pending request limits what the %s can do', (_role, userId, expected) => {
  const rows = {
    driveSlots: [buildTakenSlot('user-2', { state: 'covering' })],
    coverageRequests: [buildCoverageRequest({ targetUserIds: ['user-3'] })],
  };

  expect(listPermissions(rows, { userId })).toEqual(expected);
});

test('the only member has nobody to ask for cover', () => {
  expect(listPermissions({ members: [buildMember()] })).not.toContain('canAskForCover');
});

test('the driver can text their arrival on the day of the drive', () => {
  const rows = { driveSlots: [buildTakenSlot('user-1')] };

  expect(listPermissions(rows, { now: '2027-01-12T15:00:00Z' })).toContain('canTextArrival');
});

test('a driver who is an hour late can still text their arrival', () => {
  const rows = { driveSlots: [buildTakenSlot('user-1')] };

  expect(listPermissions(rows, { now: '2027-01-13T00:00:00Z' })).toEqual(['canTextArrival']);
});

test('an expired drive allows nothing', () => {
  expect(listPermissions({}, { now: '2027-01-12T23:31:00Z' })).toEqual([]);
});

test('a cancelled event allows nothing', () => {
  expect(listPermissions({ events: [buildEvent({ cancelled: true })] })).toEqual([]);
});
