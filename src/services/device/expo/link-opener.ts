import { Linking, Platform } from 'react-native';

import type { LinkOpener, MapDestination } from '../sharing';

function buildAppleMapsUrl({ locationText, coordinates }: MapDestination): string {
  const searchUrl = `https://maps.apple.com/?q=${encodeURIComponent(locationText)}`;
  return coordinates ? `${searchUrl}&ll=${coordinates.lat},${coordinates.lng}` : searchUrl;
}

function buildGeoUri({ locationText, coordinates }: MapDestination): string {
  const query = coordinates ? `${coordinates.lat},${coordinates.lng}` : encodeURIComponent(locationText);
  return `geo:0,0?q=${query}`;
}

const buildMapsUrl = Platform.OS === 'android' ? buildGeoUri : buildAppleMapsUrl;

export const linkOpener: LinkOpener = {
  openDialer: (phone) => Linking.openURL(`tel:${phone}`),
  openMaps: (destination) => Linking.openURL(buildMapsUrl(destination)),
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
