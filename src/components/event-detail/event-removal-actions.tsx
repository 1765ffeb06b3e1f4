import type { ReactElement } from 'react';

import { formatLongDate } from '../../domain/dates';
import { describeDeletion } from '../../domain/events/event-deletion';
import { listFutureEvents } from '../../domain/events/series';
import { useConfirm } from '../../hooks/device/use-confirm';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useMutate } from '../../hooks/data/use-mutate';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { ApplyTo, Event } from '../../services/api/types';
import { ActionMenuSheet, Button, ButtonRow } from '../shared';

/** Cancel, which can be undone, and Delete, which cannot. Only its feed can cancel a feed event. */
export function EventRemovalActions({ event }: { event: Event }): ReactElement {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const mutate = useMutate();
  const confirm = useConfirm();
  const seriesSheet = useDisclosure();
  const eventId = event.id;

  function cancelEvent(): void {
    const dialog = {
      title: `Cancel ${event.title} on ${formatLongDate(event.start)}?`,
      message: 'Drivers and parents are told, and reminders stop. You can restore it later.',
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep it',
    };
    void confirm(dialog, () => mutate('updateEvent', { eventId, input: { cancelled: true } }));
  }

  function deleteEvents(applyTo: ApplyTo): void {
    const events = applyTo === 'future' ? listFutureEvents(rows, event) : [event];
    const dialog = {
      title: events.length > 1 ? `Delete ${events.length} events?` : `Delete ${event.title}?`,
      message: describeDeletion(rows, events, user.id),
      confirmLabel: 'Delete',
    };
    void confirm(dialog, () => {
      mutate('deleteEvent', { eventId, applyTo });
      navigation.goBack();
    });
  }

  return (
    <>
      <ButtonRow>
        {!event.cancelled && !event.feedId && (
          <Button label="Cancel event" icon="close-circle-outline" variant="text" onPress={cancelEvent} />
        )}
        <Button
          label="Delete event"
          icon="trash-outline"
          variant="dangerText"
          onPress={event.seriesId ? seriesSheet.open : () => deleteEvents('this')}
        />
      </ButtonRow>
      <ActionMenuSheet
        isOpen={seriesSheet.isOpen}
        onClose={seriesSheet.close}
        title="Delete which events?"
        subtitle="Earlier events stay as they are."
        actions={[
          {
            label: 'This event only',
            description: formatLongDate(event.start),
            icon: 'today-outline',
            isDestructive: true,
            onPress: () => deleteEvents('this'),
          },
          {
            label: 'This and all future events',
            description: 'Ends the series.',
            icon: 'repeat-outline',
            isDestructive: true,
            onPress: () => deleteEvents('future'),
          },
        ]}
      />
    </>
  );
}
