import type { ReactElement } from 'react';

import { DIRECTION_LABELS } from '../../domain/drives/drive-text';
import { buildSeating, formatRideNeed } from '../../domain/drives/riders';
import { formatKidNames } from '../../domain/names';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Direction, Event } from '../../services/api/types';
import { DriveCard } from '../drives/drive-card';
import { Banner, Card, Column, IconTile, ListRow, Note, SectionHeader } from '../shared';

export function DirectionSection({ event, direction }: { event: Event; direction: Direction }): ReactElement {
  const navigation = useAppNavigation();
  const seating = buildSeating(useRows(), event, direction, useCurrentUser().id);
  const { cars, isRideNeeded, unseatedKids, notRidingKids } = seating;
  const title = DIRECTION_LABELS[direction];
  const editRiders = (): void => navigation.navigate('Riders', { eventId: event.id, direction });
  return (
    <Column role="region" aria-label={title}>
      <SectionHeader
        title={title}
        action={{ label: 'Edit riders', 'aria-label': `Edit riders: ${title}`, onPress: editRiders }}
      />
      {unseatedKids.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message={formatRideNeed(unseatedKids)}
          onPress={editRiders}
        />
      )}
      {cars.map((car) => (
        <DriveCard key={car.slot.id} drive={car} />
      ))}
      {notRidingKids.length > 0 && (
        <Note icon="walk-outline" text={`Not riding: ${formatKidNames(notRidingKids)}`} />
      )}
      {!isRideNeeded && (
        <Card>
          <ListRow leading={<IconTile icon="walk-outline" />} title="No ride needed" />
        </Card>
      )}
      {isRideNeeded && cars.length === 0 && (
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
