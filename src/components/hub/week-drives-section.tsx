import type { ReactElement } from 'react';

import { DIRECTION_LABELS, formatArrivalTime, formatRiderNames } from '../../domain/drive-text';
import type { Drive } from '../../domain/drives';
import { useLocale } from '../../hooks/use-locale';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DriveStatusPill } from '../drives/drive-status-pill';
import { DateTile, ListRow, RowGroup, SectionHeader, Text } from '../shared';

function WeekDriveRow({ drive }: { drive: Drive }): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  return (
    <ListRow
      leading={<DateTile date={drive.arriveAt} tone="neutral" />}
      title={drive.event.title}
      subtitle={`${DIRECTION_LABELS[drive.slot.direction]} ${formatArrivalTime(drive, locale)}`}
      trailing={<DriveStatusPill drive={drive} />}
      onPress={() => navigation.navigate('EventDetail', { eventId: drive.event.id })}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {formatRiderNames(drive)}
      </Text>
    </ListRow>
  );
}

export function WeekDrivesSection({ drives }: { drives: Drive[] }): ReactElement | null {
  if (drives.length === 0) return null;
  return (
    <>
      <SectionHeader title="This week’s drives" />
      <RowGroup>
        {drives.map((drive) => (
          <WeekDriveRow key={drive.slot.id} drive={drive} />
        ))}
      </RowGroup>
    </>
  );
}
