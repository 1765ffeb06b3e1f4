import { useMemo } from 'react';

import { summarizeSheet, type SheetSummary } from '../../domain/signups/signups';
import type { SignupSheet } from '../../services/api/types';
import { useRows } from '../data/use-rows';
import { useSignupViewer } from './use-signup-viewer';

export function useSheetSummary(sheet: SignupSheet): SheetSummary {
  const rows = useRows();
  const viewer = useSignupViewer();
  return useMemo(() => summarizeSheet(rows, sheet, viewer), [rows, sheet, viewer]);
}
