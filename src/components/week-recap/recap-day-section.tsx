import type { ReactElement } from 'react';

import { DIRECTION_LABELS, formatArrivalTime, formatDrivePeople } from '../../domain/drives/drive-text';
import type { RecapDay } from '../../domain/drives/week-recap';
import { useLocale } from '../../hooks/device/use-locale';
import { DriveStatusPill } from '../drives/drive-status-pill';
import { Banner, Column } from '../shared';
import { DayGroup } from '../trips/day-group';
import { TripRow } from '../trips/trip-row';
import { useStyles } from './recap-day-section.styles';

export function RecapDaySection({ day }: { day: RecapDay }): ReactElement {
  const locale = useLocale();
  return (
    <Column gap="sm" style={useStyles().section}>
      <DayGroup date={day.date}>
        {day.drives.map((drive) => (
          <TripRow
            key={drive.slot.id}
            event={drive.event}
            kids={drive.riders}
            timeText={`${DIRECTION_LABELS[drive.slot.direction]} ${formatArrivalTime(drive, locale)}`}
            peopleText={formatDrivePeople(drive)}
            statusPill={<DriveStatusPill drive={drive} />}
          />
        ))}
      </DayGroup>
      {day.warnings.length > 0 && (
        <Banner tone="warning" icon="alert-circle-outline" message={day.warnings.join('\n')} />
      )}
    </Column>
  );
}
