import { screen } from '@testing-library/react-native';

import { buildCircle, buildEvent, buildScheduleFeed } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { buildEventWithDrives, buildScheduleRows } from '../support/schedule-rows';

const ROWS = buildScheduleRows(
  buildEventWithDrives('Soccer', '12 17:00', '12 18:00'),
  buildEventWithDrives('Piano', '12 17:30', '12 18:30'),
  buildEventWithDrives('Chess', '12 19:00', '12 20:00'),
);

test('an event’s detail names its conflict', async () => {
  await renderApp({ rows: ROWS, route: { name: 'EventDetail', params: { eventId: 'Piano' } } });

  expect(screen.getByText('Maya is double booked')).toBeOnTheScreen();
});

test('an event’s detail omits the conflicts of other events', async () => {
  await renderApp({ rows: ROWS, route: { name: 'EventDetail', params: { eventId: 'Chess' } } });

  expect(screen.queryByText('Maya is double booked')).not.toBeOnTheScreen();
});

test('saving an event without a kid asks first', async () => {
  const { user, adapters } = await renderApp({ rows: ROWS, route: { name: 'EventEditor', params: {} } });
  adapters.dialogs.confirmAnswer = false;
  await user.type(screen.getByLabelText('Title'), 'Dentist');

  await user.press(getButton('Save event'));

  expect(adapters.dialogs.confirmations).toMatchObject([{ title: 'Save without a kid?' }]);
  expect(screen.getByRole('heading', { name: 'New event' })).toBeOnTheScreen();
});

test('a new event names the device’s time zone when its circle is in another', async () => {
  const circles = [buildCircle({ timeZone: 'America/New_York' })];

  await renderApp({ rows: { circles }, route: { name: 'EventEditor', params: {} } });

  expect(screen.getByText(/America\/Chicago\. Northside is in America\/New York/)).toBeOnTheScreen();
});

test('an event says when its feed has failed for a day', async () => {
  const rows = {
    events: [buildEvent({ feedId: 'feed-1' })],
    scheduleFeeds: [buildScheduleFeed({ failingSince: '2027-01-11T14:00:00Z' })],
  };

  await renderApp({ rows, route: { name: 'EventDetail', params: { eventId: 'event-1' } } });

  expect(screen.getByText('May be out of date')).toBeOnTheScreen();
});
