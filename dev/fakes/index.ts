import type { DeviceAdapters } from '../../src/services/device/adapters';
import { FakeBilling } from './billing';
import { FakeDeviceCalendar } from './calendar';
import { FakeDateTimePicker } from './date-time-picker';
import { FakeDialogs, FakeDocumentPicker, FakeHaptics } from './interaction';
import { FakeLocationService } from './location';
import { FakeLocalNotifications } from './notifications';
import {
  FakeAppLifecycle,
  FakeBackgroundTask,
  FakeConnectivity,
  FakeIdGenerator,
  FakeLocale,
} from './runtime';
import { FakeClipboard, FakeLinkOpener, FakeShareSheet, FakeSmsComposer } from './sharing';
import { FakeKeyValueStorage, FakeSecureStorage } from './storage';

/** In-memory adapters. Read their public fields to inspect them, and assign them to set up a case. */
export class FakeAdapters implements DeviceAdapters {
  secureStorage = new FakeSecureStorage();
  keyValueStorage = new FakeKeyValueStorage();
  connectivity = new FakeConnectivity();
  appLifecycle = new FakeAppLifecycle();
  idGenerator = new FakeIdGenerator();
  backgroundTask = new FakeBackgroundTask();
  locale = new FakeLocale();
  clipboard = new FakeClipboard();
  shareSheet = new FakeShareSheet();
  smsComposer = new FakeSmsComposer();
  linkOpener = new FakeLinkOpener();
  haptics = new FakeHaptics();
  dialogs = new FakeDialogs();
  DateTimePicker = FakeDateTimePicker;
  documentPicker = new FakeDocumentPicker();
  location = new FakeLocationService();
  calendar = new FakeDeviceCalendar();
  notifications = new FakeLocalNotifications();
  billing = new FakeBilling();
}

export function createFakeAdapters(): FakeAdapters {
  return new FakeAdapters();
}
