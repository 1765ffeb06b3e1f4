import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { EventFormValues } from '../../domain/events/event-form';
import { getZoneDifferenceMinutes } from '../../domain/events/time-zones';
import { useRows } from '../../hooks/data/use-rows';
import { useLocale } from '../../hooks/device/use-locale';
import type { Event } from '../../services/api/types';
import { Note } from '../shared';

function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** Shows when the device is outside the time zone of `event`, or of a new event's circle. */
export function TimeZoneNote({ event }: { event: Event | undefined }): ReactElement | null {
  const { timeZone } = useLocale();
  const circleId = useWatch<EventFormValues, 'circleId'>({ name: 'circleId' });
  const circle = useRows().getRow('circles', circleId);

  if (event) {
    if (getZoneDifferenceMinutes(event) === 0) return null;
    const text = `Times are shown in your phone’s time zone. The event stays in ${formatTimeZone(event.timeZone)}.`;
    return <Note icon="globe-outline" text={text} />;
  }
  if (!circle || circle.timeZone === timeZone) return null;
  const text = `These times are in your phone’s time zone, ${formatTimeZone(timeZone)}. ${circle.name} is in ${formatTimeZone(circle.timeZone)}.`;
  return <Note icon="globe-outline" text={text} />;
}
