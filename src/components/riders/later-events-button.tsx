import type { ReactElement } from 'react';

import { DIRECTION_LABELS } from '../../domain/drives/drive-text';
import type { Seating } from '../../domain/drives/riders';
import { listFutureEvents } from '../../domain/events/series';
import { canEditEventOrFeed } from '../../domain/permissions';
import { formatCount } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useMutate } from '../../hooks/data/use-mutate';
import { useRows } from '../../hooks/data/use-rows';
import { useConfirm } from '../../hooks/device/use-confirm';
import { Button, showToast } from '../shared';

/** Copies `seating.isRideNeeded` to the later events of the series. It shows only while some of them differ. */
export function LaterEventsButton({ seating }: { seating: Seating }): ReactElement | null {
  const rows = useRows();
  const userId = useCurrentUser().id;
  const mutate = useMutate();
  const confirm = useConfirm();
  const { event, direction, isRideNeeded } = seating;
  const differingEvents = listFutureEvents(rows, event).filter(
    ({ noRideDirections }) => noRideDirections.includes(direction) === isRideNeeded,
  );
  if (differingEvents.length === 0 || !canEditEventOrFeed(rows, event, userId)) return null;

  const eventsText = formatCount(differingEvents.length, 'later event');
  const directionText = DIRECTION_LABELS[direction].toLowerCase();
  const label = `${isRideNeeded ? 'Add a' : 'No'} ${directionText} for ${eventsText}`;

  function applyToLaterEvents(): void {
    const message = isRideNeeded
      ? 'Each will need a driver.'
      : 'Their cars and drivers are removed, for every kid.';
    void confirm(
      { title: `${label}?`, message, confirmLabel: 'Change them', isDestructive: !isRideNeeded },
      () => {
        mutate('setRideNeeded', { eventId: event.id, direction, applyTo: 'future', input: { isRideNeeded } });
        showToast(`${eventsText} changed`);
      },
    );
  }

  return <Button label={label} icon="repeat" variant="tonal" onPress={applyToLaterEvents} />;
}
