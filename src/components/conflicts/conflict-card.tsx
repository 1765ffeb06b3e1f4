import type { ReactElement } from 'react';

import { formatConflictTitle } from '../../domain/conflicts/conflict-text';
import type { Conflict, ConflictSide } from '../../domain/conflicts/conflicts';
import { formatTime, type ClockFormat } from '../../domain/dates';
import { formatDriveTitle, formatLeaveBy } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { formatEventTime } from '../../domain/events/events';
import { joinDetails } from '../../domain/text';
import { useIsItemPending } from '../../hooks/data/use-pending-mutations';
import { useLocale } from '../../hooks/device/use-locale';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Card, Column, Divider, ListRow, PendingPill, Row, StatusPill, Text } from '../shared';
import { TripLines } from '../trips/trip-lines';
import { ConflictActions } from './conflict-actions';
import { OverlapBars } from './overlap-bars';

function formatDriveTimes(drive: Drive, clock: ClockFormat): string {
  const endLabel = drive.slot.direction === 'to' ? 'there' : 'home';
  return `${formatLeaveBy(drive, clock)}, ${endLabel} by ${formatTime(drive.endAt, clock)}`;
}

function SideSummary({ side: { entry, drive } }: { side: ConflictSide }): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { event } = drive ?? entry;
  const isPending = useIsItemPending(event.id);
  return (
    <Column role="group" aria-label={event.title} gap="sm">
      <ListRow
        title={drive ? formatDriveTitle(drive) : event.title}
        subtitle={joinDetails(
          drive ? formatDriveTimes(drive, locale) : formatEventTime(event, locale),
          event.locationText,
        )}
        trailing={isPending && <PendingPill />}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      />
      <TripLines entry={entry} />
    </Column>
  );
}

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactElement {
  return (
    <Card>
      <Row gap="xs" justify="space-between" canWrap>
        <Text variant="bodyStrong">{formatConflictTitle(conflict)}</Text>
        <StatusPill tone="danger" label={`${conflict.overlapMinutes} min overlap`} />
      </Row>
      <OverlapBars conflict={conflict} />
      <SideSummary side={conflict.sides[0]} />
      <Divider />
      <SideSummary side={conflict.sides[1]} />
      <ConflictActions conflict={conflict} />
    </Card>
  );
}
