import type { ReactElement } from 'react';

import { formatLongDate } from '../../domain/dates';
import { listFutureEvents } from '../../domain/events/series';
import { formatCount } from '../../domain/text';
import { useMutate } from '../../hooks/data/use-mutate';
import { useRows } from '../../hooks/data/use-rows';
import { useAddKidToFeed } from '../../hooks/feeds/use-add-kid-to-feed';
import { useDisclosure } from '../../hooks/use-disclosure';
import type { ApplyTo, Event, Kid } from '../../services/api/types';
import { ActionMenuSheet, Button, showToast, type MenuAction } from '../shared';

/** Asks which events first, if the event repeats or its feed does not have the kid. */
export function AddKidButton({ event, kid }: { event: Event; kid: Kid }): ReactElement {
  const rows = useRows();
  const mutate = useMutate();
  const addKidToFeed = useAddKidToFeed();
  const sheet = useDisclosure();
  const feed = rows.getRow('scheduleFeeds', event.feedId);

  function addKid(applyTo: ApplyTo): void {
    const input = { kidIds: [...event.kidIds, kid.id], expectedKidIds: event.kidIds };
    mutate('updateEvent', { eventId: event.id, applyTo, input });
    showToast(`${kid.name} added`);
  }

  const actions: MenuAction[] = [
    {
      label: 'This event only',
      description: formatLongDate(event.start),
      icon: 'today-outline',
      onPress: () => addKid('this'),
    },
  ];
  if (event.seriesId)
    actions.push({
      label: 'This and all future events',
      description: formatCount(listFutureEvents(rows, event).length, 'event'),
      icon: 'repeat-outline',
      onPress: () => addKid('future'),
    });
  if (feed && !feed.kidIds.includes(kid.id))
    actions.push({
      label: 'All upcoming events',
      description: feed.name,
      icon: 'calendar-outline',
      onPress: () => addKidToFeed(feed, kid),
    });

  return (
    <>
      <Button
        label={`Add ${kid.name}`}
        icon="person-add-outline"
        variant="tonal"
        onPress={actions.length > 1 ? sheet.open : () => addKid('this')}
      />
      <ActionMenuSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={`Add ${kid.name} to which events?`}
        actions={actions}
      />
    </>
  );
}
