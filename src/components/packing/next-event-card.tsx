import type { ReactElement } from 'react';

import { findEventList } from '../../domain/packing/packing-lists';
import { usePackableEvents } from '../../hooks/packing/use-packable-events';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button, Card } from '../shared';
import { PackingEventRow } from './packing-event-row';

/** Offers the wizard for the user's next event, until it has a list. */
export function NextEventCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const rows = useRows();
  const [event] = usePackableEvents();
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
