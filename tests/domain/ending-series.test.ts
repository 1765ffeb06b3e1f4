import { listEndingSeriesEvents } from '../../src/domain/hub/ending-series';
import { buildRowView } from '../support/build-row-view';
import { buildSeries } from '../support/builders';
import { buildEventWithDrives, buildScheduleRows, parseJanuaryTime } from '../support/schedule-rows';

const LAST_DAY = buildEventWithDrives('School', '22 08:00', '22 15:00', { seriesId: 'series-1' });

/** The series ends on January 22. */
function listEndingTitles({
  now = '12 09:00',
  startDate = '2026-11-02',
  userId = 'user-1',
  events = [LAST_DAY],
}) {
  const series = [buildSeries({ startDate, rule: { weekdays: [5], until: '2027-01-22' } })];
  const rows = buildRowView({ ...buildScheduleRows(...events), series });
  return listEndingSeriesEvents(rows, userId, parseJanuaryTime(now)).map(({ title }) => title);
}

test.each([
  ['07 23:00', []],
  ['08 00:00', ['School']],
  ['22 23:00', ['School']],
  ['23 00:00', []],
])('on January %s, the ending series are %j', (now, expectedTitles) => {
  expect(listEndingTitles({ now })).toEqual(expectedTitles);
});

test('a series of under four weeks is not listed', () => {
  expect(listEndingTitles({ startDate: '2027-01-04' })).toEqual([]);
});

test('another family’s series is not listed', () => {
  expect(listEndingTitles({ userId: 'user-2' })).toEqual([]);
});

test('a series that another one continues is not listed', () => {
  const successor = buildEventWithDrives('School', '25 08:00', '25 15:00', {
    id: 'next',
    seriesId: 'series-2',
  });

  expect(listEndingTitles({ events: [LAST_DAY, successor] })).toEqual([]);
});
