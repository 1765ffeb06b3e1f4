// The server enforces these rules. The app applies them to hide the controls that it would refuse.
import type { DriveSlot, Event, Kid, Rotation, ScheduleFeed, SignupSheet, Team } from '../services/api/types';
import { isGuardian, isGuardianOfAny } from './circles/people';
import { listEventKidIds } from './events/events';
import type { RowView } from './row-view';

export function isOrganizer(rows: RowView, circleId: string, userId: string): boolean {
  return rows.getRow('circles', circleId)?.ownerId === userId;
}

export function canEditEventOrFeed(rows: RowView, row: Event | ScheduleFeed, userId: string): boolean {
  return (
    row.createdByUserId === userId ||
    isGuardianOfAny(rows, row.kidIds, userId) ||
    isOrganizer(rows, row.circleId, userId)
  );
}

export function canReplaceDriver(rows: RowView, slot: DriveSlot, userId: string): boolean {
  return (
    slot.driverUserId === userId ||
    slot.assignedByUserId === userId ||
    isGuardianOfAny(rows, slot.riderKidIds, userId) ||
    isOrganizer(rows, slot.circleId, userId)
  );
}

export function canChangeDriver(rows: RowView, slot: DriveSlot, userId: string): boolean {
  return slot.state === 'open' || canReplaceDriver(rows, slot, userId);
}

export function canEditKid(kid: Kid, userId: string): boolean {
  return isGuardian(kid, userId);
}

export function canManageTeam(rows: RowView, team: Team, userId: string): boolean {
  return team.ownerUserId === userId || isOrganizer(rows, team.circleId, userId);
}

export function canManageSheet(rows: RowView, sheet: SignupSheet, userId: string): boolean {
  const team = rows.getRow('teams', sheet.teamId);
  return team !== undefined && canManageTeam(rows, team, userId);
}

export function canManageRotation(
  rows: RowView,
  rotation: Rotation,
  events: Event[],
  userId: string,
): boolean {
  return (
    rotation.createdByUserId === userId ||
    isGuardianOfAny(rows, listEventKidIds(events), userId) ||
    isOrganizer(rows, rotation.circleId, userId)
  );
}
