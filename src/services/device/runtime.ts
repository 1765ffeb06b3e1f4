import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /** Calls `listener` with the current state as soon as it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` on each change only. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface IdGenerator {
  /** Returns a random UUID. */
  generateId(): string;
}

/** The system runs the task every 15 minutes at best, and never after a force-quit. */
export interface BackgroundTask {
  /** Call once at module scope in the entry point: a background launch mounts no component. */
  defineTask(runTask: () => Promise<void>): void;
  registerTask(): Promise<void>;
  unregisterTask(): Promise<void>;
}

export interface LocaleSettings {
  /** IANA name. */
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday, as in `Date.getDay` and date-fns's `weekStartsOn`. */
  weekStartsOn: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  temperatureUnit: 'celsius' | 'fahrenheit';
  /** ISO 3166-1 alpha-2. */
  regionCode: string;
}

export interface Locale {
  getSettings(): LocaleSettings;
}
