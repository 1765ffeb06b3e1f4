import type { ReactElement } from 'react';

import { needsTime } from '../../domain/events/events';
import { useMutate } from '../../hooks/data/use-mutate';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Event } from '../../services/api/types';
import { Banner, Button } from '../shared';

/** Says why a cancelled or untimed event has no drives, and offers the action that opens them. */
export function EventStatusBanner({ event, canEdit }: { event: Event; canEdit: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const eventId = event.id;

  if (event.cancelled)
    return (
      <Banner
        tone="danger"
        icon="close-circle-outline"
        message="This event is cancelled."
        detail={
          event.feedId ? 'Its schedule feed called it off. Nobody needs to drive.' : 'Nobody needs to drive.'
        }
      >
        {canEdit && !event.feedId && (
          <Button
            label="Restore event"
            variant="outline"
            onPress={() => mutate('updateEvent', { eventId, input: { cancelled: false } })}
          />
        )}
      </Banner>
    );
  return (
    <Banner
      tone={needsTime(event) ? 'warning' : 'primary'}
      icon="time-outline"
      message={event.isTimeTbd ? 'The time isn’t set yet.' : 'This is an all-day event.'}
      detail="Drives appear once this event has a time."
    >
      {canEdit && (
        <Button
          label="Set a time"
          onPress={() => navigation.navigate('EventEditor', { eventId, isSettingTime: true })}
        />
      )}
    </Banner>
  );
}
