import { formatIsoDate } from '../../src/domain/dates';
import { canApplyToFuture, describeFutureEdit, listDroppedEvents } from '../../src/domain/events/series';
import { getDateInEventZone } from '../../src/domain/events/time-zones';
import { buildRowView } from '../support/build-row-view';
import { buildEvent, buildSeries } from '../support/builders';

function buildOccurrence(date, overrides = {}) {
  return buildEvent({
    id: date,
    seriesId: 'series-1',
    start: `2027-${date}T20:00:00Z`,
    end: `2027-${date}T21:00:00Z`,
    ...overrides,
  });
}

const editedEvent = buildOccurrence('01-19');
const rows = buildRowView({
  series: [buildSeries({ rule: { weekdays: [2], until: '2027-02-02' } })],
  events: [
    buildOccurrence('01-12'),
    editedEvent,
    buildOccurrence('01-26'),
    buildOccurrence('02-02', { editedFields: ['title'] }),
  ],
});
const WEDNESDAY_RULE = { weekdays: [3], until: '2027-02-03' };

function listDroppedIds(input) {
  return listDroppedEvents(rows, editedEvent, input)
    .map(({ id }) => id)
    .sort();
}

test('ending a series drops the later events that were not edited alone', () => {
  expect(listDroppedIds({ recurrenceRule: null })).toEqual(['01-26']);
});

test('a rule without the weekday of the edited event drops that event too', () => {
  expect(listDroppedIds({ recurrenceRule: WEDNESDAY_RULE })).toEqual(['01-19', '01-26']);
});

test('moving the start together with the weekday drops nothing', () => {
  expect(listDroppedIds({ start: '2027-01-20T20:00:00Z', recurrenceRule: WEDNESDAY_RULE })).toEqual([]);
});

test.each([
  ['onto its Thursday drops the event of that day', '2027-01-21T20:00:00Z', ['01-21']],
  ['past its Thursday drops nothing', '2027-01-22T20:00:00Z', []],
])('moving the Tuesday of a series %s', (_name, start, expectedIds) => {
  const twiceWeeklyRows = buildRowView({
    series: [buildSeries({ rule: { weekdays: [2, 4], until: '2027-01-21' } })],
    events: [editedEvent, buildOccurrence('01-21')],
  });

  expect(listDroppedEvents(twiceWeeklyRows, editedEvent, { start }).map(({ id }) => id)).toEqual(expectedIds);
});

test('describes a move to another weekday', () => {
  expect(describeFutureEdit(rows, editedEvent, { start: '2027-01-20T20:00:00Z' })).toBe(
    'Tuesdays move to Wednesdays. Drivers and riders stay. Events changed one by one stay as they are: Feb 2.',
  );
});

test('does not offer a move that makes the series longer than two years', () => {
  expect(canApplyToFuture(rows, editedEvent, { start: '2025-01-20T20:00:00Z' })).toBe(false);
});

test('reads a date in the time zone of the event', () => {
  const event = buildEvent({
    timeZone: 'Europe/Berlin',
    utcOffsetMinutes: 60,
    start: '2027-01-12T23:30:00Z',
  });

  expect(formatIsoDate(getDateInEventZone(event))).toBe('2027-01-13');
});
