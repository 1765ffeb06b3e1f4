import type { DriveSlot, EntityType, Event, Row, SignupSlot } from '../services/api/types';

/** The fields of a row that hold a string or null, such as `eventId`, `state` and `date`. */
export type IndexedField<Type extends EntityType> = {
  [Field in keyof Row<Type>]: Row<Type>[Field] extends string | null ? Field : never;
}[keyof Row<Type>] &
  string;

/**
 * Read access to the confirmed rows of every scope, with the queued mutations replayed over them.
 *
 * The view's identity changes when any row changes, so it can be a `useMemo` dependency, and an
 * unchanged row keeps its identity. A view is not a snapshot: read from the latest one only.
 */
export interface RowView {
  /** Returns undefined for an unknown or absent `id`. */
  getRow<Type extends EntityType>(entityType: Type, id: string | null | undefined): Row<Type> | undefined;

  /**
   * Returns a new, unordered array of the whole table. For the tables that grow with a circle's
   * history (events, driveSlots, coverageRequests, signupSlots, claims, packingItems), use an index.
   */
  listRows<Type extends EntityType>(entityType: Type): Row<Type>[];

  /**
   * Returns a new, unordered array of the rows whose `field` equals `value`, as in
   * `listRowsBy('driveSlots', 'eventId', event.id)`. The first call for a field builds its index;
   * later calls cost only the size of their result.
   */
  listRowsBy<Type extends EntityType>(
    entityType: Type,
    field: IndexedField<Type>,
    value: string,
  ): Row<Type>[];

  /**
   * Returns a new array of the events with `start < to` and `end > from`, cancelled ones included,
   * ordered by start and then id. Events outside the range add nothing to the cost.
   */
  listEventsInRange(from: Date, to: Date): Event[];

  /** Returns a new, unordered array of the slots assigned to `userId` that they have not confirmed. */
  listUnconfirmedDriveSlots(userId: string): DriveSlot[];

  /** Returns a new, unordered array of the slots on or after `date` (`YYYY-MM-DD`). It reads no earlier month. */
  listSignupSlotsFrom(date: string): SignupSlot[];
}
