import type { SignupSlot } from '../../services/api/types';
import { RowTable, type IndexDefinition } from './row-table';

const MONTH_INDEX: IndexDefinition<'signupSlots'> = {
  name: 'month',
  getKey: (slot) => getIsoMonth(slot.date),
};

function getIsoMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Returns the slots of the month of `date` (`YYYY-MM-DD`) and of every later month. */
export function listSlotsFromMonth(table: RowTable<'signupSlots'>, date: string): SignupSlot[] {
  return table
    .listIndexKeys(MONTH_INDEX)
    .filter((month) => String(month) >= getIsoMonth(date))
    .flatMap((month) => table.listRowsByIndex(MONTH_INDEX, month));
}
