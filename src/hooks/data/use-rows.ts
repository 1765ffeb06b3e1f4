import { useStore } from 'zustand';
import type { RowView } from '../../domain/row-view';
import { useAppServices } from './use-app-services';

/** Re-renders when any row changes. Derive with `useMemo`, and pass single rows to memoized children. */
export function useRows(): RowView {
  return useStore(useAppServices().stores.rowView, (state) => state.rows);
}
