import type { CalendarEntry, DeviceCalendar } from '../../src/services/device/calendar';
import { FakePermissionGate } from './permission';

export class FakeDeviceCalendar extends FakePermissionGate implements DeviceCalendar {
  /** Keyed by `deviceEventId`. */
  readonly entries = new Map<string, CalendarEntry>();
  private createdCount = 0;

  createEntry = async (entry: CalendarEntry): Promise<string> => {
    this.requirePermission();
    const deviceEventId = `device-event-${++this.createdCount}`;
    this.entries.set(deviceEventId, entry);
    return deviceEventId;
  };

  updateEntry = async (deviceEventId: string, entry: CalendarEntry): Promise<boolean> => {
    this.requirePermission();
    if (!this.entries.has(deviceEventId)) return false;
    this.entries.set(deviceEventId, entry);
    return true;
  };

  removeEntry = async (deviceEventId: string): Promise<void> => {
    this.requirePermission();
    this.entries.delete(deviceEventId);
  };

  private requirePermission(): void {
    if (this.permission !== 'granted') throw new Error(`access calendar: permission=${this.permission}`);
  }
}
