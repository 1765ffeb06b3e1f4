import { listEndingSeriesEvents } from '../../src/domain/hub/ending-series';
import { buildRowView } from '../support/build-row-view';
import { buildEndingSeriesRows, buildSchoolDay } from '../support/ending-series-rows';
import { parseJanuaryTime } from '../support/schedule-rows';

function listLastEventIds({ rows = buildEndingSeriesRows(), now = '12 09:00', userId = 'user-1' }) {
  return listEndingSeriesEvents(buildRowView(rows), userId, parseJanuaryTime(now)).map(({ id }) => id);
}

test.each([
  ['07 23:00', []],
  ['08 00:00', ['2027-01-22']],
  ['22 23:00', ['2027-01-22']],
  ['23 00:00', []],
])('on January %s, the last events are %j', (now, expectedIds) => {
  expect(listLastEventIds({ now })).toEqual(expectedIds);
});

test('a series of under four weeks is not listed', () => {
  expect(listLastEventIds({ rows: buildEndingSeriesRows('2027-01-01') })).toEqual([]);
});

test('another family’s series is not listed', () => {
  expect(listLastEventIds({ userId: 'user-2' })).toEqual([]);
});

test('a series that another one continues is not listed', () => {
  const rows = buildEndingSeriesRows();
  rows.events.push(buildSchoolDay('2027-01-25', 'series-2'));

  expect(listLastEventIds({ rows })).toEqual([]);
});
