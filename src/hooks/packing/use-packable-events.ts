import { useMemo } from 'react';

import { listPackableEvents } from '../../domain/packing/packing-lists';
import type { Event } from '../../services/api/types';
import { useCurrentUser } from '../data/use-current-user';
import { useNow } from '../device/use-now';
import { useRows } from '../data/use-rows';

export function usePackableEvents(): Event[] {
  const rows = useRows();
  const now = useNow();
  const userId = useCurrentUser().id;
  return useMemo(() => listPackableEvents(rows, userId, now), [rows, userId, now]);
}
