import type { ReactElement } from 'react';

import { formatRelativeDay } from '../../domain/dates';
import { formatEventTime, getEventDate } from '../../domain/events/events';
import { joinDetails } from '../../domain/text';
import { useLocale } from '../../hooks/device/use-locale';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Event } from '../../services/api/types';
import { ListRow, RowGroup, StatusPill } from '../shared';

export function CancelledEventsSection({ events, now }: { events: Event[]; now: Date }): ReactElement | null {
  const navigation = useAppNavigation();
  const locale = useLocale();
  if (events.length === 0) return null;
  return (
    <RowGroup>
      {events.map((event) => (
        <ListRow
          key={event.id}
          title={event.title}
          titleColor="textSecondary"
          isStruckThrough
          subtitle={joinDetails(formatRelativeDay(getEventDate(event), now), formatEventTime(event, locale))}
          trailing={<StatusPill label="Cancelled" tone="neutral" icon="close" />}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      ))}
    </RowGroup>
  );
}
