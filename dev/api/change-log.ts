import type { RowView } from '../../src/domain/row-view';
import type {
  EntityType,
  Row,
  SyncChanges,
  SyncPage,
  SyncScope,
  Tombstone,
} from '../../src/services/api/types';
import { getScopeId, listReadableScopeIds } from './scopes';

export const ENTITY_TYPES: readonly EntityType[] = [
  'circles',
  'members',
  'kids',
  'standInDrivers',
  'standInNotices',
  'series',
  'events',
  'driveSlots',
  'coverageRequests',
  'rotations',
  'scheduleFeeds',
  'teams',
  'signupSheets',
  'signupSlots',
  'claims',
  'users',
  'notifications',
  'packingLists',
  'packingItems',
];

interface Change {
  scopeId: string;
  entityType: EntityType;
  row: Row;
  isDeleted: boolean;
  revision: number;
}

/** Holds each row's latest change. It compares rows at each poll, so handlers record nothing. */
export class ChangeLog {
  private readonly changesByKey = new Map<string, Change>();
  private revision = 0;

  constructor(private readonly rows: RowView) {}

  /** Returns every change in one page. A cursor maps each scope id to the revision that the client holds. */
  getPage(userId: string, cursor: string | undefined): SyncPage {
    this.recordWrites();
    this.recordDeletions();
    const heldRevisions: Record<string, number> = cursor ? JSON.parse(cursor) : {};
    const scopeIds = listReadableScopeIds(this.rows, userId);
    return {
      cursor: JSON.stringify(Object.fromEntries(scopeIds.map((scopeId) => [scopeId, this.revision]))),
      hasMore: false,
      scopes: scopeIds.map((scopeId) => this.getScope(scopeId, heldRevisions[scopeId] ?? 0)),
    };
  }

  private getScope(id: string, heldRevision: number): SyncScope {
    const changes: Partial<Record<EntityType, Row[]>> = {};
    const deletions: Tombstone[] = [];
    for (const { scopeId, entityType, row, isDeleted, revision } of this.changesByKey.values()) {
      if (scopeId !== id || revision <= heldRevision) continue;
      if (isDeleted) deletions.push({ entityType, id: row.id });
      else (changes[entityType] ??= []).push(row);
    }
    return { id, isSnapshot: heldRevision === 0, changes: changes as SyncChanges, deletions };
  }

  /** A write replaces the row object, so identity shows whether a row has changed. */
  private recordWrites(): void {
    for (const entityType of ENTITY_TYPES) {
      for (const row of this.rows.listRows(entityType)) {
        const key = `${entityType}/${row.id}`;
        if (this.changesByKey.get(key)?.row === row) continue;
        const scopeId = getScopeId(this.rows, row);
        this.changesByKey.set(key, { scopeId, entityType, row, isDeleted: false, revision: ++this.revision });
      }
    }
  }

  private recordDeletions(): void {
    for (const change of this.changesByKey.values()) {
      if (change.isDeleted || this.rows.getRow(change.entityType, change.row.id)) continue;
      change.isDeleted = true;
      change.revision = ++this.revision;
    }
  }
}
