import { screen } from '@testing-library/react-native';

import { getButton, renderApp } from '../support/render-app';
import {
  buildEventWithDrives,
  buildScheduleRows,
  parseJanuaryTime,
  SAM_DRIVE,
} from '../support/schedule-rows';

/** School lasts from 08:00 to 15:00. */
function renderHubAt(time: string, drives = {}) {
  return renderApp({
    rows: buildScheduleRows(buildEventWithDrives('School', '12 08:00', '12 15:00', drives)),
    now: parseJanuaryTime(`12 ${time}`).toISOString(),
  });
}

test('an open pick-up says how long ago it was due', async () => {
  await renderHubAt('15:22');

  expect(screen.getByText('Due 22 minutes ago. Someone may be waiting.')).toBeOnTheScreen();
});

test.each([
  ['drop-off', '08:29'],
  ['pick-up', '17:19'],
])('an open %s can still be taken at %s', async (direction, time) => {
  await renderHubAt(time);

  expect(getButton(`Take it: School ${direction}`)).toBeOnTheScreen();
});

test.each([
  ['drop-off', '08:31'],
  ['pick-up', '17:21'],
])('an open %s has expired at %s', async (direction, time) => {
  await renderHubAt(time);

  expect(screen.queryByText(`School ${direction}`)).not.toBeOnTheScreen();
});

test('a kid in no car stays on the Hub after the car has left', async () => {
  await renderHubAt('16:00', { from: { ...SAM_DRIVE, riderKidIds: [] } });

  expect(getButton('Find a seat: School pick-up')).toBeOnTheScreen();
});

test('a settled pick-up leaves the Hub when it ends', async () => {
  await renderHubAt('15:22', { from: SAM_DRIVE });

  expect(screen.queryByText('School')).not.toBeOnTheScreen();
});
