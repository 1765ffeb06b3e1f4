import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { EventPeopleFields } from '../components/event-editor/event-people-fields';
import { EventTimeFields } from '../components/event-editor/event-time-fields';
import { EventTypeField } from '../components/event-editor/event-type-field';
import { Button, FormTextField, MissingItemScreen, StackScreen } from '../components/shared';
import { useEventForm } from '../hooks/use-event-form';
import type { ScreenProps } from '../navigation/routes';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const { event, form, submitForm } = useEventForm(route.params);
  if (route.params.eventId && !event)
    return <MissingItemScreen itemId={route.params.eventId} itemName="event" />;
  return (
    <StackScreen
      title={event ? 'Edit event' : 'New event'}
      footer={<Button label="Save event" size="large" onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="Soccer practice, piano, school run"
        />
        <EventPeopleFields canChangeCircle={!event} />
        <EventTypeField />
        <EventTimeFields />
        <FormTextField
          control={form.control}
          name="locationText"
          label="Where"
          icon="location-outline"
          placeholder="Place or address"
        />
      </FormProvider>
    </StackScreen>
  );
}
