import { buildRowView } from './build-row-view';
import { buildCircle, buildClaim, buildDriveSlot, buildEvent, buildKid, buildSignupSlot } from './builders';

/** Each id names the user's one role in `rows`. */
export const USER_IDS = ['organizer', 'creator', 'guardian', 'driver', 'assigner', 'claimant', 'other'];

export const event = buildEvent({ createdByUserId: 'creator' });
export const slot = buildDriveSlot({
  state: 'assigned',
  driverUserId: 'driver',
  assignedByUserId: 'assigner',
});
export const rows = buildRowView({
  circles: [buildCircle({ ownerId: 'organizer' })],
  kids: [buildKid({ guardianUserIds: ['guardian'] })],
  events: [event],
  driveSlots: [slot],
  signupSlots: [buildSignupSlot({ eventId: event.id })],
  claims: [buildClaim({ claimantUserId: 'claimant' })],
});
