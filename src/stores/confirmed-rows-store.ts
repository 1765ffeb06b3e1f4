import { createStore, type StoreApi } from 'zustand/vanilla';
import { ConfirmedRows } from '../sync/rows/confirmed-rows';

export interface ConfirmedRowsState {
  confirmedRows: ConfirmedRows;
  /** `confirmedRows` changes in place, so subscribers compare this count. */
  changeCount: number;
  /** Undefined until the cache or the first poll has loaded. */
  cursor: string | undefined;
}

export function createEmptyRowsState(): ConfirmedRowsState {
  return { confirmedRows: new ConfirmedRows(), changeCount: 0, cursor: undefined };
}

export function createConfirmedRowsStore(): StoreApi<ConfirmedRowsState> {
  return createStore(createEmptyRowsState);
}

/** While this is false, an absent row is unknown and not deleted. */
export function hasLoadedRows({ cursor }: ConfirmedRowsState): boolean {
  return cursor !== undefined;
}
