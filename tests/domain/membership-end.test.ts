import { describeLeaving } from '../../src/domain/circles/membership-end';
import { buildRowView } from '../support/build-row-view';
import {
  buildCircle,
  buildClaim,
  buildDriveSlot,
  buildEvent,
  buildKid,
  buildMember,
  buildSignupSheet,
  buildSignupSlot,
} from '../support/builders';

const NO_EFFECT = 'No upcoming drives or signups are affected.';
const DURING_EVENT = '2027-01-12T23:30:00Z';
const CLAIM_ROWS = { signupSlots: [buildSignupSlot()], claims: [buildClaim()] };

function describeOwnLeaving(rows, now = '2027-01-12T15:00:00Z') {
  const members = [buildMember(), buildMember({ id: 'member-2', userId: 'user-2', displayName: 'Sam' })];
  const rowView = buildRowView({ circles: [buildCircle({ ownerId: 'user-2' })], members, ...rows });
  return describeLeaving(rowView, buildMember(), new Date(now));
}

test('counts the pick-up but not the finished drop-off of a running event', () => {
  const driveSlots = [
    buildDriveSlot({ driverUserId: 'user-1' }),
    buildDriveSlot({ id: 'drive-slot-2', direction: 'from', driverUserId: 'user-1' }),
  ];

  expect(describeOwnLeaving({ events: [buildEvent()], driveSlots }, DURING_EVENT)).toBe(
    '1 upcoming drive will need a new driver.',
  );
});

test('counts no drive of another circle', () => {
  const driveSlots = [buildDriveSlot({ circleId: 'circle-2', driverUserId: 'user-1' })];

  expect(describeOwnLeaving({ events: [buildEvent()], driveSlots })).toBe(NO_EFFECT);
});

test('counts an upcoming claim', () => {
  expect(describeOwnLeaving({ ...CLAIM_ROWS, signupSheets: [buildSignupSheet()] })).toBe(
    '1 signup slot will open up again.',
  );
});

test('counts no claim on a finished sheet', () => {
  const signupSheets = [buildSignupSheet({ state: 'finished' })];

  expect(describeOwnLeaving({ ...CLAIM_ROWS, signupSheets })).toBe(NO_EFFECT);
});

test('names only the kids who have no other guardian', () => {
  const kids = [buildKid(), buildKid({ id: 'kid-2', name: 'Leo', guardianUserIds: ['user-1', 'user-2'] })];

  expect(describeOwnLeaving({ kids })).toBe('Maya will be removed too, with their rides and schedule feeds.');
});

test('names the next organizer', () => {
  expect(describeOwnLeaving({ circles: [buildCircle()] })).toBe(
    `${NO_EFFECT} Sam will become the organizer.`,
  );
});

test('warns the last member that the circle is deleted', () => {
  expect(describeOwnLeaving({ members: [buildMember()] })).toBe(
    'You’re the only member, so the circle will be deleted, with its kids, events and signup sheets.',
  );
});
