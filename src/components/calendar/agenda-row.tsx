import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AgendaItem } from '../../domain/calendar/agenda';
import { formatLongDate } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import type { Calendar } from '../../hooks/calendar/use-calendar';
import { ConflictBanner } from '../conflicts/conflict-banner';
import { Button, Card, ListRow, SectionHeader } from '../shared';
import { useStyles } from './agenda-row.styles';
import { DutyCard } from './duty-card';
import { EntryCard } from './entry-card';

interface AgendaRowProps {
  item: AgendaItem;
  calendar: Calendar;
}

function EmptyDayCard({ calendar }: { calendar: Calendar }): ReactElement {
  const filterKid = calendar.filterKids.find((kid) => kid.profileId === calendar.viewer.profileId);
  return (
    <Card>
      <ListRow
        title={filterKid ? `Nothing planned for ${filterKid.name}` : 'Nothing planned'}
        titleColor="textSecondary"
        action={
          <Button
            variant="tonal"
            icon="add"
            label="Add"
            aria-label="Add an event"
            onPress={calendar.addEvent}
          />
        }
      />
    </Card>
  );
}

function AgendaContent({ item, calendar }: AgendaRowProps): ReactElement {
  const { date, conflicts } = item.day;
  switch (item.kind) {
    case 'heading':
      return (
        <>
          <SectionHeader
            title={joinDetails(isSameDay(date, calendar.today) && 'Today', formatLongDate(date))}
          />
          <ConflictBanner conflicts={conflicts} />
        </>
      );
    case 'empty':
      return <EmptyDayCard calendar={calendar} />;
    case 'entry':
      return <EntryCard entry={item.entry} date={date} viewer={calendar.viewer} />;
    case 'duty':
      return <DutyCard duty={item.duty} />;
  }
}

export function AgendaRow(props: AgendaRowProps): ReactElement {
  return (
    <View style={useStyles().row}>
      <AgendaContent {...props} />
    </View>
  );
}
