import { act, screen } from '@testing-library/react-native';

import { buildEvent } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';

async function pressExport(calendarOverrides = {}) {
  const app = await renderApp({
    rows: { events: [buildEvent()] },
    route: { name: 'EventDetail', params: { eventId: 'event-1' } },
  });
  Object.assign(app.adapters.calendar, calendarOverrides);
  await app.user.press(getButton('Add to calendar'));
  return app;
}

test('adds the event to the device calendar', async () => {
  const { adapters } = await pressExport();

  expect([...adapters.calendar.entries.values()]).toMatchObject([{ title: 'Soccer practice' }]);
});

test('removes an exported entry', async () => {
  const { user, adapters } = await pressExport();

  await user.press(getButton('In your calendar'));
  await user.press(await screen.findByRole('button', { name: 'Remove from calendar' }));

  expect(adapters.calendar.entries.size).toBe(0);
});

test('disables the export and says why when the permission is denied', async () => {
  await pressExport({ promptAnswer: 'denied' });

  expect(getButton('Add to calendar')).toBeDisabled();
  expect(screen.getByText('Calendar access is off, so we can’t add this.')).toBeOnTheScreen();
});

test('opens the system settings when the permission is denied', async () => {
  const { user, adapters } = await pressExport({ promptAnswer: 'denied' });

  await user.press(getButton('Open settings'));

  expect(adapters.linkOpener.systemSettingsOpenCount).toBe(1);
});

test('enables the export on resume once the permission is granted', async () => {
  const { adapters } = await pressExport({ promptAnswer: 'denied' });

  await act(async () => adapters.appLifecycle.setForeground(false));
  adapters.calendar.permission = 'granted';
  await act(async () => adapters.appLifecycle.setForeground(true));

  expect(getButton('Add to calendar')).toBeEnabled();
});

test('says so when the device has no writable calendar', async () => {
  await pressExport({ createEntry: () => Promise.reject(new Error('calendarCount=0')) });

  expect(await screen.findByText(/^We couldn’t change your calendar/)).toBeOnTheScreen();
});
