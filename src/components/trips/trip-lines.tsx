import type { PropsWithChildren, ReactElement } from 'react';

import { DIRECTION_LABELS } from '../../domain/drives/drive-text';
import { DIRECTIONS } from '../../domain/drives/drives';
import { formatTripPeople } from '../../domain/drives/trip-text';
import { isTimedEvent } from '../../domain/events/events';
import type { ScheduleEntry } from '../../domain/events/schedule';
import { formatKidNames } from '../../domain/names';
import type { Direction } from '../../services/api/types';
import { CaptionPair, Column, FlexItem, Row, StatusPill } from '../shared';
import { TripStatusPill } from './trip-status-pill';

function Line({
  direction,
  people,
  children,
}: PropsWithChildren<{ direction?: Direction; people?: string }>): ReactElement {
  return (
    <Row gap="xs" canWrap>
      <FlexItem minWidth={96}>
        <CaptionPair strongText={direction && DIRECTION_LABELS[direction]} text={people} />
      </FlexItem>
      {children}
    </Row>
  );
}

function DirectionLines({ entry, direction }: { entry: ScheduleEntry; direction: Direction }): ReactElement {
  const trips = entry.trips.filter((trip) => trip.direction === direction);
  const emptyLabel = entry.event.noRideDirections.includes(direction) ? 'No ride needed' : 'No driver';
  return (
    <>
      {trips.map((trip) => (
        <Line key={trip.id} direction={direction} people={formatTripPeople(trip)}>
          <TripStatusPill trip={trip} />
        </Line>
      ))}
      {trips.length === 0 && (
        <Line direction={direction}>
          <StatusPill tone="neutral" label={emptyLabel} />
        </Line>
      )}
    </>
  );
}

/** Who rides with whom in each direction. An event that has no drives names its kids instead. */
export function TripLines({ entry }: { entry: ScheduleEntry }): ReactElement | null {
  const { event, kids, trips } = entry;
  if (isTimedEvent(event) && !event.cancelled) {
    return (
      <Column gap="xs">
        {DIRECTIONS.map((direction) => (
          <DirectionLines key={direction} entry={entry} direction={direction} />
        ))}
      </Column>
    );
  }
  if (kids.length === 0) return null;
  return <Line people={formatKidNames(kids)}>{trips[0] && <TripStatusPill trip={trips[0]} />}</Line>;
}
