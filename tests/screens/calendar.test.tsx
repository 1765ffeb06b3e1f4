import { act, screen } from '@testing-library/react-native';

import { getButton, renderApp } from '../support/render-app';
import { buildEventWithDrives, buildScheduleRows, IN_SWIM_CLUB, SAM_DRIVE } from '../support/schedule-rows';

const soccer = buildEventWithDrives('Soccer', '12 17:00', '12 18:30', { to: SAM_DRIVE });
const piano = buildEventWithDrives('Piano', '14 16:00', '14 17:00', { kidIds: ['leo'] });

async function renderCalendar(eventsWithDrives = [soccer, piano], now?: string) {
  const app = await renderApp({ rows: buildScheduleRows(...eventsWithDrives), now });
  await app.user.press(screen.getByRole('tab', { name: 'Calendar' }));
  return app;
}

function getRadio(name: string | RegExp) {
  return screen.getByRole('radio', { name });
}

test('shows who rides with whom in each direction', async () => {
  await renderCalendar();

  expect(getButton(/^Soccer/)).toHaveTextContent(/Drop-offMayaSam drivesPick-upMayaNeeds driver/);
});

test('lists the events of the day that is tapped', async () => {
  const { user } = await renderCalendar();

  await user.press(getRadio('Thursday, January 14, 1 event'));

  expect(screen.getByText('Piano')).toBeOnTheScreen();
  expect(screen.queryByText('Soccer')).not.toBeOnTheScreen();
});

test('lists the rest of the week in the week view', async () => {
  const { user } = await renderCalendar();

  await user.press(getRadio('Week'));

  expect(screen.getByText('Soccer')).toBeOnTheScreen();
  expect(screen.getByText('Piano')).toBeOnTheScreen();
});

test('names the filtered kid on a day without their plans', async () => {
  const { user } = await renderCalendar();

  await user.press(getRadio('Leo'));

  expect(screen.getByText('Nothing planned for Leo')).toBeOnTheScreen();
});

test('returns from another month with Today', async () => {
  const { user } = await renderCalendar();
  await user.press(getButton('Next month'));
  expect(screen.getByText('February 2027')).toBeOnTheScreen();

  await user.press(getButton('Today'));

  expect(getRadio(/^Today, Tuesday, January 12/)).toBeChecked();
});

test('moves the selection to the new day at midnight', async () => {
  await renderCalendar([], '2027-01-31T23:59:30-06:00');

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(getRadio('Today, Monday, February 1')).toBeChecked();
});

test('strikes a cancelled event through', async () => {
  await renderCalendar([buildEventWithDrives('Soccer', '12 17:00', '12 18:30', { cancelled: true })]);

  expect(screen.getByText('Soccer')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('names the first day of an overnight event on its second', async () => {
  await renderCalendar([buildEventWithDrives('Sleepover', '11 19:00', '12 10:00')]);

  expect(screen.getByText('Mon, Jan 11, 7:00 PM – Tue, Jan 12, 10:00 AM')).toBeOnTheScreen();
});

test('shows an event of two circles once, with a link to its copy', async () => {
  await renderCalendar([soccer, buildEventWithDrives('Soccer', '12 17:00', '12 18:30', IN_SWIM_CLUB)]);

  expect(screen.getAllByText('Soccer')).toHaveLength(1);
  expect(getButton('Also listed in Swim Club')).toBeOnTheScreen();
});

test('marks a double-booked day', async () => {
  await renderCalendar([piano, buildEventWithDrives('Chess', '14 16:30', '14 17:30', { kidIds: ['leo'] })]);

  expect(getRadio('Thursday, January 14, 2 events, double booked')).toBeOnTheScreen();
});

test('starts a new event on the selected day', async () => {
  const { user } = await renderCalendar();
  await user.press(getRadio('Wednesday, January 20'));

  await user.press(getButton('New event'));

  expect(getButton(/^Starts date/)).toHaveTextContent('Wed, Jan 20');
});
