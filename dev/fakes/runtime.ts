import type { Unsubscribe } from '../../src/services/device/subscription';
import type {
  AppLifecycle,
  BackgroundTask,
  Connectivity,
  IdGenerator,
  Locale,
  LocaleSettings,
} from '../../src/services/device/runtime';
import { createEmitter } from '../../src/sync/emitter';

export class FakeConnectivity implements Connectivity {
  private isOnline = true;
  private readonly changes = createEmitter<boolean>();

  subscribe = (listener: (isOnline: boolean) => void): Unsubscribe => {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  };

  setOnline = (isOnline: boolean): void => {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  };
}

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly changes = createEmitter<boolean>();

  isForeground = (): boolean => this.isInForeground;
  subscribe = this.changes.subscribe;

  setForeground = (isForeground: boolean): void => {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  };
}

/** Generates `00000000-0000-4000-8000-000000000001`, then `…002`, and so on. */
export class FakeIdGenerator implements IdGenerator {
  private idCount = 0;

  generateId = (): string => `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, '0')}`;
}

export class FakeBackgroundTask implements BackgroundTask {
  isRegistered = false;
  private definedTask?: () => Promise<void>;

  defineTask = (runTask: () => Promise<void>): void => {
    this.definedTask = runTask;
  };

  registerTask = async (): Promise<void> => {
    this.isRegistered = true;
  };

  unregisterTask = async (): Promise<void> => {
    this.isRegistered = false;
  };

  /** Runs the task as the system would: only while it is registered. */
  triggerTask = async (): Promise<void> => {
    if (this.isRegistered) await this.definedTask?.();
  };
}

export class FakeLocale implements Locale {
  settings: LocaleSettings = {
    timeZone: 'America/Chicago',
    uses24HourClock: false,
    weekStartsOn: 0,
    temperatureUnit: 'fahrenheit',
    regionCode: 'US',
  };

  getSettings = (): LocaleSettings => this.settings;
}
