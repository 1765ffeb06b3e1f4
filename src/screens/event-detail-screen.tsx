import type { ReactElement } from 'react';

import { ExportButton } from '../components/calendar-export/export-button';
import { ConflictBanner } from '../components/conflicts/conflict-banner';
import { AttendanceActions } from '../components/event-detail/attendance-actions';
import { EventDrives } from '../components/event-detail/event-drives';
import { EventFacts } from '../components/event-detail/event-facts';
import { EventHeading } from '../components/event-detail/event-heading';
import { EventRemovalActions } from '../components/event-detail/event-removal-actions';
import { EventStatusBanner } from '../components/event-detail/event-status-banner';
import { ForecastAttribution } from '../components/forecast/forecast-attribution';
import { PackingListButton } from '../components/packing/packing-list-button';
import { EventRotationLink } from '../components/rotations/event-rotation-link';
import { IconButton, MissingItemScreen, RejectionList, StackScreen } from '../components/shared';
import { EVENT_TYPE_LABELS, isTimedEvent } from '../domain/events/events';
import { useEventDetail } from '../hooks/events/use-event-detail';
import { useForecast } from '../hooks/packing/use-forecast';
import type { ScreenProps } from '../navigation/routes';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const detail = useEventDetail(route.params.eventId);
  const { forecast } = useForecast(detail?.event);
  if (!detail) return <MissingItemScreen itemId={route.params.eventId} itemName="event" />;
  const { event, kids, scheduleText, conflicts, canEdit, editEvent } = detail;
  return (
    <StackScreen
      title={event.type === 'other' ? 'Event' : EVENT_TYPE_LABELS[event.type]}
      action={canEdit && <IconButton icon="create-outline" label="Edit event" onPress={editEvent} />}
      footer={
        !event.cancelled && (
          <ExportButton target={{ type: 'event', id: event.id }}>
            <PackingListButton eventId={event.id} />
          </ExportButton>
        )
      }
      isRefreshable
    >
      <EventHeading event={event} kids={kids} scheduleText={scheduleText} />
      <RejectionList itemId={event.id} />
      <ConflictBanner conflicts={conflicts} />
      <EventFacts event={event} forecast={forecast} />
      {isTimedEvent(event) && !event.cancelled ? (
        <EventDrives event={event} />
      ) : (
        <EventStatusBanner event={event} canEdit={canEdit} />
      )}
      <AttendanceActions event={event} />
      <EventRotationLink event={event} />
      {canEdit && <EventRemovalActions event={event} />}
      {forecast && <ForecastAttribution />}
    </StackScreen>
  );
}
