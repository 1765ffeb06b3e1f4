export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationResult =
  | { status: 'found'; coordinates: Coordinates }
  /** `unavailable`: no network for the geocoder, location services off, or no answer in time. */
  | { status: 'notFound' | 'permissionDenied' | 'unavailable' };

export interface LocationService {
  /** Never rejects. Prompts for the location permission on Android, whose geocoder requires it. */
  geocodeAddress(address: string): Promise<LocationResult>;
  /** Never rejects. Prompts for the location permission. */
  getCurrentLocation(): Promise<LocationResult>;
}
