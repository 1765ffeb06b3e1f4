import type { EntityType, SyncPage, SyncScope } from '../../services/api/types';
import { isEqualJson } from '../../domain/json';
import type { ConfirmedRows, RowChange } from './confirmed-rows';

/**
 * Returns the net effect of one poll's pages on `confirmedRows`, without applying it. A row that is
 * sent again unchanged, as in a snapshot, yields no change and so keeps its identity.
 */
export function diffPages(confirmedRows: ConfirmedRows, pages: SyncPage[]): RowChange[] {
  const changesByKey = new Map<string, RowChange>();

  function stageChange(entityType: EntityType, id: string): RowChange {
    const key = `${entityType}/${id}`;
    const previous = confirmedRows.getTable(entityType).getStoredRow(id);
    const change = changesByKey.get(key) ?? { previous, next: previous };
    changesByKey.set(key, change);
    return change;
  }

  function purgeScope(scopeId: string): void {
    for (const { entityType, row } of confirmedRows.listScopeRows(scopeId)) stageChange(entityType, row.id);
    for (const change of changesByKey.values()) deleteFromScope(change, scopeId);
  }

  function stageScope({ id: scopeId, changes, deletions }: SyncScope): void {
    for (const [type, rows] of Object.entries(changes)) {
      const entityType = type as EntityType;
      for (const row of rows) stageChange(entityType, row.id).next = { scopeId, entityType, row };
    }
    for (const { entityType, id } of deletions) deleteFromScope(stageChange(entityType, id), scopeId);
  }

  let heldScopeIds = confirmedRows.listScopeIds();
  for (const { scopes } of pages) {
    const continuedScopeIds = scopes.filter((scope) => !scope.isSnapshot).map((scope) => scope.id);
    heldScopeIds.filter((scopeId) => !continuedScopeIds.includes(scopeId)).forEach(purgeScope);
    scopes.forEach(stageScope);
    heldScopeIds = scopes.map((scope) => scope.id);
  }

  return Array.from(changesByKey.values()).filter(({ previous, next }) => !isEqualJson(previous, next));
}

function deleteFromScope(change: RowChange, scopeId: string): void {
  if (change.next?.scopeId === scopeId) change.next = undefined;
}
