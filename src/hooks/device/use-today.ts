import { startOfDay } from 'date-fns';
import { useMemo } from 'react';

import { useNow } from './use-now';

/** Returns local midnight. It keeps its identity until the date changes. */
export function useToday(): Date {
  const todayMs = startOfDay(useNow()).getTime();
  return useMemo(() => new Date(todayMs), [todayMs]);
}
