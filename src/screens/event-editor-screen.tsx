import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { EventPeopleFields } from '../components/event-editor/event-people-fields';
import { EventRepeatFields } from '../components/event-editor/event-repeat-fields';
import { EventSportFields } from '../components/event-editor/event-sport-fields';
import { EventTimeFields } from '../components/event-editor/event-time-fields';
import { EventTravelFields } from '../components/event-editor/event-travel-fields';
import { EventTypeField } from '../components/event-editor/event-type-field';
import { EventVenueField } from '../components/event-editor/event-venue-field';
import { FeedEventSummary } from '../components/event-editor/feed-event-summary';
import { SeriesEditSheet } from '../components/event-editor/series-edit-sheet';
import { Button, FormTextField, MissingItemScreen, RejectionReason, StackScreen } from '../components/shared';
import { listFeedOwnedFields } from '../domain/events/feed-event-fields';
import { useEventForm } from '../hooks/events/use-event-form';
import type { ScreenProps } from '../navigation/routes';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const { event, savedRule, form, seriesEdit, submitForm } = useEventForm(route.params);
  if (route.params.eventId && !event)
    return <MissingItemScreen itemId={route.params.eventId} itemName="event" />;
  const feedOwnedFields = listFeedOwnedFields(event);
  return (
    <StackScreen
      title={event ? 'Edit event' : 'New event'}
      footer={<Button label="Save event" size="large" onPress={submitForm} />}
    >
      <RejectionReason rejectionId={route.params.rejectionId} />
      <FormProvider {...form}>
        {event?.feedId ? (
          <FeedEventSummary event={event} />
        ) : (
          <FormTextField control={form.control} name="title" label="Title" placeholder="Soccer, piano…" />
        )}
        <EventPeopleFields canChangeCircle={!event} />
        <EventTypeField />
        {!feedOwnedFields.includes('end') && <EventTimeFields event={event} />}
        {!event?.feedId && <EventRepeatFields event={event} savedRule={savedRule} />}
        {!feedOwnedFields.includes('locationText') && <EventVenueField />}
        <EventSportFields />
        <EventTravelFields />
      </FormProvider>
      {event && <SeriesEditSheet event={event} {...seriesEdit} />}
    </StackScreen>
  );
}
