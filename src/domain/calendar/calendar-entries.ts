import { addDays, parseISO, subMinutes } from 'date-fns';

import type { Event, SignupSlot } from '../../services/api/types';
import type { CalendarEntry } from '../../services/device/calendar';
import type { ClockFormat } from '../dates';
import { DIRECTION_LABELS, formatLeaveBy, formatRiderNames } from '../drives/drive-text';
import { listEventDrives, type Drive } from '../drives/drives';
import { getLocalTimes, isTimedEvent } from '../events/events';
import type { RowView } from '../row-view';
import { getDutyReminderTime, isMyDuty } from '../signups/duties';
import { joinDetails } from '../text';

const DRIVE_ALARM_LEAD_MINUTES = 15;

/** What one entry in the device calendar mirrors. A duty's `id` is that of its signup slot. */
export interface ExportTarget {
  type: 'event' | 'duty';
  id: string;
}

export interface EntryContext {
  rows: RowView;
  userId: string;
  clock: ClockFormat;
}

function formatDriveNote(drive: Drive, clock: ClockFormat): string {
  const direction = DIRECTION_LABELS[drive.slot.direction].toLowerCase();
  return `Your ${direction}: ${formatRiderNames(drive)}. ${formatLeaveBy(drive, clock)}.`;
}

function buildEventEntry(context: EntryContext, event: Event): CalendarEntry {
  const { rows, userId, clock } = context;
  const drives = listEventDrives(rows, event, userId).filter((drive) => drive.isMine);
  const duties = rows
    .listRowsBy('signupSlots', 'eventId', event.id)
    .filter((slot) => isMyDuty(rows, slot, userId));
  const noteLines = [
    ...drives.map((drive) => formatDriveNote(drive, clock)),
    ...duties.map((slot) => `You signed up for: ${slot.label}`).sort(),
    event.isTimeTbd && 'The time isn’t set yet.',
    event.isEndEstimated && 'The end time is a guess.',
  ];
  return {
    title: event.title,
    ...getLocalTimes(event),
    isAllDay: !isTimedEvent(event),
    locationText: event.locationText,
    notes: noteLines.filter(Boolean).join('\n'),
    alarmTimes: [
      // An event's duties share a date, so one alarm serves them all.
      ...duties.slice(0, 1).map(getDutyReminderTime),
      ...drives.map((drive) => subMinutes(drive.slot.departAt, DRIVE_ALARM_LEAD_MINUTES)),
    ],
  };
}

function buildDutyEntry({ rows }: EntryContext, slot: SignupSlot): CalendarEntry {
  const sheet = rows.getRow('signupSheets', slot.sheetId);
  const start = parseISO(slot.date);
  return {
    title: joinDetails(slot.label, sheet?.title),
    start,
    end: addDays(start, 1),
    isAllDay: true,
    locationText: rows.getRow('events', slot.eventId)?.locationText ?? '',
    notes: sheet?.note ?? '',
    alarmTimes: [getDutyReminderTime(slot)],
  };
}

/** Returns undefined for a deleted or cancelled target, and for a duty that the user does not hold. */
export function buildCalendarEntry(context: EntryContext, target: ExportTarget): CalendarEntry | undefined {
  if (target.type === 'event') {
    const event = context.rows.getRow('events', target.id);
    return event && !event.cancelled ? buildEventEntry(context, event) : undefined;
  }
  const slot = context.rows.getRow('signupSlots', target.id);
  return slot && isMyDuty(context.rows, slot, context.userId) ? buildDutyEntry(context, slot) : undefined;
}
