import { screen } from '@testing-library/react-native';

import { buildUser } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';

const SAVED_COORDINATES = { homeLat: 41.9, homeLng: -87.6 };

function renderHomeLocation(profile = {}) {
  return renderApp({
    rows: { users: [buildUser(profile)] },
    route: { name: 'HomeLocation', params: undefined },
  });
}

test('saves a trimmed address with its coordinates', async () => {
  const { user, adapters, transport } = await renderHomeLocation();
  adapters.location.coordinatesByAddress['12 Elm St'] = { lat: 41.9, lng: -87.6 };

  await user.paste(screen.getByLabelText('Home address'), ' 12 Elm St ');
  await user.press(getButton('Save'));

  expect(transport.listBodies('PATCH /me')).toEqual([
    { homeAddress: '12 Elm St', homeLat: 41.9, homeLng: -87.6 },
  ]);
});

test('shows an unknown address as the field’s error', async () => {
  const { user } = await renderHomeLocation();

  await user.paste(screen.getByLabelText('Home address'), 'Nowhere');
  await user.press(getButton('Save'));

  expect(screen.getByRole('alert')).toHaveTextContent(/^We couldn’t find that address/);
});

test('replaces a typed address with the current location', async () => {
  const { user, transport } = await renderHomeLocation({ homeAddress: '12 Elm St', ...SAVED_COORDINATES });

  await user.press(getButton('Use my current location'));

  expect(transport.listBodies('PATCH /me')).toEqual([
    { homeAddress: null, homeLat: 41.9742, homeLng: -87.6684 },
  ]);
});

test('leads to the system settings when the permission is denied', async () => {
  const { user, adapters } = await renderHomeLocation();
  adapters.location.failure = 'permissionDenied';

  await user.press(getButton('Use my current location'));
  await user.press(getButton('Open settings'));

  expect(adapters.linkOpener.systemSettingsOpenCount).toBe(1);
});

test('clears the home when its address is blanked', async () => {
  const { user, transport } = await renderHomeLocation({ homeAddress: '12 Elm St', ...SAVED_COORDINATES });

  await user.clear(screen.getByLabelText('Home address'));
  await user.press(getButton('Save'));

  expect(transport.listBodies('PATCH /me')).toEqual([{ homeAddress: null, homeLat: null, homeLng: null }]);
});

test('keeps a home without an address when the blank form is saved', async () => {
  const { user, transport } = await renderHomeLocation(SAVED_COORDINATES);

  await user.press(getButton('Save'));

  expect(transport.listBodies('PATCH /me')).toEqual([]);
});
