import type { ReactElement } from 'react';

import { formatRelativeDay } from '../../domain/dates';
import { DIRECTION_LABELS } from '../../domain/drive-text';
import type { HubActionOf } from '../../domain/hub-actions';
import { formatRideNeed } from '../../domain/riders';
import { joinDetails } from '../../domain/text';
import { formatKidNames, formatTripTime } from '../../domain/trip-text';
import { useLocale } from '../../hooks/use-locale';
import { useToday } from '../../hooks/use-today';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button, Card, IconTile, KidAvatarStack, ListRow, Text } from '../shared';

export function UnseatedKidsCard({ action }: { action: HubActionOf<'unseatedKids'> }): ReactElement {
  const { event, direction, kids, dueAt, isMine } = action;
  const navigation = useAppNavigation();
  const title = `${event.title} ${DIRECTION_LABELS[direction].toLowerCase()}`;
  const subtitle = `${formatRelativeDay(dueAt, useToday())} ${formatTripTime(action, useLocale())}`;
  return (
    <Card variant={isMine ? 'warning' : undefined}>
      <ListRow
        leading={<IconTile icon="person" tone="warning" />}
        title={title}
        subtitle={subtitle}
        trailing={<KidAvatarStack kids={kids} />}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      >
        <Text variant="captionStrong" color="warning">
          {formatRideNeed(kids)}
        </Text>
      </ListRow>
      <Button
        label="Find a seat"
        aria-label={`Find a seat: ${title}`}
        onPress={() => navigation.navigate('Riders', { eventId: event.id, direction })}
      />
    </Card>
  );
}

export function TimeNotSetCard({ action }: { action: HubActionOf<'timeNotSet'> }): ReactElement {
  const { event, kids, dueAt } = action;
  const navigation = useAppNavigation();
  const subtitle = joinDetails(formatRelativeDay(dueAt, useToday()), formatKidNames(kids));
  return (
    <Card variant="warning">
      <ListRow
        leading={<IconTile icon="time" tone="warning" />}
        title={event.title}
        subtitle={subtitle}
        trailing={<KidAvatarStack kids={kids} />}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      >
        <Text variant="captionStrong" color="warning">
          No time yet, so no rides
        </Text>
      </ListRow>
      <Button
        label="Set a time"
        aria-label={`Set a time: ${event.title}`}
        onPress={() => navigation.navigate('EventEditor', { eventId: event.id, isSettingTime: true })}
      />
    </Card>
  );
}
