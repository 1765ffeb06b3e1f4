import type { EntityType, Row } from '../../services/api/types';

/** A confirmed row with the scope that sent it. It is also the record format of the device cache. */
export interface StoredRow<Type extends EntityType = EntityType> {
  scopeId: string;
  entityType: Type;
  row: Row<Type>;
}

export interface IndexDefinition<Type extends EntityType> {
  name: string;
  /** A row whose key is null is left out of the index. */
  getKey(row: Row<Type>): unknown;
}

class RowIndex<Type extends EntityType> {
  private readonly rowsByKey = new Map<unknown, Set<Row<Type>>>();

  constructor(private readonly definition: IndexDefinition<Type>) {}

  listKeys(): unknown[] {
    return Array.from(this.rowsByKey.keys());
  }

  listRows(key: unknown): Row<Type>[] {
    return Array.from(this.rowsByKey.get(key) ?? []);
  }

  addRow(row: Row<Type>): void {
    const key = this.definition.getKey(row);
    if (key === null) return;
    const rows = this.rowsByKey.get(key);
    if (rows) rows.add(row);
    else this.rowsByKey.set(key, new Set<Row<Type>>().add(row));
  }

  removeRow(row: Row<Type>): void {
    const key = this.definition.getKey(row);
    const rows = this.rowsByKey.get(key);
    rows?.delete(row);
    if (rows?.size === 0) this.rowsByKey.delete(key);
  }
}

/**
 * The confirmed rows of one entity type. It is mutable so that a change costs the same at any size.
 * An index is built when it is first read, and maintained from then on.
 */
export class RowTable<Type extends EntityType> {
  private readonly storedRowsById = new Map<string, StoredRow<Type>>();
  private readonly indexesByName = new Map<string, RowIndex<Type>>();

  get rowCount(): number {
    return this.storedRowsById.size;
  }

  getStoredRow(id: string): StoredRow<Type> | undefined {
    return this.storedRowsById.get(id);
  }

  listStoredRows(): StoredRow<Type>[] {
    return Array.from(this.storedRowsById.values());
  }

  listRows(): Row<Type>[] {
    return this.listStoredRows().map(({ row }) => row);
  }

  listRowsByIndex(definition: IndexDefinition<Type>, key: unknown): Row<Type>[] {
    return this.getIndex(definition).listRows(key);
  }

  listIndexKeys(definition: IndexDefinition<Type>): unknown[] {
    return this.getIndex(definition).listKeys();
  }

  /** The table must not hold a row with the same id. */
  addStoredRow(storedRow: StoredRow<Type>): void {
    this.storedRowsById.set(storedRow.row.id, storedRow);
    this.indexesByName.forEach((index) => index.addRow(storedRow.row));
  }

  removeStoredRow({ row }: StoredRow<Type>): void {
    this.storedRowsById.delete(row.id);
    this.indexesByName.forEach((index) => index.removeRow(row));
  }

  private getIndex(definition: IndexDefinition<Type>): RowIndex<Type> {
    return this.indexesByName.get(definition.name) ?? this.buildIndex(definition);
  }

  private buildIndex(definition: IndexDefinition<Type>): RowIndex<Type> {
    const index = new RowIndex(definition);
    this.storedRowsById.forEach(({ row }) => index.addRow(row));
    this.indexesByName.set(definition.name, index);
    return index;
  }
}
