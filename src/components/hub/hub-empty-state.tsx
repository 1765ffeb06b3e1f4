import type { ReactElement } from 'react';

import { formatRelativeDay } from '../../domain/dates';
import { getEventDate } from '../../domain/events/events';
import { findNextEvent } from '../../domain/hub/hub';
import { joinDetails } from '../../domain/text';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button, EmptyState } from '../shared';

export function HubEmptyState({ now }: { now: Date }): ReactElement {
  const navigation = useAppNavigation();
  const rows = useRows();
  const nextEvent = findNextEvent(rows, now);
  const hasKids = rows.listRows('kids').length > 0;
  const nextStep = hasKids ? 'Add a practice, game or school run' : 'Add a kid and their first activity';
  const message = nextEvent
    ? joinDetails(`Next up: ${nextEvent.title}`, formatRelativeDay(getEventDate(nextEvent), now))
    : `${nextStep}, and we’ll keep track of who’s driving.`;
  return (
    <EmptyState icon="cafe-outline" title="Nothing needs you today" message={message}>
      <Button
        label="Add a kid"
        size="large"
        variant={hasKids ? 'outline' : 'primary'}
        onPress={() => navigation.navigate('KidEditor', {})}
      />
      <Button
        label="Add an event"
        size="large"
        variant={hasKids ? 'primary' : 'outline'}
        onPress={() => navigation.navigate('EventEditor', {})}
      />
    </EmptyState>
  );
}
