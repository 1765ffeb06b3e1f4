import { screen } from '@testing-library/react-native';

import { buildEndingSeriesRows } from '../support/ending-series-rows';
import { getButton, renderApp } from '../support/render-app';
import { buildEventWithDrives, buildScheduleRows } from '../support/schedule-rows';

test('Extend proposes 12 more weeks for a series that ends soon', async () => {
  const { user } = await renderApp({ rows: buildEndingSeriesRows() });

  await user.press(getButton('Extend School'));

  expect(getButton('Until date, Fri, Apr 16')).toBeOnTheScreen();
});

test('Let it end removes the warning', async () => {
  const { user } = await renderApp({ rows: buildEndingSeriesRows() });

  await user.press(getButton('Let it end: School'));

  expect(screen.queryByText('School stops repeating')).not.toBeOnTheScreen();
});

test('only the user’s cancelled events of today and tomorrow are listed', async () => {
  const rows = buildScheduleRows(
    buildEventWithDrives('Finished', '12 07:00', '12 08:00', { cancelled: true }),
    buildEventWithDrives('School', '13 08:00', '13 15:00', { cancelled: true }),
    buildEventWithDrives('Gymnastics', '13 16:00', '13 17:00', { cancelled: true, kidIds: ['zoe'] }),
    buildEventWithDrives('Later', '14 08:00', '14 15:00', { cancelled: true }),
  );

  await renderApp({ rows });

  expect(getButton(/Cancelled/)).toHaveTextContent(/School/);
});
