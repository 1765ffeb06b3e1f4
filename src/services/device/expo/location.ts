import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationResult, LocationService } from '../location';

/** expo-location has no timeout, and a position fix can take minutes indoors. */
const LOOKUP_TIMEOUT_MS = 10_000;

type Position = Pick<Location.LocationGeocodedLocation, 'latitude' | 'longitude'>;

function waitForPosition(lookup: Promise<Position | undefined>): Promise<Position | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`look up position: exceeded timeoutMs=${LOOKUP_TIMEOUT_MS}`)),
      LOOKUP_TIMEOUT_MS,
    );
    lookup.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function findCoordinates(
  lookUpPosition: () => Promise<Position | undefined>,
  { needsPermission }: { needsPermission: boolean },
): Promise<LocationResult> {
  try {
    if (needsPermission && !(await Location.requestForegroundPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }
    const position = await waitForPosition(lookUpPosition());
    if (!position) return { status: 'notFound' };
    return { status: 'found', coordinates: { lat: position.latitude, lng: position.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export const location: LocationService = {
  geocodeAddress: (address) =>
    findCoordinates(async () => (await Location.geocodeAsync(address))[0], {
      needsPermission: Platform.OS === 'android',
    }),

  getCurrentLocation: () =>
    findCoordinates(async () => (await Location.getCurrentPositionAsync()).coords, { needsPermission: true }),
};
