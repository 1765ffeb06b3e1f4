import { isMyEvent } from '../../src/domain/events/ownership';
import { canEditEventOrFeed, canManageTeam, canReplaceDriver } from '../../src/domain/permissions';
import { buildRowView } from '../support/build-row-view';
import {
  buildCircle,
  buildClaim,
  buildDriveSlot,
  buildEvent,
  buildKid,
  buildSignupSlot,
  buildTeam,
} from '../support/builders';

const USER_IDS = ['organizer', 'creator', 'guardian', 'driver', 'assigner', 'claimant', 'other'];

const event = buildEvent({ createdByUserId: 'creator' });
const slot = buildDriveSlot({ state: 'assigned', driverUserId: 'driver', assignedByUserId: 'assigner' });
const rows = buildRowView({
  circles: [buildCircle({ ownerId: 'organizer' })],
  kids: [buildKid({ guardianUserIds: ['guardian'] })],
  events: [event],
  driveSlots: [slot],
  signupSlots: [buildSignupSlot({ eventId: event.id })],
  claims: [buildClaim({ claimantUserId: 'claimant' })],
});

test('an event is "mine" for a guardian, a driver and a claimant only', () => {
  expect(USER_IDS.filter((userId) => isMyEvent(rows, event, userId))).toEqual([
    'guardian',
    'driver',
    'claimant',
  ]);
});

test('an event to which my kid only rides is "mine"', () => {
  expect(isMyEvent(rows, { ...event, kidIds: [] }, 'guardian')).toBe(true);
});

test('the organizer, the creator and a guardian can edit an event', () => {
  expect(USER_IDS.filter((userId) => canEditEventOrFeed(rows, event, userId))).toEqual([
    'organizer',
    'creator',
    'guardian',
  ]);
});

test('the organizer, a guardian, the driver and the assigner can replace a driver', () => {
  expect(USER_IDS.filter((userId) => canReplaceDriver(rows, slot, userId))).toEqual([
    'organizer',
    'guardian',
    'driver',
    'assigner',
  ]);
});

test('the organizer and the owner can manage a team', () => {
  const team = buildTeam({ ownerUserId: 'creator' });

  expect(USER_IDS.filter((userId) => canManageTeam(rows, team, userId))).toEqual(['organizer', 'creator']);
});
