import { addDays, parseISO, setHours, subDays, subMinutes } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import type { Event, SignupSlot } from '../../services/api/types';
import type { CalendarEntry } from '../../services/device/calendar';
import type { ClockFormat } from '../dates';
import { DIRECTION_LABELS, formatLeaveBy, formatRiderNames } from '../drives/drive-text';
import { listEventDrives, type Drive } from '../drives/drives';
import { getEventDate, isTimedEvent } from '../events/events';
import type { RowView } from '../row-view';
import { joinDetails } from '../text';

const DRIVE_ALARM_LEAD_MINUTES = 15;
/** On the day before the duty. */
const DUTY_ALARM_HOUR = 18;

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

function isMyDuty({ rows, userId }: EntryContext, slot: SignupSlot): boolean {
  const claims = rows.listRowsBy('claims', 'slotId', slot.id);
  return !slot.cancelled && claims.some((claim) => claim.claimantUserId === userId);
}

function getDutyAlarmTime(slot: SignupSlot): Date {
  return setHours(subDays(parseISO(slot.date), 1), DUTY_ALARM_HOUR);
}

function getEntryTimes(event: Event): Pick<CalendarEntry, 'start' | 'end' | 'isAllDay'> {
  if (isTimedEvent(event)) return { start: new Date(event.start), end: new Date(event.end), isAllDay: false };
  const start = getEventDate(event);
  // Rounding absorbs a daylight-saving change.
  const dayCount = Math.round((Date.parse(event.end) - Date.parse(event.start)) / millisecondsInDay);
  return { start, end: addDays(start, Math.max(1, dayCount)), isAllDay: true };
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
    .filter((slot) => isMyDuty(context, slot));
  const noteLines = [
    ...drives.map((drive) => formatDriveNote(drive, clock)),
    ...duties.map((slot) => `You signed up for: ${slot.label}`).sort(),
    event.isTimeTbd && 'The time isn’t set yet.',
    event.isEndEstimated && 'The end time is a guess.',
  ];
  return {
    title: event.title,
    ...getEntryTimes(event),
    locationText: event.locationText,
    notes: noteLines.filter(Boolean).join('\n'),
    alarmTimes: [
      // An event's duties share a date, so one alarm serves them all.
      ...duties.slice(0, 1).map(getDutyAlarmTime),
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
    alarmTimes: [getDutyAlarmTime(slot)],
  };
}

/** Returns undefined for a deleted or cancelled target, and for a duty that the user does not hold. */
export function buildCalendarEntry(context: EntryContext, target: ExportTarget): CalendarEntry | undefined {
  if (target.type === 'event') {
    const event = context.rows.getRow('events', target.id);
    return event && !event.cancelled ? buildEventEntry(context, event) : undefined;
  }
  const slot = context.rows.getRow('signupSlots', target.id);
  return slot && isMyDuty(context, slot) ? buildDutyEntry(context, slot) : undefined;
}
