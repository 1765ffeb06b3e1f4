import { parseISO } from 'date-fns';

import { formatIsoDate } from '../../src/domain/dates';
import { findRuleError, formatRuleDays, listRuleDates } from '../../src/domain/events/recurrence';

const TUESDAY = parseISO('2027-03-09');

function listIsoDates(rule, startDate = TUESDAY) {
  return listRuleDates(rule, startDate).map(formatIsoDate);
}

test('includes the last date, across a daylight-saving change', () => {
  expect(listIsoDates({ weekdays: [2, 4], until: '2027-03-16' })).toEqual([
    '2027-03-09',
    '2027-03-11',
    '2027-03-16',
  ]);
});

test('counts every second week from the Monday-to-Sunday week of the start', () => {
  const rule = { weekdays: [1, 7], until: '2027-03-29', intervalWeeks: 2 };

  expect(listIsoDates(rule)).toEqual(['2027-03-14', '2027-03-22', '2027-03-28']);
});

test('skips both ends of a skipped range', () => {
  const rule = {
    weekdays: [2],
    until: '2027-03-30',
    skippedRanges: [{ from: '2027-03-16', to: '2027-03-23' }],
  };

  expect(listIsoDates(rule)).toEqual(['2027-03-09', '2027-03-30']);
});

test.each([
  [[], '2027-03-30', 'Choose at least one day.'],
  [[2], '2029-03-10', 'An event can repeat for up to 2 years.'],
  [[2], '2029-03-09', undefined],
  [[2], '2027-03-08', 'None of the chosen days falls between the start and this date.'],
  [[5], '2027-03-11', 'None of the chosen days falls between the start and this date.'],
])('weekdays %j until %s give the error %s', (weekdays, until, expectedMessage) => {
  expect(findRuleError({ weekdays, until }, TUESDAY)?.message).toBe(expectedMessage);
});

test.each([
  [[4, 2], 1, 'Every Tue, Thu'],
  [[1, 2, 3, 4, 5], 1, 'Every weekday'],
  [[1, 2, 3, 4, 5, 6, 7], 1, 'Every day'],
  [[6], 2, 'Every second Sat'],
])('formats weekdays %j with intervalWeeks=%d as %s', (weekdays, intervalWeeks, expectedText) => {
  expect(formatRuleDays({ weekdays, intervalWeeks, until: '2027-03-30' })).toBe(expectedText);
});
