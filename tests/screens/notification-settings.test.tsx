import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes';
import { buildNotification } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { createGrantedAdapters } from '../support/started-services';

const SETTINGS_ROUTE = { name: 'NotificationSettings', params: undefined } as const;

function renderWithDeniedPermission() {
  const adapters = createFakeAdapters();
  adapters.notifications.permission = 'denied';
  return renderApp({ adapters });
}

test('leads from the Hub banner to the system settings after a denial', async () => {
  const { user, adapters } = await renderWithDeniedPermission();

  await user.press(getButton(/Notifications are off/));

  expect(adapters.linkOpener.systemSettingsOpenCount).toBe(1);
});

test('removes the Hub banner when the app resumes with the permission', async () => {
  const { adapters } = await renderWithDeniedPermission();
  adapters.notifications.permission = 'granted';

  await act(async () => adapters.appLifecycle.setForeground(true));

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

test('requests the permission from the Hub banner after “Not now”', async () => {
  const adapters = createFakeAdapters();
  adapters.dialogs.confirmAnswer = false;
  const { user } = await renderApp({ rows: { notifications: [buildNotification()] }, adapters });

  await user.press(getButton(/Notifications are off/));

  expect(adapters.notifications.permission).toBe('granted');
});

test('has a toggle for each of the nine kinds', async () => {
  await renderApp({ route: SETTINGS_ROUTE });

  expect(screen.getAllByRole('switch')).toHaveLength(9);
});

test('sends only the toggled kind', async () => {
  const { transport } = await renderApp({ route: SETTINGS_ROUTE });

  await act(async () => fireEvent(screen.getByLabelText('The week ahead'), 'valueChange', false));

  expect(transport.listBodies('PATCH /me')).toEqual([{ notifyPrefs: { weekly_overview: false } }]);
});

test('links to the exact-alarm setting where delivery may be late', async () => {
  const adapters = createGrantedAdapters();
  adapters.notifications.hasExactDelivery = false;
  const { user } = await renderApp({ adapters, route: SETTINGS_ROUTE });

  await user.press(getButton(/Alarms & reminders/));

  expect(adapters.notifications.exactAlarmSettingsOpenCount).toBe(1);
});
