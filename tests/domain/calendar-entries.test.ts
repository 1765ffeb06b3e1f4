import { buildCalendarEntry } from '../../src/domain/calendar/calendar-entries';
import { buildRowView } from '../support/build-row-view';
import {
  buildClaim,
  buildDriveSlot,
  buildEvent,
  buildKid,
  buildSignupSheet,
  buildSignupSlot,
} from '../support/builders';

const EVENT = { type: 'event', id: 'event-1' };
const DUTY = { type: 'duty', id: 'signup-slot-1' };

function buildEntry(target, changes) {
  const rows = buildRowView({
    kids: [buildKid()],
    events: [buildEvent()],
    signupSheets: [buildSignupSheet()],
    ...changes,
  });
  return buildCalendarEntry({ rows, userId: 'user-1', clock: { uses24HourClock: false } }, target);
}

test('sets an alarm 15 minutes before the departure of my drive', () => {
  const driveSlots = [buildDriveSlot({ state: 'assigned', driverUserId: 'user-1' })];

  expect(buildEntry(EVENT, { driveSlots })).toMatchObject({
    alarmTimes: [new Date('2027-01-12T22:10:00Z')],
    notes: 'Your drop-off: Maya. Leave by 4:25 PM (a guess).',
  });
});

test('sets no alarm for the drive of another member', () => {
  const driveSlots = [buildDriveSlot({ state: 'assigned', driverUserId: 'user-2' })];

  expect(buildEntry(EVENT, { driveSlots }).alarmTimes).toEqual([]);
});

test('sets an alarm at 18:00 on the day before my duty at the event', () => {
  const signupSlots = [buildSignupSlot({ eventId: 'event-1', date: '2027-01-12' })];

  expect(buildEntry(EVENT, { signupSlots, claims: [buildClaim()] }).alarmTimes).toEqual([
    new Date('2027-01-11T18:00:00-06:00'),
  ]);
});

test('keeps the dates of an all-day event in another time zone', () => {
  const events = [
    buildEvent({
      allDay: true,
      start: '2027-01-15T23:00:00Z',
      end: '2027-01-17T23:00:00Z',
      utcOffsetMinutes: 60,
    }),
  ];

  expect(buildEntry(EVENT, { events })).toMatchObject({
    isAllDay: true,
    start: new Date('2027-01-16T00:00:00-06:00'),
    end: new Date('2027-01-18T00:00:00-06:00'),
  });
});

test('builds an all-day entry for a duty with no event', () => {
  expect(buildEntry(DUTY, { signupSlots: [buildSignupSlot()], claims: [buildClaim()] })).toMatchObject({
    title: 'Snacks · Game snacks',
    isAllDay: true,
    start: new Date('2027-01-16T00:00:00-06:00'),
    alarmTimes: [new Date('2027-01-15T18:00:00-06:00')],
  });
});

test('builds no entry for a duty that another member holds', () => {
  const claims = [buildClaim({ claimantUserId: 'user-2' })];

  expect(buildEntry(DUTY, { signupSlots: [buildSignupSlot()], claims })).toBeUndefined();
});
