import type { PermissionGate } from './permission';

export interface CalendarEntry {
  title: string;
  /** For an all-day entry, local midnight of its first day. */
  start: Date;
  /** Exclusive. For an all-day entry, local midnight after its last day. */
  end: Date;
  isAllDay: boolean;
  locationText: string;
  notes: string;
  alarmTimes: Date[];
}

/** The entry methods reject unless the permission is granted. */
export interface DeviceCalendar extends PermissionGate {
  /** Returns the `deviceEventId`. Rejects when the device has no writable calendar. */
  createEntry(entry: CalendarEntry): Promise<string>;
  /** Returns false when the entry no longer exists: the user deleted it in their calendar app. */
  updateEntry(deviceEventId: string, entry: CalendarEntry): Promise<boolean>;
  /** Does nothing when the entry no longer exists. */
  removeEntry(deviceEventId: string): Promise<void>;
}
