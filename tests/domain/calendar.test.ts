import { listCalendarDays, listFilterKids } from '../../src/domain/calendar/calendar';
import { listDayMarkers } from '../../src/domain/calendar/calendar-markers';
import { getVisibleRange } from '../../src/domain/calendar/calendar-period';
import type { SyncChanges } from '../../src/services/api/types';
import { buildRowView } from '../support/build-row-view';
import { buildClaim, buildSignupSlot } from '../support/builders';
import {
  buildEventWithDrives,
  buildScheduleRows,
  IN_SWIM_CLUB,
  MY_DRIVE,
  parseJanuaryTime,
} from '../support/schedule-rows';

const [MAYA_COLOR, LEO_COLOR, ZOE_COLOR] = ['#2F6FDE', '#C2540A', '#C9377E'];

function listDays(changes: SyncChanges, profileId?: string) {
  const from = parseJanuaryTime('01 00:00');
  return listCalendarDays(buildRowView(changes), {
    userId: 'user-1',
    from,
    to: new Date(2027, 11, 1),
    today: from,
    profileId,
  });
}

function listMarkers(changes: SyncChanges, profileId?: string) {
  return listDays(changes, profileId).flatMap((day) => listDayMarkers(day, { userId: 'user-1', profileId }));
}

function listEntryDates(changes: SyncChanges, profileId?: string) {
  return listDays(changes, profileId).flatMap(({ date, entries }) => entries.map(() => date.getDate()));
}

function buildSoccerRows(options: Parameters<typeof buildEventWithDrives>[3]) {
  return buildScheduleRows(buildEventWithDrives('Soccer', '12 17:00', '12 18:30', options));
}

describe('markers', () => {
  test('my drive is a car', () => {
    expect(listMarkers(buildSoccerRows({ from: MY_DRIVE }))).toEqual([
      { kind: 'drive', kidColor: MAYA_COLOR },
    ]);
  });

  test('each of my kids at an event is a dot', () => {
    expect(listMarkers(buildSoccerRows({ kidIds: ['maya', 'leo', 'zoe'] }))).toEqual([
      { kind: 'event', kidColor: LEO_COLOR },
      { kind: 'event', kidColor: MAYA_COLOR },
    ]);
  });

  test('an event in which I have no role is an outline', () => {
    expect(listMarkers(buildSoccerRows({ kidIds: ['zoe'] }))).toEqual([
      { kind: 'lookAhead', kidColor: ZOE_COLOR },
    ]);
  });

  test('my claim is a basket', () => {
    expect(listMarkers({ signupSlots: [buildSignupSlot()], claims: [buildClaim()] })).toEqual([
      { kind: 'duty' },
    ]);
  });

  test('another member’s claim has none', () => {
    expect(
      listMarkers({ signupSlots: [buildSignupSlot()], claims: [buildClaim({ claimantUserId: 'user-2' })] }),
    ).toEqual([]);
  });

  test('a cancelled event has none', () => {
    expect(listMarkers(buildSoccerRows({ cancelled: true }))).toEqual([]);
  });

  test('a filter shows only that kid’s color', () => {
    expect(listMarkers(buildSoccerRows({ kidIds: ['maya', 'leo'] }), 'maya')).toEqual([
      { kind: 'event', kidColor: MAYA_COLOR },
    ]);
  });
});

describe('days', () => {
  test('an overnight event is on both days', () => {
    expect(
      listEntryDates(buildScheduleRows(buildEventWithDrives('Sleepover', '15 19:00', '16 09:00'))),
    ).toEqual([15, 16]);
  });

  test('an event that ends at midnight is on one day', () => {
    expect(listEntryDates(buildScheduleRows(buildEventWithDrives('Dance', '15 21:00', '16 00:00')))).toEqual([
      15,
    ]);
  });

  test('an all-day event of another time zone keeps its date', () => {
    const eventWithDrives = buildEventWithDrives('Meet', '15 23:00', '16 23:00', {
      allDay: true,
      utcOffsetMinutes: -300,
    });

    expect(listEntryDates(buildScheduleRows(eventWithDrives))).toEqual([16]);
  });

  test('an all-day event on a 25-hour day is on one day', () => {
    const rows = buildSoccerRows({
      start: '2027-11-07T05:00:00Z',
      end: '2027-11-08T06:00:00Z',
      allDay: true,
      utcOffsetMinutes: -300,
    });

    expect(listEntryDates(rows)).toEqual([7]);
  });

  test('a filter keeps the kid’s events of every circle', () => {
    const rows = buildScheduleRows(
      buildEventWithDrives('Soccer', '12 17:00', '12 18:00'),
      buildEventWithDrives('Piano', '13 17:00', '13 18:00', { kidIds: ['leo'] }),
      buildEventWithDrives('Swim', '14 17:00', '14 18:00', IN_SWIM_CLUB),
    );

    expect(listEntryDates(rows, 'maya')).toEqual([12, 14]);
  });
});

test('the filter lists each kid once, my own first', () => {
  expect(listFilterKids(buildRowView(buildScheduleRows()), 'user-2').map((kid) => kid.name)).toEqual([
    'Zoe',
    'Leo',
    'Maya',
  ]);
});

test('a month shows whole weeks from the device’s first weekday', () => {
  expect(getVisibleRange('month', new Date(2027, 0, 12), { weekStartsOn: 1 })).toEqual({
    from: new Date(2026, 11, 28),
    to: new Date(2027, 1, 1),
  });
});
