import type { ReactElement } from 'react';

import { formatLongDate } from '../../domain/dates';
import { DIRECTION_LABELS, formatArrivalTime, formatRiderNames } from '../../domain/drive-text';
import type { Drive } from '../../domain/drives';
import type { RecapDay } from '../../domain/week-recap';
import { useLocale } from '../../hooks/use-locale';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DriveStatusPill } from '../drives/drive-status-pill';
import { Banner, Column, ListRow, RowGroup, Text } from '../shared';
import { useStyles } from './recap-day-section.styles';

/** Names the driver only where the status pill does not. */
function formatOccupants(drive: Drive): string {
  if (drive.status === 'open' || drive.status === 'confirmed') return formatRiderNames(drive);
  return `${formatRiderNames(drive)} with ${drive.isMine ? 'you' : drive.driverName}`;
}

export function RecapDaySection({ day }: { day: RecapDay }): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  return (
    <Column gap="sm" style={useStyles().section}>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {formatLongDate(day.date)}
      </Text>
      <RowGroup>
        {day.drives.map((drive) => (
          <ListRow
            key={drive.slot.id}
            title={drive.event.title}
            subtitle={`${DIRECTION_LABELS[drive.slot.direction]} ${formatArrivalTime(drive, locale)}\n${formatOccupants(drive)}`}
            trailing={<DriveStatusPill drive={drive} />}
            onPress={() => navigation.navigate('EventDetail', { eventId: drive.event.id })}
          />
        ))}
      </RowGroup>
      {day.warnings.length > 0 && (
        <Banner tone="warning" icon="alert-circle-outline" message={day.warnings.join('\n')} />
      )}
    </Column>
  );
}
