import type { ReactElement } from 'react';

import { formatLongDate } from '../../domain/dates';
import { describeAbsence } from '../../domain/events/attendance';
import { listFutureEvents } from '../../domain/events/series';
import { formatCount } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useMutate } from '../../hooks/data/use-mutate';
import { useRows } from '../../hooks/data/use-rows';
import { useConfirm } from '../../hooks/device/use-confirm';
import { useDisclosure } from '../../hooks/use-disclosure';
import type { ApplyTo, Event, Kid } from '../../services/api/types';
import { ActionMenuSheet, Button, showToast } from '../shared';

/** Takes the user's kid off an event that other families keep. */
export function RemoveKidButton({ event, kid }: { event: Event; kid: Kid }): ReactElement {
  const rows = useRows();
  const user = useCurrentUser();
  const mutate = useMutate();
  const confirm = useConfirm();
  const seriesSheet = useDisclosure();
  const futureEvents = listFutureEvents(rows, event).filter(({ kidIds }) => kidIds.includes(kid.id));
  const label = `${kid.name} isn’t going`;

  function removeKid(applyTo: ApplyTo): void {
    const events = applyTo === 'future' ? futureEvents : [event];
    const dialog = {
      title: `Take ${kid.name} off ${events.length > 1 ? `${events.length} events` : event.title}?`,
      message: describeAbsence(rows, events, kid, user.id),
      confirmLabel: 'Not going',
      isDestructive: false,
    };
    void confirm(dialog, () => {
      const kidIds = event.kidIds.filter((kidId) => kidId !== kid.id);
      mutate('updateEvent', { eventId: event.id, applyTo, input: { kidIds, expectedKidIds: event.kidIds } });
      showToast(label);
    });
  }

  return (
    <>
      <Button
        label={label}
        icon="person-remove-outline"
        variant="outline"
        onPress={futureEvents.length > 1 ? seriesSheet.open : () => removeKid('this')}
      />
      <ActionMenuSheet
        isOpen={seriesSheet.isOpen}
        onClose={seriesSheet.close}
        title={`Which events will ${kid.name} miss?`}
        actions={[
          {
            label: 'This event only',
            description: formatLongDate(event.start),
            icon: 'today-outline',
            onPress: () => removeKid('this'),
          },
          {
            label: 'This and all future events',
            description: formatCount(futureEvents.length, 'event'),
            icon: 'repeat-outline',
            onPress: () => removeKid('future'),
          },
        ]}
      />
    </>
  );
}
