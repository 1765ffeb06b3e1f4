import type { ReactElement } from 'react';

import { PackingEventRow } from '../components/packing/packing-event-row';
import {
  GroupedRow,
  IconTile,
  ListRow,
  Note,
  PageHeading,
  RowGroup,
  SectionHeader,
  StackListScreen,
} from '../components/shared';
import { findEventList, PACKABLE_DAY_COUNT } from '../domain/packing/packing-lists';
import { usePackableEvents } from '../hooks/packing/use-packable-events';
import { useRows } from '../hooks/data/use-rows';
import type { ScreenProps } from '../navigation/routes';

export function PackingEventPickerScreen({
  route,
  navigation,
}: ScreenProps<'PackingEventPicker'>): ReactElement {
  const { templateId } = route.params;
  const rows = useRows();
  const events = usePackableEvents();
  const openWizard = (eventId?: string): void => navigation.replace('PackingWizard', { eventId, templateId });
  return (
    <StackListScreen
      title="New packing list"
      isRefreshable
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item: event, index }) => (
        <GroupedRow index={index} rowCount={events.length}>
          <PackingEventRow
            event={event}
            note={findEventList(rows, event.id) && 'Has a list'}
            onPress={() => openWizard(event.id)}
          />
        </GroupedRow>
      )}
      emptyState={
        <Note
          icon="calendar-outline"
          text={`Your family has no events in the next ${PACKABLE_DAY_COUNT} days.`}
        />
      }
    >
      <PageHeading
        title="What’s it for?"
        subtitle="An event fills in the sport, the place and the weather."
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="bag-outline" />}
          title="Start without an event"
          onPress={() => openWizard()}
        />
      </RowGroup>
      <SectionHeader title="Coming up" />
    </StackListScreen>
  );
}
