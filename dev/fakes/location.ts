import type { Coordinates, LocationResult, LocationService } from '../../src/services/device/location';

export class FakeLocationService implements LocationService {
  /** When set, every call ends with this status. */
  failure: 'permissionDenied' | 'unavailable' | null = null;
  /** Any other address is `notFound`. */
  coordinatesByAddress: Record<string, Coordinates> = {};
  currentCoordinates: Coordinates = { lat: 41.9742, lng: -87.6684 };

  geocodeAddress = async (address: string): Promise<LocationResult> =>
    this.createResult(this.coordinatesByAddress[address]);

  getCurrentLocation = async (): Promise<LocationResult> => this.createResult(this.currentCoordinates);

  private createResult(coordinates: Coordinates | undefined): LocationResult {
    if (this.failure) return { status: this.failure };
    return coordinates ? { status: 'found', coordinates } : { status: 'notFound' };
  }
}
