import type { ReactElement } from 'react';

import { formatAvailability, type DriverOption } from '../../domain/drives/driver-options';
import { getDriverId, type Drive } from '../../domain/drives/drives';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useLocale } from '../../hooks/device/use-locale';
import { useNow } from '../../hooks/device/use-now';
import { Avatar, ItemPendingPill, ListRow, StatusPill } from '../shared';
import { AvailabilityPill } from './availability-pill';

interface DriverOptionRowProps {
  option: DriverOption;
  drive: Drive;
  onPress: () => void;
}

export function DriverOptionRow({ option, drive, onPress }: DriverOptionRowProps): ReactElement {
  const isCurrentDriver = getDriverId(drive.slot) === option.id;
  const pill = isCurrentDriver ? (
    <StatusPill label="Assigned" tone="neutral" />
  ) : (
    <AvailabilityPill option={option} />
  );
  return (
    <ListRow
      leading={<Avatar name={option.name} />}
      title={option.id === useCurrentUser().id ? 'You' : option.name}
      subtitle={formatAvailability(option, drive, useNow(), useLocale())}
      trailing={<ItemPendingPill itemId={option.id}>{pill}</ItemPendingPill>}
      onPress={isCurrentDriver ? undefined : onPress}
    />
  );
}
