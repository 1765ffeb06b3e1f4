import type { ReactElement } from 'react';

import { AgendaRow } from '../components/calendar/agenda-row';
import { CalendarGrid } from '../components/calendar/calendar-grid';
import { CalendarToolbar } from '../components/calendar/calendar-toolbar';
import { KidFilter } from '../components/calendar/kid-filter';
import { IconButton, RejectionList, TabListScreen } from '../components/shared';
import { useCalendar } from '../hooks/calendar/use-calendar';
import { MUTATION_NAMES } from '../sync/mutations/mutation-groups';

export function CalendarScreen(): ReactElement {
  const calendar = useCalendar();
  return (
    <TabListScreen
      overline={calendar.overline}
      title={calendar.title}
      actions={<IconButton icon="add" label="New event" onPress={calendar.addEvent} />}
      data={calendar.agendaItems}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <AgendaRow item={item} calendar={calendar} />}
    >
      <RejectionList mutationNames={MUTATION_NAMES.schedule} />
      <CalendarToolbar calendar={calendar} />
      <KidFilter
        kids={calendar.filterKids}
        profileId={calendar.viewer.profileId}
        onChange={calendar.setProfileId}
      />
      <CalendarGrid calendar={calendar} />
    </TabListScreen>
  );
}
