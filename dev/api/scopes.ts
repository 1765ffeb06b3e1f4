import type { RowView } from '../../src/domain/row-view';
import type { EntityType, Row } from '../../src/services/api/types';
import { createError } from './errors';

const ENTITY_TYPES_BY_PATH_PARAM: Record<string, EntityType> = {
  circleId: 'circles',
  claimId: 'claims',
  coverageRequestId: 'coverageRequests',
  driveSlotId: 'driveSlots',
  eventId: 'events',
  feedId: 'scheduleFeeds',
  itemId: 'packingItems',
  kidId: 'kids',
  listId: 'packingLists',
  noticeId: 'standInNotices',
  rotationId: 'rotations',
  sheetId: 'signupSheets',
  slotId: 'signupSlots',
  standInDriverId: 'standInDrivers',
  teamId: 'teams',
};

/** Returns the id of the circle or user that `row` belongs to. A circle or user is its own scope. */
export function getScopeId(rows: RowView, row: Row): string {
  if ('circleId' in row) return row.circleId;
  if ('userId' in row) return row.userId;
  if ('ownerUserId' in row) return row.ownerUserId;
  if ('listId' in row) return requireRow(rows, 'packingLists', row.listId).ownerUserId;
  return row.id;
}

export function listReadableScopeIds(rows: RowView, userId: string): string[] {
  return [userId, ...rows.listRowsBy('members', 'userId', userId).map((member) => member.circleId)];
}

export function requireRow<Type extends EntityType>(rows: RowView, entityType: Type, id: string): Row<Type> {
  const row = rows.getRow(entityType, id);
  if (!row) throw createError('not_found', `entityType=${entityType} id=${id}`);
  return row;
}

/** Throws `not_found` unless `userId` can read every row that `pathParams` names. */
export function checkReadable(rows: RowView, userId: string, pathParams: Record<string, string>): void {
  const scopeIds = listReadableScopeIds(rows, userId);
  for (const [name, id] of Object.entries(pathParams)) {
    const entityType = ENTITY_TYPES_BY_PATH_PARAM[name];
    if (entityType && !scopeIds.includes(getScopeId(rows, requireRow(rows, entityType, id)))) {
      throw createError('not_found', `${name}=${id}`);
    }
  }
}
