import { differenceInMinutes, subSeconds } from 'date-fns';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEntry, DeviceCalendar } from '../calendar';
import { locale } from './locale';
import { createPermissionGate } from './permission';

type EventDetails = Partial<Calendar.ModifiableEventProperties>;

async function getWritableCalendar(): Promise<Calendar.ExpoCalendar> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();

  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  // Android fires no alarm for an event in a hidden calendar.
  const candidates = calendars.filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible,
  );
  const writableCalendar = candidates.find(({ isPrimary }) => isPrimary) ?? candidates[0];
  if (!writableCalendar) {
    throw new Error(
      `get writable calendar: none of calendarCount=${calendars.length} is writable and visible`,
    );
  }
  return writableCalendar;
}

/** iOS rejects with a code. Android returns null, on which the library's wrapper throws a TypeError. */
function isEventNotFoundError(error: unknown): boolean {
  return error instanceof TypeError || (error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND';
}

async function findEvent(deviceEventId: string): Promise<Calendar.ExpoCalendarEvent | null> {
  try {
    return await Calendar.ExpoCalendarEvent.get(deviceEventId);
  } catch (error) {
    if (isEventNotFoundError(error)) return null;
    throw error;
  }
}

function getUtcMidnight(localDate: Date): Date {
  return new Date(Date.UTC(localDate.getFullYear(), localDate.getMonth(), localDate.getDate()));
}

/** Android stores all-day events at UTC midnights. On iOS they end within their last day. */
function getEventTimes({ start, end, isAllDay }: CalendarEntry): EventDetails {
  if (!isAllDay) return { startDate: start, endDate: end, timeZone: locale.getSettings().timeZone };
  if (Platform.OS === 'ios') return { startDate: start, endDate: subSeconds(end, 1) };
  return { startDate: getUtcMidnight(start), endDate: getUtcMidnight(end), timeZone: 'UTC' };
}

function buildEventDetails(entry: CalendarEntry): EventDetails {
  return {
    ...getEventTimes(entry),
    allDay: entry.isAllDay,
    title: entry.title,
    location: entry.locationText,
    notes: entry.notes,
    alarms: entry.alarmTimes.map((alarmTime) => ({
      relativeOffset: differenceInMinutes(alarmTime, entry.start),
      method: Calendar.AlarmMethod.ALERT,
    })),
  };
}

export const calendar: DeviceCalendar = {
  ...createPermissionGate(
    () => Calendar.getCalendarPermissions(),
    () => Calendar.requestCalendarPermissions(),
  ),

  async createEntry(entry) {
    const writableCalendar = await getWritableCalendar();
    const event = await writableCalendar.createEvent(buildEventDetails(entry));
    return event.id;
  },

  async updateEntry(deviceEventId, entry) {
    const event = await findEvent(deviceEventId);
    await event?.update(buildEventDetails(entry));
    return event !== null;
  },

  async removeEntry(deviceEventId) {
    const event = await findEvent(deviceEventId);
    await event?.delete();
  },
};
