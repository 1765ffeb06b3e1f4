import { useMemo, type ReactElement } from 'react';

import { buildDrivingTally, getTallyTotal } from '../../domain/rotations/driving-tally';
import { formatCount, joinDetails } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useNow } from '../../hooks/device/use-now';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Event } from '../../services/api/types';
import { Avatar, Banner, Button, Column, EmptyState, ListRow, RowGroup, Text } from '../shared';
import { DriveCountBar, DriveCountLegend } from './drive-count-bar';

export function DrivingTally({ circleId, events }: { circleId: string; events: Event[] }): ReactElement {
  const navigation = useAppNavigation();
  const rows = useRows();
  const now = useNow();
  const userId = useCurrentUser().id;
  const { drivers, openCount } = useMemo(
    () => buildDrivingTally(rows, circleId, events, userId, now),
    [rows, circleId, events, userId, now],
  );
  const maxTotal = Math.max(0, ...drivers.map(getTallyTotal));
  const openCalendar = (): void => navigation.popTo('Tabs', { screen: 'Calendar' });

  if (maxTotal === 0) {
    return (
      <EmptyState
        icon="car-outline"
        title="No drives yet"
        message="Drives count here as soon as someone takes them."
      >
        <Button label="Open the calendar" size="large" variant="tonal" onPress={openCalendar} />
      </EmptyState>
    );
  }
  return (
    <>
      {openCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={`${formatCount(openCount, 'drive still needs', 'drives still need')} a driver`}
          onPress={openCalendar}
        />
      )}
      <RowGroup>
        {drivers.map((driver) => (
          <Column key={driver.id} gap="sm">
            <ListRow
              leading={<Avatar name={driver.name} />}
              title={driver.id === userId ? 'You' : driver.name}
              subtitle={joinDetails(`${driver.doneCount} done`, `${driver.plannedCount} planned`)}
              trailing={<Text variant="heading">{getTallyTotal(driver)}</Text>}
            />
            <DriveCountBar
              existingCount={driver.doneCount}
              plannedCount={driver.plannedCount}
              maxTotal={maxTotal}
            />
          </Column>
        ))}
      </RowGroup>
      <DriveCountLegend existing="Done" planned="Planned" />
    </>
  );
}
