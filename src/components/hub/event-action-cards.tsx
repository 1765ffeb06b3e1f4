import type { ReactElement } from 'react';

import { formatDayWithTime, formatRelativeDay } from '../../domain/dates';
import { formatDirectionTitle } from '../../domain/drives/drive-text';
import { formatRideNeed } from '../../domain/drives/riders';
import { formatTripTime } from '../../domain/drives/trip-text';
import type { HubActionOf } from '../../domain/hub/action-types';
import { useLocale } from '../../hooks/device/use-locale';
import { useToday } from '../../hooks/device/use-today';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button, Card, IconTile } from '../shared';
import { ActionSummary } from './action-summary';
import { RideCard } from './ride-card';

export function UnseatedKidsCard({ action }: { action: HubActionOf<'unseatedKids'> }): ReactElement {
  const { event, direction, kids, dueAt, isMine } = action;
  const navigation = useAppNavigation();
  const title = formatDirectionTitle(event, direction);
  const scheduleText = formatDayWithTime(dueAt, useToday(), formatTripTime(action, useLocale()));
  return (
    <RideCard dueAt={dueAt} isMine={isMine}>
      <ActionSummary
        eventId={event.id}
        leading={<IconTile icon="person" tone="warning" />}
        title={title}
        reason={formatRideNeed(kids)}
        scheduleText={scheduleText}
        kids={kids}
      />
      <Button
        label="Find a seat"
        aria-label={`Find a seat: ${title}`}
        onPress={() => navigation.navigate('Riders', { eventId: event.id, direction })}
      />
    </RideCard>
  );
}

export function TimeNotSetCard({ action }: { action: HubActionOf<'timeNotSet'> }): ReactElement {
  const { event, kids, dueAt } = action;
  const navigation = useAppNavigation();
  const scheduleText = formatRelativeDay(dueAt, useToday());
  return (
    <Card variant="warning">
      <ActionSummary
        eventId={event.id}
        leading={<IconTile icon="time" tone="warning" />}
        title={event.title}
        reason="No time yet, so no rides"
        scheduleText={scheduleText}
        kids={kids}
      />
      <Button
        label="Set a time"
        aria-label={`Set a time: ${event.title}`}
        onPress={() => navigation.navigate('EventEditor', { eventId: event.id, isSettingTime: true })}
      />
    </Card>
  );
}
