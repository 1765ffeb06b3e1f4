import { buildWeekRecap, formatRecapText, type RecapScope } from '../../src/domain/drives/week-recap';
import { buildRowView } from '../support/build-row-view';
import { buildDriveSlot, buildEvent, buildKid } from '../support/builders';
import { buildCarpoolRows, buildStandInSlot, buildTakenSlot } from '../support/carpool-rows';

const MONDAY_MORNING = new Date('2027-01-11T08:00:00-06:00');
const SUNDAY_EVENING = new Date('2027-01-17T20:00:00-06:00');

function listRecapLines(overrides = {}, scope: RecapScope = 'everyone', now = MONDAY_MORNING) {
  const recap = buildWeekRecap(
    buildRowView(buildCarpoolRows(overrides)),
    SUNDAY_EVENING,
    scope,
    'user-1',
    now,
  );
  return formatRecapText(recap, { uses24HourClock: false }).split('\n');
}

test('on Sunday the recap covers the week that began on Monday', () => {
  expect(listRecapLines()).toEqual([
    'Drives for Jan 11–17',
    '',
    'Tue, Jan 12',
    '5:00 PM Soccer practice drop-off (Maya): NEEDS DRIVER',
  ]);
});

test('leaves out a drive at midnight on the next Monday', () => {
  const events = [buildEvent({ start: '2027-01-18T00:00:00-06:00', end: '2027-01-18T01:00:00-06:00' })];

  expect(listRecapLines({ events })).toEqual(['Drives for Jan 11–17']);
});

test('leaves out a cancelled event', () => {
  expect(listRecapLines({ events: [buildEvent({ cancelled: true })] })).toEqual(['Drives for Jan 11–17']);
});

test('"mine" leaves out other people’s drives', () => {
  expect(listRecapLines({ driveSlots: [buildTakenSlot('user-2')] }, 'mine')).toEqual([
    'My drives for Jan 11–17',
  ]);
});

test.each([
  ['Dana', buildTakenSlot('user-1')],
  ['Sam (needs cover)', buildTakenSlot('user-2', { state: 'covering' })],
  ['Grandma Jo (unconfirmed)', buildStandInSlot('user-1')],
])('gives the driver as %s', (expected, slot) => {
  expect(listRecapLines({ driveSlots: [slot] }).at(-1)).toBe(
    `5:00 PM Soccer practice drop-off (Maya): ${expected}`,
  );
});

test('labels an estimated end as a guess', () => {
  const rows = {
    events: [buildEvent({ isEndEstimated: true })],
    driveSlots: [buildDriveSlot({ direction: 'from' })],
  };

  expect(listRecapLines(rows).at(-1)).toContain('6:30 PM (a guess)');
});

test('omits a past drive that had no driver', () => {
  expect(listRecapLines({}, 'everyone', SUNDAY_EVENING)).toEqual(['Drives for Jan 11–17']);
});

test('keeps a past drive that had a driver', () => {
  const lines = listRecapLines({ driveSlots: [buildTakenSlot('user-2')] }, 'everyone', SUNDAY_EVENING);

  expect(lines.at(-1)).toBe('5:00 PM Soccer practice drop-off (Maya): Sam');
});

test('names a kid who is in no car', () => {
  const lines = listRecapLines({ driveSlots: [buildDriveSlot({ riderKidIds: [] })] });

  expect(lines.slice(2)).toEqual(['Tue, Jan 12', 'Soccer practice drop-off: Maya needs a ride']);
});

test('names an event whose time is not set', () => {
  expect(listRecapLines({ events: [buildEvent({ isTimeTbd: true })] }).at(-1)).toBe(
    'Soccer practice: time not set',
  );
});

test('does not ask for a driver when the kid has one in another circle', () => {
  const lines = listRecapLines({
    kids: [buildKid(), buildKid({ id: 'kid-copy', circleId: 'circle-2' })],
    events: [buildEvent(), buildEvent({ id: 'event-2', circleId: 'circle-2', kidIds: ['kid-copy'] })],
    driveSlots: [
      buildTakenSlot('user-2'),
      buildDriveSlot({ id: 'slot-2', circleId: 'circle-2', eventId: 'event-2', riderKidIds: ['kid-copy'] }),
    ],
  });

  expect(lines.slice(3)).toEqual(['5:00 PM Soccer practice drop-off (Maya): Sam']);
});

test('names a week that spans two months as the Calendar does', () => {
  const recap = buildWeekRecap(buildRowView(), new Date(2027, 2, 31), 'everyone', 'user-1', MONDAY_MORNING);

  expect(recap.rangeText).toBe('Mar 29 – Apr 4');
});
