import { listConflicts } from '../../src/domain/conflicts/conflicts';
import { listEntriesNearRange } from '../../src/domain/events/schedule';
import { buildRowView } from '../support/build-row-view';
import {
  buildEventWithDrives,
  buildScheduleRows,
  IN_SWIM_CLUB,
  MY_DRIVE,
  parseJanuaryTime,
  SAM_DRIVE,
} from '../support/schedule-rows';

const soccer = buildEventWithDrives('Soccer', '12 17:00', '12 18:30');

function listOverlapMinutes(...eventsWithDrives: ReturnType<typeof buildEventWithDrives>[]) {
  const [from, to] = [parseJanuaryTime('12 00:00'), parseJanuaryTime('19 00:00')];
  const entries = listEntriesNearRange(
    buildRowView(buildScheduleRows(...eventsWithDrives)),
    from,
    to,
    'user-1',
  );
  return listConflicts(entries, from, to).map((conflict) => conflict.overlapMinutes);
}

describe('events of one kid', () => {
  test('conflict for the minutes that they overlap', () => {
    expect(listOverlapMinutes(soccer, buildEventWithDrives('Math', '12 16:30', '12 17:30'))).toEqual([30]);
  });

  test('do not conflict when they only touch', () => {
    expect(listOverlapMinutes(soccer, buildEventWithDrives('Math', '12 16:00', '12 17:00'))).toEqual([]);
  });

  test('conflict with an event that began days earlier', () => {
    expect(listOverlapMinutes(soccer, buildEventWithDrives('Camp', '05 09:00', '13 12:00'))).toEqual([90]);
  });

  test('conflict in every pair when three overlap', () => {
    const eventsWithDrives = [
      buildEventWithDrives('Math', '12 16:30', '12 17:30'),
      buildEventWithDrives('Piano', '12 17:20', '12 18:00'),
    ];

    expect(listOverlapMinutes(soccer, ...eventsWithDrives)).toEqual([30, 10, 40]);
  });

  test('conflict across circles', () => {
    expect(
      listOverlapMinutes(soccer, buildEventWithDrives('Swim', '12 18:00', '12 19:00', IN_SWIM_CLUB)),
    ).toEqual([30]);
  });

  test('conflict when the kid only rides to one of them', () => {
    const gym = buildEventWithDrives('Gym', '12 18:00', '12 19:00', {
      kidIds: ['zoe'],
      to: { riderKidIds: ['zoe', 'maya'] },
    });

    expect(listOverlapMinutes(soccer, gym)).toEqual([30]);
  });

  test.each(['cancelled', 'allDay', 'isTimeTbd'])('do not conflict when one has %s set', (field) => {
    expect(
      listOverlapMinutes(soccer, buildEventWithDrives('Meet', '12 00:00', '13 00:00', { [field]: true })),
    ).toEqual([]);
  });
});

describe('copies with the same title and start', () => {
  const copy = buildEventWithDrives('SOCCER', '12 17:00', '12 18:30', IN_SWIM_CLUB);

  test('do not conflict with each other', () => {
    expect(listOverlapMinutes(soccer, copy)).toEqual([]);
  });

  test('conflict once with a third event', () => {
    expect(listOverlapMinutes(soccer, copy, buildEventWithDrives('Math', '12 16:30', '12 17:30'))).toEqual([
      30,
    ]);
  });
});

describe('events of different kids', () => {
  test('conflict when they overlap and I drive for both', () => {
    const first = buildEventWithDrives('Soccer', '12 17:00', '12 18:30', { to: MY_DRIVE });
    const second = buildEventWithDrives('Piano', '12 18:00', '12 19:00', { kidIds: ['leo'], from: MY_DRIVE });

    expect(listOverlapMinutes(first, second)).toEqual([30]);
  });

  test('do not conflict when someone else drives for one', () => {
    const first = buildEventWithDrives('Soccer', '12 17:00', '12 18:30', { to: MY_DRIVE });
    const second = buildEventWithDrives('Piano', '12 17:00', '12 18:00', { kidIds: ['leo'], to: SAM_DRIVE });

    expect(listOverlapMinutes(first, second)).toEqual([]);
  });
});

describe('my pick-up from 18:10 to 18:50 and my drop-off', () => {
  const buildPickUp = (locationText: string) =>
    buildEventWithDrives('Soccer', '12 17:00', '12 18:30', { locationText, from: MY_DRIVE });
  const buildDropOff = (locationText: string, start = '12 19:10') =>
    buildEventWithDrives('Piano', start, '12 20:00', { locationText, kidIds: ['leo'], to: MY_DRIVE });

  test('conflict when they overlap at different venues', () => {
    expect(listOverlapMinutes(buildPickUp('Juniper Park'), buildDropOff('Music school'))).toEqual([15]);
  });

  test('conflict when neither venue is known', () => {
    expect(listOverlapMinutes(buildPickUp(''), buildDropOff(''))).toEqual([15]);
  });

  test('do not conflict at one venue, however it was typed', () => {
    expect(listOverlapMinutes(buildPickUp('Juniper Park'), buildDropOff('juniper park '))).toEqual([]);
  });

  test('do not conflict when they only touch', () => {
    expect(listOverlapMinutes(buildPickUp('Juniper Park'), buildDropOff('Music school', '12 19:25'))).toEqual(
      [],
    );
  });
});
