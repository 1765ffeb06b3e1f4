import { isEqualJson } from '../../domain/json';
import type { IndexedField, RowView } from '../../domain/row-view';
import type { DriveSlot, EntityType, Event, Row, SignupSlot } from '../../services/api/types';
import type { ConfirmedRows } from './confirmed-rows';
import { listEventsNearRange, selectEventsInRange } from './event-time-index';
import type { IndexDefinition } from './row-table';
import { listSlotsFromMonth } from './slot-month-index';

const UNCONFIRMED_DRIVER_INDEX: IndexDefinition<'driveSlots'> = {
  name: 'unconfirmedDriver',
  getKey: (slot) => (slot.state === 'assigned' && !slot.isConfirmed ? slot.driverUserId : null),
};

/** What an optimistic reducer reads and writes. No write changes a row object in place. */
export interface RowDraft extends RowView {
  /** Does nothing if a row with that id exists, so a replay cannot hide the server's version. */
  insertRow<Type extends EntityType>(entityType: Type, row: Row<Type>): void;
  /** Does nothing if the row does not exist. */
  updateRow<Type extends EntityType>(entityType: Type, id: string, fields: Partial<Row<Type>>): void;
  deleteRow(entityType: EntityType, id: string): void;
}

/** Maps an id to the row that replaces the confirmed one, or to undefined for a deletion. */
type Overrides<Type extends EntityType> = Map<string, Row<Type> | undefined>;

/** Optimistic writes layered over the confirmed rows, which it never changes or copies. */
export class RowOverlay implements RowDraft {
  private readonly overridesByType = new Map<EntityType, Overrides<EntityType>>();

  constructor(private readonly confirmedRows: ConfirmedRows) {}

  getRow<Type extends EntityType>(entityType: Type, id: string | null | undefined): Row<Type> | undefined {
    if (!id) return undefined;
    const overrides = this.getOverrides(entityType);
    return overrides.has(id)
      ? overrides.get(id)
      : this.confirmedRows.getTable(entityType).getStoredRow(id)?.row;
  }

  listRows<Type extends EntityType>(entityType: Type): Row<Type>[] {
    return this.mergeOverrides(entityType, this.confirmedRows.getTable(entityType).listRows());
  }

  listRowsBy<Type extends EntityType>(
    entityType: Type,
    field: IndexedField<Type>,
    value: string,
  ): Row<Type>[] {
    return this.listRowsByIndex(entityType, { name: field, getKey: (row) => row[field] }, value);
  }

  listUnconfirmedDriveSlots(userId: string): DriveSlot[] {
    return this.listRowsByIndex('driveSlots', UNCONFIRMED_DRIVER_INDEX, userId);
  }

  listSignupSlotsFrom(date: string): SignupSlot[] {
    const slots = listSlotsFromMonth(this.confirmedRows.getTable('signupSlots'), date);
    return this.mergeOverrides('signupSlots', slots).filter((slot) => slot.date >= date);
  }

  listEventsInRange(from: Date, to: Date): Event[] {
    const events = listEventsNearRange(this.confirmedRows.getTable('events'), from, to);
    return selectEventsInRange(this.mergeOverrides('events', events), from, to);
  }

  insertRow<Type extends EntityType>(entityType: Type, row: Row<Type>): void {
    if (!this.getRow(entityType, row.id)) this.getOverrides(entityType).set(row.id, row);
  }

  updateRow<Type extends EntityType>(entityType: Type, id: string, fields: Partial<Row<Type>>): void {
    const row = this.getRow(entityType, id);
    if (row) this.getOverrides(entityType).set(id, { ...row, ...fields });
  }

  deleteRow(entityType: EntityType, id: string): void {
    this.getOverrides(entityType).set(id, undefined);
  }

  /** Every replay creates new objects. This restores the identity of those that equal their previous version. */
  reuseEqualRows(previousView: RowView): void {
    for (const [entityType, overrides] of this.overridesByType) {
      for (const [id, row] of overrides) {
        const previousRow = previousView.getRow(entityType, id);
        if (isEqualJson(row, previousRow)) overrides.set(id, previousRow);
      }
    }
  }

  private listRowsByIndex<Type extends EntityType>(
    entityType: Type,
    index: IndexDefinition<Type>,
    key: string,
  ): Row<Type>[] {
    const rows = this.confirmedRows.getTable(entityType).listRowsByIndex(index, key);
    if (this.getOverrides(entityType).size === 0) return rows;
    return this.mergeOverrides(entityType, rows).filter((row) => index.getKey(row) === key);
  }

  private getOverrides<Type extends EntityType>(entityType: Type): Overrides<Type> {
    if (!this.overridesByType.has(entityType)) this.overridesByType.set(entityType, new Map());
    return this.overridesByType.get(entityType) as Overrides<Type>;
  }

  /** Returns the `rows` that are not overridden, followed by every overriding row of the entity type. */
  private mergeOverrides<Type extends EntityType>(entityType: Type, rows: Row<Type>[]): Row<Type>[] {
    const overrides = this.getOverrides(entityType);
    if (overrides.size === 0) return rows;
    const overridingRows = Array.from(overrides.values()).filter((row) => row !== undefined);
    return [...rows.filter((row) => !overrides.has(row.id)), ...overridingRows];
  }
}
