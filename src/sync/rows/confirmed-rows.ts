import type { EntityType } from '../../services/api/types';
import { RowTable, type StoredRow } from './row-table';

/** An insertion has no `previous`, and a deletion has no `next`. */
export interface RowChange {
  previous: StoredRow | undefined;
  next: StoredRow | undefined;
}

/** The rows that the server has sent, in one table for each entity type. */
export class ConfirmedRows {
  private readonly tablesByType = new Map<EntityType, RowTable<EntityType>>();
  private readonly rowCountsByScopeId = new Map<string, number>();

  constructor(storedRows: StoredRow[] = []) {
    storedRows.forEach((storedRow) => this.addStoredRow(storedRow));
  }

  getTable<Type extends EntityType>(entityType: Type): RowTable<Type> {
    let table = this.tablesByType.get(entityType);
    if (!table) {
      table = new RowTable();
      this.tablesByType.set(entityType, table);
    }
    return table as unknown as RowTable<Type>;
  }

  /** Returns the scopes that hold at least one row. */
  listScopeIds(): string[] {
    return Array.from(this.rowCountsByScopeId.keys());
  }

  /** Scans every table. Only a snapshot or a purge needs it. */
  listScopeRows(scopeId: string): StoredRow[] {
    return Array.from(this.tablesByType.values()).flatMap((table) =>
      table.listStoredRows().filter((storedRow) => storedRow.scopeId === scopeId),
    );
  }

  applyChanges(changes: RowChange[]): void {
    for (const { previous, next } of changes) {
      if (previous) this.removeStoredRow(previous);
      if (next) this.addStoredRow(next);
    }
  }

  private addStoredRow(storedRow: StoredRow): void {
    this.getTable(storedRow.entityType).addStoredRow(storedRow);
    this.adjustRowCount(storedRow.scopeId, 1);
  }

  private removeStoredRow(storedRow: StoredRow): void {
    this.getTable(storedRow.entityType).removeStoredRow(storedRow);
    this.adjustRowCount(storedRow.scopeId, -1);
  }

  private adjustRowCount(scopeId: string, difference: number): void {
    const rowCount = (this.rowCountsByScopeId.get(scopeId) ?? 0) + difference;
    if (rowCount > 0) this.rowCountsByScopeId.set(scopeId, rowCount);
    else this.rowCountsByScopeId.delete(scopeId);
  }
}
