import type { ReactElement } from 'react';

import { DIRECTION_LABELS } from '../../domain/drive-text';
import { formatTripPeople, formatTripTime } from '../../domain/trip-text';
import type { Trip } from '../../domain/trips';
import { useLocale } from '../../hooks/use-locale';
import { usePagedItems } from '../../hooks/use-paged-items';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DateTile, ListRow, RowGroup, SectionHeader, Text } from '../shared';
import { TripStatusPill } from '../trips/trip-status-pill';
import { ShowMoreButton } from './show-more-button';

const PAGE_SIZE = 12;

function WeekTripRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  const timeText = formatTripTime(trip, useLocale());
  return (
    <ListRow
      leading={<DateTile date={trip.dueAt} tone="neutral" />}
      title={trip.event.title}
      subtitle={trip.direction ? `${DIRECTION_LABELS[trip.direction]} ${timeText}` : timeText}
      trailing={<TripStatusPill trip={trip} />}
      onPress={() => navigation.navigate('EventDetail', { eventId: trip.event.id })}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {formatTripPeople(trip)}
      </Text>
    </ListRow>
  );
}

export function WeekDrivesSection({ trips }: { trips: Trip[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const pagedTrips = usePagedItems(trips, PAGE_SIZE);
  if (trips.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="This week’s drives"
        action={{ label: 'Week recap', onPress: () => navigation.navigate('WeekRecap') }}
      />
      <RowGroup>
        {pagedTrips.visibleItems.map((trip) => (
          <WeekTripRow key={trip.id} trip={trip} />
        ))}
      </RowGroup>
      <ShowMoreButton items={pagedTrips} pluralNoun="drives" />
    </>
  );
}
