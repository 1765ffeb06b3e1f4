import { screen } from '@testing-library/react-native';

import { getButton, renderApp } from '../support/render-app';
import { buildEventWithDrives, buildScheduleRows, MY_DRIVE, SAM_DRIVE } from '../support/schedule-rows';

const math = buildEventWithDrives('Math', '14 16:30', '14 17:30', {
  to: SAM_DRIVE,
  noRideDirections: ['from'],
});
const soccer = buildEventWithDrives('Soccer', '14 17:00', '14 18:30');

function renderConflicts(...eventsWithDrives: ReturnType<typeof buildEventWithDrives>[]) {
  return renderApp({
    rows: buildScheduleRows(...eventsWithDrives),
    route: { name: 'Conflicts', params: { date: '2027-01-12' } },
  });
}

test('opens from the Hub’s banner', async () => {
  const { user } = await renderApp({ rows: buildScheduleRows(math, soccer) });

  await user.press(getButton(/Maya is double booked Thursday/));

  expect(screen.getByText('30 min overlap')).toBeOnTheScreen();
});

test('marks the double-booked day in the week strip', async () => {
  await renderConflicts(math, soccer);

  expect(screen.getByLabelText(/double booked/)).toHaveAccessibleName('Thursday, January 14, double booked');
});

test('shows the driver status of each direction', async () => {
  await renderConflicts(math, soccer);

  expect(screen.getByLabelText('Math')).toHaveTextContent(/Drop-offMayaSam drivesPick-upNo ride needed/);
});

test('opens the editor for an event of a double-booked kid', async () => {
  const { user } = await renderConflicts(math, soccer);

  await user.press(getButton('Edit Math'));

  expect(screen.getByDisplayValue('Math')).toBeOnTheScreen();
});

test('suggests a free member when two of my drives overlap', async () => {
  await renderConflicts(
    buildEventWithDrives('Soccer', '14 17:00', '14 18:30', { from: MY_DRIVE }),
    buildEventWithDrives('Piano', '14 19:00', '14 20:00', { kidIds: ['leo'], to: MY_DRIVE }),
  );

  expect(getButton(/Sam is free: ask for cover/)).toBeOnTheScreen();
});

test('clears a conflict when one event is cancelled', async () => {
  const { publishRows } = await renderConflicts(math, soccer);

  await publishRows({ events: [{ ...math.event, cancelled: true }] });

  expect(screen.getByText('No conflicts this week')).toBeOnTheScreen();
});

test('jumps to the week of the next conflict', async () => {
  const { user } = await renderConflicts(
    buildEventWithDrives('Math', '26 16:00', '26 17:15'),
    buildEventWithDrives('Soccer', '26 17:00', '26 18:00'),
  );

  await user.press(getButton(/The next is on Tuesday, January 26/));

  expect(screen.getByText('15 min overlap')).toBeOnTheScreen();
});
