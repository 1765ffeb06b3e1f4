import type { ReactElement } from 'react';

import { SeatingEditor } from '../components/riders/seating-editor';
import {
  Button,
  ItemPendingPill,
  MissingItemScreen,
  PageHeading,
  RejectionList,
  SegmentedControl,
  StackScreen,
} from '../components/shared';
import { formatRelativeDay } from '../domain/dates';
import { DIRECTION_LABELS } from '../domain/drives/drive-text';
import { DIRECTIONS } from '../domain/drives/drives';
import { formatEventTime, isTimedEvent } from '../domain/events/events';
import { buildSeating } from '../domain/drives/riders';
import { joinDetails } from '../domain/text';
import { useCurrentUser } from '../hooks/data/use-current-user';
import { useLocale } from '../hooks/device/use-locale';
import { useNow } from '../hooks/device/use-now';
import { useRows } from '../hooks/data/use-rows';
import type { ScreenProps } from '../navigation/routes';

const DIRECTION_OPTIONS = DIRECTIONS.map((value) => ({ value, label: DIRECTION_LABELS[value] }));

export function RidersScreen({ route, navigation }: ScreenProps<'Riders'>): ReactElement {
  const { eventId, direction } = route.params;
  const rows = useRows();
  const user = useCurrentUser();
  const locale = useLocale();
  const now = useNow();
  const event = rows.getRow('events', eventId);
  if (!event || event.cancelled || !isTimedEvent(event))
    return <MissingItemScreen itemId={eventId} itemName="drive" />;
  return (
    <StackScreen title="Riders" footer={<Button label="Done" size="large" onPress={navigation.goBack} />}>
      <PageHeading
        title={event.title}
        subtitle={joinDetails(formatRelativeDay(event.start, now), formatEventTime(event, locale))}
        trailing={<ItemPendingPill itemId={eventId} />}
      />
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={(value) => navigation.setParams({ direction: value })}
      />
      <RejectionList itemId={eventId} />
      <SeatingEditor seating={buildSeating(rows, event, direction, user.id)} />
    </StackScreen>
  );
}
