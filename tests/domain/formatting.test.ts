import { formatDayWithTime, formatRelativeDay, formatTimeRange, listWeekDates } from '../../src/domain/dates';
import { formatEventTime, getEventDate } from '../../src/domain/events/events';
import { formatNameList, getInitials } from '../../src/domain/names';
import { formatPhone } from '../../src/domain/phone';
import { buildEvent } from '../support/builders';

test.each([
  ['2027-01-12T17:00', '2027-01-12T18:30', false, '5:00–6:30 PM'],
  ['2027-01-12T11:00', '2027-01-12T13:00', false, '11:00 AM–1:00 PM'],
  ['2027-01-12T17:00', '2027-01-12T18:30', true, '17:00–18:30'],
  ['2027-01-12T19:00', '2027-01-13T09:00', false, '7:00 PM – Wed, Jan 13, 9:00 AM'],
])('formats %s to %s with uses24HourClock=%s', (start, end, uses24HourClock, expected) => {
  expect(formatTimeRange(start, end, { uses24HourClock })).toBe(expected);
});

test.each([
  ['2027-01-12T00:00', 'Today'],
  ['2027-01-13T00:05', 'Tomorrow'],
  ['2027-01-14T09:00', 'Thu, Jan 14'],
  ['2028-01-14T09:00', 'Fri, Jan 14, 2028'],
])('formats the day of %s as %s', (instant, expected) => {
  expect(formatRelativeDay(instant, new Date('2027-01-12T23:55'))).toBe(expected);
});

test.each([
  [{ utcOffsetMinutes: -300 }, '5:00–6:30 PM · 6:00 PM at the venue'],
  [{ isEndEstimated: true }, '5:00–6:30 PM (end is a guess)'],
  [{ allDay: true }, 'All day'],
  [{ isTimeTbd: true }, 'Time TBD'],
])('formats the time of an event with %j', (overrides, expected) => {
  expect(formatEventTime(buildEvent(overrides), { uses24HourClock: false })).toBe(expected);
});

test('keeps the date of an all-day event from a zone east of the device', () => {
  const event = buildEvent({ allDay: true, start: '2027-01-12T00:00:00-05:00', utcOffsetMinutes: -300 });

  expect(getEventDate(event)).toEqual(new Date('2027-01-12T00:00'));
});

test.each([
  ['+13125550142', '(312) 555-0142'],
  ['+34612345678', '+34 612 34 56 78'],
])('formats %s for a device in the US', (phone, expected) => {
  expect(formatPhone(phone, 'US')).toBe(expected);
});

test.each([
  [' dana  rivera ', 'DR'],
  ['🙂 Jo', '🙂J'],
  ['', ''],
])('takes the initials of "%s"', (name, expected) => {
  expect(getInitials(name, 2)).toBe(expected);
});

test('joins the last of several names with "and"', () => {
  expect(formatNameList(['Maya', 'Leo', 'Zoe'])).toBe('Maya, Leo and Zoe');
});

test.each([
  [0, [10, 11, 12, 13, 14, 15, 16]],
  [1, [4, 5, 6, 7, 8, 9, 10]],
] as const)('lists the week of a Sunday with weekStartsOn=%d', (weekStartsOn, expected) => {
  expect(listWeekDates('2027-01-10T12:00', { weekStartsOn }).map((date) => date.getDate())).toEqual(expected);
});

test.each([
  ['2027-03-10T18:30', 'Tomorrow 6:30 PM'],
  ['2027-03-11T18:30', 'Thu, Mar 11 at 6:30 PM'],
])('joins the day of %s and its time as %p', (instant, expected) => {
  expect(formatDayWithTime(instant, new Date('2027-03-09T12:00'), '6:30 PM')).toBe(expected);
});
