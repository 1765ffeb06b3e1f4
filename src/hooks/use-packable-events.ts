import { useMemo } from 'react';

import { listPackableEvents } from '../domain/packing-lists';
import type { Event } from '../services/api/types';
import { useCurrentUser } from './use-current-user';
import { useNow } from './use-now';
import { useRows } from './use-rows';

export function usePackableEvents(): Event[] {
  const rows = useRows();
  const now = useNow();
  const userId = useCurrentUser().id;
  return useMemo(() => listPackableEvents(rows, userId, now), [rows, userId, now]);
}
