import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Share } from 'react-native';

import type { DeviceAdapters } from '../adapters';
import { freePlanBilling } from '../free-plan-billing';
import { appLifecycle } from './app-lifecycle';
import { backgroundTask } from './background-task';
import { calendar } from './calendar';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './date-time-picker';
import { dialogs } from './dialogs';
import { documentPicker } from './document-picker';
import { haptics } from './haptics';
import { linkOpener } from './link-opener';
import { locale } from './locale';
import { location } from './location';
import { createLocalNotifications } from './notifications';
import { createSmsComposer } from './sms-composer';
import { keyValueStorage, secureStorage } from './storage';
import { reloadOnTimeZoneChange } from './time-zone-reload';

/** Call once: it configures NetInfo, sets the foreground notification handler and adds resume listeners. */
export function createExpoAdapters(apiUrl: string): DeviceAdapters {
  reloadOnTimeZoneChange(appLifecycle, locale);
  return {
    secureStorage,
    keyValueStorage,
    connectivity: createConnectivity(apiUrl),
    appLifecycle,
    idGenerator: { generateId: randomUUID },
    backgroundTask,
    locale,
    clipboard: {
      async copyText(text) {
        await setStringAsync(text);
      },
    },
    shareSheet: {
      async shareText(text) {
        await Share.share({ message: text });
      },
    },
    smsComposer: createSmsComposer(),
    linkOpener,
    haptics,
    dialogs,
    DateTimePicker,
    documentPicker,
    location,
    calendar,
    notifications: createLocalNotifications(),
    billing: freePlanBilling,
  };
}
