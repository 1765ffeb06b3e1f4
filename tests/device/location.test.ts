import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from '../../src/services/device/expo/location';

jest.mock('expo-location', () => ({
  geocodeAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const library = jest.mocked(Location);

beforeEach(() => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  library.geocodeAsync.mockResolvedValue([{ latitude: 41.92, longitude: -87.63 }]);
});

test('returns the coordinates of an address', async () => {
  expect(await location.geocodeAddress('Lincoln Park')).toEqual({
    status: 'found',
    coordinates: { lat: 41.92, lng: -87.63 },
  });
});

test('needs the permission to geocode on Android only', async () => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  const { status } = await location.geocodeAddress('Lincoln Park');

  expect(status).toBe(Platform.select({ ios: 'found', android: 'permissionDenied' }));
});

test('reports an address without a match', async () => {
  library.geocodeAsync.mockResolvedValue([]);

  expect(await location.geocodeAddress('Field 3')).toEqual({ status: 'notFound' });
});

test('reports a geocoder failure as unavailable', async () => {
  library.geocodeAsync.mockRejectedValue(new Error('Network error'));

  expect(await location.geocodeAddress('Lincoln Park')).toEqual({ status: 'unavailable' });
});

test('needs the permission for the current location', async () => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getCurrentLocation()).toEqual({ status: 'permissionDenied' });
});

test('times out a position fix after 10 seconds', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const onResult = jest.fn();
  void location.getCurrentLocation().then(onResult);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ status: 'unavailable' });
});
