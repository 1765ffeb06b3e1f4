import { listEventConflicts, type Conflict } from '../../domain/conflicts/conflicts';
import { formatRelativeDay } from '../../domain/dates';
import { formatEventTime, getEventDate } from '../../domain/events/events';
import { listKidsByIds } from '../../domain/circles/people';
import { canEditEventOrFeed } from '../../domain/permissions';
import { joinDetails } from '../../domain/text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Event, Kid } from '../../services/api/types';
import { useCurrentUser } from '../data/use-current-user';
import { useLocale } from '../device/use-locale';
import { useNow } from '../device/use-now';
import { useRows } from '../data/use-rows';

interface EventDetail {
  event: Event;
  kids: Kid[];
  scheduleText: string;
  conflicts: Conflict[];
  canEdit: boolean;
  editEvent: () => void;
}

/** Returns undefined when the device has no event with the id `eventId`. */
export function useEventDetail(eventId: string): EventDetail | undefined {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const locale = useLocale();
  const now = useNow();
  const event = rows.getRow('events', eventId);
  if (!event) return undefined;

  return {
    event,
    kids: listKidsByIds(rows, event.kidIds),
    scheduleText: joinDetails(formatRelativeDay(getEventDate(event), now), formatEventTime(event, locale)),
    conflicts: listEventConflicts(rows, event, user.id, now),
    canEdit: canEditEventOrFeed(rows, event, user.id),
    editEvent: () => navigation.navigate('EventEditor', { eventId }),
  };
}
