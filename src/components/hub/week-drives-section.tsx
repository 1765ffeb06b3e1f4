import { isSameDay, isThisISOWeek, startOfDay } from 'date-fns';
import type { ReactElement } from 'react';

import { DIRECTION_LABELS } from '../../domain/drives/drive-text';
import { formatTripPeople, formatTripTime } from '../../domain/drives/trip-text';
import type { Trip } from '../../domain/drives/trips';
import { useLocale } from '../../hooks/device/use-locale';
import { usePagedItems } from '../../hooks/use-paged-items';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { SectionHeader, ShowMoreButton } from '../shared';
import { DayGroup } from '../trips/day-group';
import { TripRow } from '../trips/trip-row';
import { TripStatusPill } from '../trips/trip-status-pill';

const PAGE_SIZE = 12;

function WeekTripRow({ trip }: { trip: Trip }): ReactElement {
  const timeText = formatTripTime(trip, useLocale());
  return (
    <TripRow
      event={trip.event}
      kids={trip.kids}
      timeText={trip.direction ? `${DIRECTION_LABELS[trip.direction]} ${timeText}` : timeText}
      peopleText={formatTripPeople(trip)}
      statusPill={<TripStatusPill trip={trip} />}
    />
  );
}

function groupTripsByDay(trips: readonly Trip[]): { date: Date; trips: Trip[] }[] {
  const dayStartsMs = new Set(trips.map(({ dueAt }) => startOfDay(dueAt).getTime()));
  return [...dayStartsMs].map((dayStartMs) => ({
    date: new Date(dayStartMs),
    trips: trips.filter(({ dueAt }) => isSameDay(dueAt, dayStartMs)),
  }));
}

export function WeekDrivesSection({ trips }: { trips: Trip[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const pagedTrips = usePagedItems(trips, PAGE_SIZE);
  if (!trips[0]) return null;
  const weekOffset = isThisISOWeek(trips[0].dueAt) ? 0 : 1;
  return (
    <>
      <SectionHeader
        title="This week’s drives"
        action={{ label: 'Week recap', onPress: () => navigation.navigate('WeekRecap', { weekOffset }) }}
      />
      {groupTripsByDay(pagedTrips.visibleItems).map((day) => (
        <DayGroup key={day.date.getTime()} date={day.date}>
          {day.trips.map((trip) => (
            <WeekTripRow key={trip.id} trip={trip} />
          ))}
        </DayGroup>
      ))}
      <ShowMoreButton items={pagedTrips} pluralNoun="drives" />
    </>
  );
}
