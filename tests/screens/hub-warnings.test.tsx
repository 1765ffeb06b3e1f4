import { screen } from '@testing-library/react-native';

import { buildSeries } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { buildEventWithDrives, buildScheduleRows } from '../support/schedule-rows';

const ENDING_SERIES_ROWS = {
  ...buildScheduleRows(buildEventWithDrives('School', '22 08:00', '22 15:00', { seriesId: 'series-1' })),
  series: [buildSeries({ startDate: '2026-11-02', rule: { weekdays: [5], until: '2027-01-22' } })],
};

test('Extend opens the editor of a series that ends soon', async () => {
  const { user } = await renderApp({ rows: ENDING_SERIES_ROWS });

  await user.press(getButton('Extend School'));

  expect(getButton('Until date, Fri, Jan 22')).toBeOnTheScreen();
});

test('Let it end removes the warning', async () => {
  const { user } = await renderApp({ rows: ENDING_SERIES_ROWS });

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
