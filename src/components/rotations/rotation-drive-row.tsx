import { format } from 'date-fns';
import type { ReactElement, ReactNode } from 'react';

import { DIRECTION_LABELS, formatArrivalTime } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { joinDetails } from '../../domain/text';
import { useLocale } from '../../hooks/device/use-locale';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DateTile, ListRow } from '../shared';

/** A series' drives share one title, so only a feed's rows show it. */
export function RotationDriveRow({ drive, action }: { drive: Drive; action?: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const { event, slot, arriveAt } = drive;
  const arrivalText = `${format(arriveAt, 'EEE')} ${formatArrivalTime(drive, useLocale())}`;
  return (
    <ListRow
      leading={<DateTile date={arriveAt} caption="month" />}
      title={DIRECTION_LABELS[slot.direction]}
      subtitle={joinDetails(arrivalText, event.feedId && event.title)}
      action={action}
      onPress={() => navigation.push('EventDetail', { eventId: event.id })}
    />
  );
}
