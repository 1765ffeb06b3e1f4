// The server enforces these rules. The app applies them to hide the controls that it would refuse.
import type { DriveSlot, Event, Kid, ScheduleFeed, Team } from '../../services/api/types';
import { isGuardianOfAny } from '../events/ownership';
import type { RowView } from '../row-view';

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

export function canEditKid(kid: Kid, userId: string): boolean {
  return kid.guardianUserIds.includes(userId);
}

export function canManageTeam(rows: RowView, team: Team, userId: string): boolean {
  return team.ownerUserId === userId || isOrganizer(rows, team.circleId, userId);
}
