import type { ReactElement } from 'react';

import type { Trip } from '../../domain/drives/trips';
import { DriveStatusPill } from '../drives/drive-status-pill';
import { StatusPill } from '../shared';

export function TripStatusPill({ trip }: { trip: Trip }): ReactElement {
  if (trip.kind === 'drive') return <DriveStatusPill drive={trip.drive} />;
  return <StatusPill tone="warning" label={trip.kind === 'unseated' ? 'Needs a ride' : 'Needs a time'} />;
}
