import { buildEvent, buildKid, buildSeries } from './builders';

export function buildSchoolDay(date: string, seriesId = 'series-1') {
  return buildEvent({
    id: date,
    title: 'School',
    seriesId,
    start: `${date}T14:00:00Z`,
    end: `${date}T21:00:00Z`,
  });
}

/** Maya's series lasts from `firstDate` to January 22. An edit has moved its `startDate` to the last day. */
export function buildEndingSeriesRows(firstDate = '2026-11-06') {
  return {
    kids: [buildKid()],
    events: [buildSchoolDay(firstDate), buildSchoolDay('2027-01-22')],
    series: [buildSeries({ startDate: '2027-01-22', rule: { weekdays: [5], until: '2027-01-22' } })],
  };
}
