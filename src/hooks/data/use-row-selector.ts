import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RowView } from '../../domain/row-view';
import { useAppServices } from './use-app-services';

/** Unlike `useRows`, re-renders only when the selected value changes, compared one level deep. */
export function useRowSelector<Value>(selectValue: (rows: RowView) => Value): Value {
  return useStore(
    useAppServices().stores.rowView,
    useShallow((state) => selectValue(state.rows)),
  );
}
