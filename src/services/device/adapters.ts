import type { Billing } from './billing';
import type { DeviceCalendar } from './calendar';
import type { DateTimePicker, Dialogs, DocumentPicker, Haptics } from './interaction';
import type { LocationService } from './location';
import type { LocalNotifications } from './notifications';
import type { AppLifecycle, BackgroundTask, Connectivity, IdGenerator, Locale } from './runtime';
import type { Clipboard, LinkOpener, ShareSheet, SmsComposer } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app asks of the device. The entry point chooses the implementations. */
export interface DeviceAdapters {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  idGenerator: IdGenerator;
  backgroundTask: BackgroundTask;
  locale: Locale;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  smsComposer: SmsComposer;
  linkOpener: LinkOpener;
  haptics: Haptics;
  dialogs: Dialogs;
  DateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  location: LocationService;
  calendar: DeviceCalendar;
  notifications: LocalNotifications;
  billing: Billing;
}
