import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';

import type { DeviceAdapters } from '../../src/services/device/adapters';
import { FakeLocationService } from '../fakes/location';

/** For a person in the preview: each adapter shows what a phone would open, where a fake only records it. */
export const interactiveAdapters: Partial<DeviceAdapters> = {
  dialogs: { confirm: async ({ title, message = '' }) => window.confirm(`${title}\n\n${message}`) },
  clipboard: {
    async copyText(text) {
      await setStringAsync(text);
    },
  },
  shareSheet: { shareText: async (text) => window.alert(`Share sheet\n\n${text}`) },
  smsComposer: {
    composeMessage: async ({ recipients, body }) =>
      window.alert(`Text message\nTo: ${recipients.join(', ')}\n\n${body}`),
  },
  linkOpener: {
    openDialer: async (phone) => window.alert(`Call ${phone}`),
    openMaps: async ({ locationText }) => window.alert(`Maps: ${locationText}`),
    openUrl: async (url) => void window.open(url),
    openSystemSettings: async () => window.alert('System settings'),
  },
  location: {
    // A browser has no geocoder. Every address is this one venue, so estimates and forecasts can be tried.
    geocodeAddress: async () => ({ status: 'found', coordinates: { lat: 41.9214, lng: -87.6336 } }),
    getCurrentLocation: new FakeLocationService().getCurrentLocation,
  },
  documentPicker: {
    async pickDocument() {
      const file = (await getDocumentAsync()).assets?.[0]?.file;
      return file ? { name: file.name, sizeBytes: file.size, formDataValue: file } : null;
    },
  },
};
