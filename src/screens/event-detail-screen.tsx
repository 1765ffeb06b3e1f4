import type { ReactElement } from 'react';

import { EventDrives } from '../components/event-detail/event-drives';
import { EventHeading } from '../components/event-detail/event-heading';
import { VenueCard } from '../components/event-detail/venue-card';
import { Button, IconButton, MissingItemScreen, RejectionList, StackScreen } from '../components/shared';
import { EVENT_TYPE_LABELS } from '../domain/events';
import { useEventDetail } from '../hooks/use-event-detail';
import type { ScreenProps } from '../navigation/routes';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const detail = useEventDetail(route.params.eventId);
  if (!detail) return <MissingItemScreen itemId={route.params.eventId} itemName="event" />;
  const { event, kids, drives, scheduleText, canEdit, editEvent, deleteEvent } = detail;
  return (
    <StackScreen
      title={EVENT_TYPE_LABELS[event.type]}
      action={canEdit && <IconButton icon="create-outline" label="Edit event" onPress={editEvent} />}
      isRefreshable
    >
      <EventHeading event={event} kids={kids} scheduleText={scheduleText} />
      <RejectionList itemId={event.id} />
      <VenueCard event={event} />
      <EventDrives event={event} drives={drives} />
      {canEdit && (
        <Button label="Delete event" icon="trash-outline" variant="dangerText" onPress={deleteEvent} />
      )}
    </StackScreen>
  );
}
