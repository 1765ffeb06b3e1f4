import type { ReactElement } from 'react';

import type { SlotSummary } from '../../domain/signups/signups';
import { StatusPill } from '../shared';

export function SlotStatusPill({ summary }: { summary: SlotSummary }): ReactElement | null {
  if (summary.slot.cancelled) return <StatusPill label="Cancelled" tone="neutral" icon="close" />;
  return summary.remainingCount === 0 ? <StatusPill label="Full" icon="checkmark" /> : null;
}
