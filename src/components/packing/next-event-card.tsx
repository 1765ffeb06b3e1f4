import { isAfter } from 'date-fns';
import type { ReactElement } from 'react';

import { isTimedEvent } from '../../domain/events/events';
import { findEventList } from '../../domain/packing/packing-lists';
import { usePackableEvents } from '../../hooks/packing/use-packable-events';
import { useRows } from '../../hooks/data/use-rows';
import { useNow } from '../../hooks/device/use-now';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button, Card } from '../shared';
import { PackingEventRow } from './packing-event-row';

/** Offers the wizard for the user's next event that has not begun, until it has a list. */
export function NextEventCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const rows = useRows();
  const now = useNow();
  const event = usePackableEvents().find(
    (candidate) => !isTimedEvent(candidate) || isAfter(candidate.start, now),
  );
  if (!event || findEventList(rows, event.id)) return null;
  return (
    <Card>
      <PackingEventRow event={event} />
      <Button
        label="Build packing list"
        icon="sparkles-outline"
        variant="tonal"
        onPress={() => navigation.navigate('PackingWizard', { eventId: event.id })}
      />
    </Card>
  );
}
