// What the server's foreign keys and listeners do when a row is deleted.
import { setIncluded } from '../../../src/domain/arrays';
import { listCircleKids, listMembers } from '../../../src/domain/circles/people';
import { selectSlotsDepartingAfter } from '../../../src/domain/drives/drives';
import { getRotationDriverId } from '../../../src/domain/rotations/rotation-drivers';
import { findRotation } from '../../../src/domain/rotations/rotations';
import type { Member } from '../../../src/services/api/types';
import { reopenDrive } from '../../../src/sync/mutations/drive-writes';
import type { HandlerContext } from '../operations';
import { applyReducer } from '../reducers';
import { setEventKids } from './drive-slots';

/** The rotation's assignments stay, as hand-made ones. */
export function deleteRotation({ rows }: HandlerContext, rotationId: string): void {
  rows.deleteRow('rotations', rotationId);
  for (const slot of rows.listRowsBy('driveSlots', 'rotationId', rotationId)) {
    rows.updateRow('driveSlots', slot.id, { rotationId: null });
  }
}

export function removeRotationDriver(context: HandlerContext, circleId: string, driverId: string): void {
  for (const rotation of context.rows.listRowsBy('rotations', 'circleId', circleId)) {
    const drivers = rotation.drivers.filter((driver) => getRotationDriverId(driver) !== driverId);
    if (drivers.length > 0) context.rows.updateRow('rotations', rotation.id, { drivers });
    else deleteRotation(context, rotation.id);
  }
}

export function deleteFeed(
  context: HandlerContext,
  { feedId, keepEvents }: { feedId: string; keepEvents: boolean },
): void {
  const { rows } = context;
  const rotation = findRotation(rows, { feedId });
  if (rotation) deleteRotation(context, rotation.id);
  for (const event of rows.listRowsBy('events', 'feedId', feedId)) {
    if (keepEvents) rows.updateRow('events', event.id, { feedId: null, externalUid: null });
    else applyReducer(context, 'deleteEvent', { eventId: event.id });
  }
  rows.deleteRow('scheduleFeeds', feedId);
}

export function deleteKid(context: HandlerContext, kidId: string): void {
  const { rows } = context;
  const hasKid = ({ kidIds }: { kidIds: string[] }): boolean => kidIds.includes(kidId);
  for (const feed of rows.listRows('scheduleFeeds').filter(hasKid)) {
    const kidIds = setIncluded(feed.kidIds, kidId, false);
    if (kidIds.length > 0) rows.updateRow('scheduleFeeds', feed.id, { kidIds });
    else deleteFeed(context, { feedId: feed.id, keepEvents: false });
  }
  for (const event of rows.listRows('events').filter(hasKid)) {
    setEventKids(context, event, setIncluded(event.kidIds, kidId, false));
  }
  rows.deleteRow('kids', kidId);
}

/** The earliest member succeeds an organizer, and a circle ends with its last member. */
function replaceOrganizer({ rows }: HandlerContext, circleId: string): void {
  const [successor] = listMembers(rows, circleId);
  if (!successor) return rows.deleteRow('circles', circleId);
  rows.updateRow('members', successor.id, { role: 'organizer' });
  rows.updateRow('circles', circleId, { ownerId: successor.userId });
}

export function deleteMember(context: HandlerContext, { id, circleId, userId, role }: Member): void {
  const { rows, now } = context;
  const isInCircle = (row: { circleId: string }): boolean => row.circleId === circleId;

  const slots = rows.listRowsBy('driveSlots', 'driverUserId', userId).filter(isInCircle);
  for (const slot of selectSlotsDepartingAfter(slots, now.toISOString())) reopenDrive(rows, slot.id);
  for (const claim of rows.listRowsBy('claims', 'claimantUserId', userId).filter(isInCircle)) {
    rows.deleteRow('claims', claim.id);
  }
  for (const kid of listCircleKids(rows, circleId)) {
    const guardianUserIds = setIncluded(kid.guardianUserIds, userId, false);
    if (guardianUserIds.length > 0) rows.updateRow('kids', kid.id, { guardianUserIds });
    else deleteKid(context, kid.id);
  }
  removeRotationDriver(context, circleId, userId);
  rows.deleteRow('members', id);
  if (role === 'organizer') replaceOrganizer(context, circleId);
}
