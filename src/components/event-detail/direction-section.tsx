import type { ReactElement } from 'react';

import { DIRECTION_LABELS } from '../../domain/drive-text';
import type { Drive } from '../../domain/drives';
import type { Direction, Event } from '../../services/api/types';
import { DriveCard } from '../drives/drive-card';
import { Card, Column, IconTile, ListRow, SectionHeader } from '../shared';

interface DirectionSectionProps {
  event: Event;
  direction: Direction;
  drives: Drive[];
}

export function DirectionSection({ event, direction, drives }: DirectionSectionProps): ReactElement {
  const isRideNeeded = !event.noRideDirections.includes(direction);
  return (
    <Column role="region" aria-label={DIRECTION_LABELS[direction]}>
      <SectionHeader title={DIRECTION_LABELS[direction]} />
      {drives.map((drive) => (
        <DriveCard key={drive.slot.id} drive={drive} />
      ))}
      {!isRideNeeded && (
        <Card>
          <ListRow leading={<IconTile icon="walk-outline" />} title="No ride needed" />
        </Card>
      )}
      {isRideNeeded && drives.length === 0 && (
        <Card variant="warning">
          <ListRow
            leading={<IconTile icon="time-outline" tone="warning" />}
            title="No driver yet"
            subtitle="This drive opens once the event syncs."
          />
        </Card>
      )}
    </Column>
  );
}
