import { differenceInMinutes } from 'date-fns';
import type { PropsWithChildren, ReactElement } from 'react';

import { formatTimeAgo } from '../../domain/dates';
import { useNow } from '../../hooks/device/use-now';
import { Banner, Card } from '../shared';

interface RideCardProps extends PropsWithChildren {
  /** When a car must be at the venue. */
  dueAt: Date;
  isMine: boolean;
}

/** The frame of a Hub card about one ride that is not settled. It turns red once `dueAt` has passed. */
export function RideCard({ dueAt, isMine, children }: RideCardProps): ReactElement {
  const now = useNow();
  const isOverdue = differenceInMinutes(now, dueAt) > 0;
  const upcomingVariant = isMine ? 'warning' : undefined;
  return (
    <Card variant={isOverdue ? 'danger' : upcomingVariant}>
      {isOverdue && (
        <Banner
          tone="danger"
          icon="alarm-outline"
          message={`Due ${formatTimeAgo(dueAt, now)}. Someone may be waiting.`}
        />
      )}
      {children}
    </Card>
  );
}
