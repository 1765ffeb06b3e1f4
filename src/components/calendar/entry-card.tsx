import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listFeaturedKids, type CalendarViewer } from '../../domain/calendar/calendar-markers';
import { formatShortDate, type ClockFormat } from '../../domain/dates';
import { formatEventTime, isTimedEvent } from '../../domain/events/events';
import type { ScheduleEntry } from '../../domain/events/schedule';
import { joinDetails } from '../../domain/text';
import { useLocale } from '../../hooks/device/use-locale';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Event } from '../../services/api/types';
import { useTheme } from '../../theme';
import { FeedTag } from '../feeds/feed-marker';
import {
  Button,
  Card,
  Column,
  ItemPendingPill,
  KidAvatarStack,
  ListRow,
  Pressable,
  StatusPill,
} from '../shared';
import { TripLines } from '../trips/trip-lines';
import { useStyles } from './entry-card.styles';

/** On its later days, an overnight event also names the day on which it began. */
function formatTimeOnDate(event: Event, date: Date, clock: ClockFormat): string {
  const hasBegunEarlier = isTimedEvent(event) && !isSameDay(event.start, date);
  return (hasBegunEarlier ? `${formatShortDate(event.start)}, ` : '') + formatEventTime(event, clock);
}

function EntryBadge({ entry }: { entry: ScheduleEntry }): ReactElement {
  if (entry.event.cancelled) return <StatusPill label="Cancelled" tone="neutral" icon="close" />;
  return entry.isMine ? (
    <KidAvatarStack kids={entry.kids} />
  ) : (
    <StatusPill label="Look-ahead" tone="neutral" />
  );
}

function EventCopyButton({ event }: { event: Event }): ReactElement {
  const navigation = useAppNavigation();
  const circle = useRows().getRow('circles', event.circleId);
  return (
    <Button
      variant="tonal"
      label={`Also listed in ${circle?.name}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}

interface EntryCardProps {
  entry: ScheduleEntry;
  date: Date;
  viewer: CalendarViewer;
}

export function EntryCard({ entry, date, viewer }: EntryCardProps): ReactElement {
  const { event, kids, isMine, otherCopies } = entry;
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const kidColor = event.cancelled ? undefined : listFeaturedKids(kids, viewer)[0]?.color;
  const color = kidColor ?? colors.inputBorder;
  return (
    <Card variant={isMine ? undefined : 'dashed'} style={styles.card}>
      <View style={[styles.colorBar, { borderColor: color }, isMine && { backgroundColor: color }]} />
      <Column flex={1} gap="sm">
        <Pressable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
          <Column gap="sm">
            <ListRow
              title={event.title}
              titleColor={event.cancelled ? 'textSecondary' : 'textPrimary'}
              isStruckThrough={event.cancelled}
              subtitle={joinDetails(formatTimeOnDate(event, date, locale), event.locationText)}
              trailing={
                <ItemPendingPill itemId={event.id}>
                  <EntryBadge entry={entry} />
                </ItemPendingPill>
              }
            />
            <TripLines entry={entry} />
            <FeedTag feedId={event.feedId} />
          </Column>
        </Pressable>
        {otherCopies.map((copy) => (
          <EventCopyButton key={copy.id} event={copy} />
        ))}
      </Column>
    </Card>
  );
}
