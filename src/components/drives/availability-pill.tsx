import type { ReactElement } from 'react';

import type { DriverOption } from '../../domain/drives/driver-options';
import { StatusPill } from '../shared';

export function AvailabilityPill({ option }: { option: DriverOption }): ReactElement {
  if (option.busyUntil) return <StatusPill label="Busy" icon="time-outline" tone="warning" />;
  return <StatusPill label="Free" icon="checkmark" />;
}
