import { Linking, Platform } from 'react-native';

import { linkOpener } from '../../src/services/device/expo/link-opener';

test("searches the platform's maps app for the encoded location text", async () => {
  await linkOpener.openMaps({ locationText: 'A&M Field #3' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=A%26M%20Field%20%233',
      android: 'geo:0,0?q=A%26M%20Field%20%233',
    }),
  );
});

test('opens the maps app at the coordinates when they are known', async () => {
  await linkOpener.openMaps({ locationText: 'Gym', coordinates: { lat: 41.92, lng: -87.63 } });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=Gym&ll=41.92,-87.63',
      android: 'geo:0,0?q=41.92,-87.63',
    }),
  );
});
