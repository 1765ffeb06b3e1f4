import { buildHubSummary } from '../../src/domain/hub/hub';
import type { SyncChanges } from '../../src/services/api/types';
import { buildRowView } from '../support/build-row-view';
import { buildCoverageRequest } from '../support/builders';
import {
  buildEventWithDrives,
  buildScheduleRows,
  IN_SWIM_CLUB,
  MY_DRIVE,
  parseJanuaryTime,
  SAM_DRIVE,
} from '../support/schedule-rows';

const UNANSWERED_DRIVE = { ...MY_DRIVE, isConfirmed: false };
const IN_OCTOBER = { start: '2027-10-12T22:00:00Z', end: '2027-10-12T23:00:00Z' };

/** Today's practice, with the pick-up settled. */
function buildSoccer(options: Parameters<typeof buildEventWithDrives>[3] = {}) {
  return buildEventWithDrives('Soccer', '12 17:00', '12 18:30', { from: SAM_DRIVE, ...options });
}

function buildSummary(changes: SyncChanges, now = '12 09:00') {
  return buildHubSummary(buildRowView(changes), 'user-1', parseJanuaryTime(now));
}

function listActions(changes: SyncChanges, now?: string) {
  return buildSummary(changes, now).actions.map(({ kind, id }) => `${kind}: ${id}`);
}

describe('a ride that is not settled', () => {
  test.each([
    ['open', {}],
    ['unconfirmed', { ...SAM_DRIVE, isConfirmed: false }],
    ['waiting for cover', { ...SAM_DRIVE, state: 'covering' as const }],
  ])('is an action while its drive is %s', (_, to) => {
    expect(listActions(buildScheduleRows(buildSoccer({ to })))).toEqual(['unsettledDrive: Soccer to']);
  });

  test('is an action while a kid is in no car', () => {
    const eventWithDrives = buildSoccer({ to: { riderKidIds: [] } });

    expect(listActions(buildScheduleRows(eventWithDrives))).toEqual(['unseatedKids: Soccer/to']);
  });

  test('is no action when the kid is not riding', () => {
    const eventWithDrives = buildSoccer({
      to: { riderKidIds: [] },
      notRidingKidIds: { to: ['maya'], from: [] },
    });

    expect(listActions(buildScheduleRows(eventWithDrives))).toEqual([]);
  });

  test('is no action when the event is cancelled', () => {
    expect(listActions(buildScheduleRows(buildSoccer({ cancelled: true })))).toEqual([]);
  });

  test('is no action once it has expired', () => {
    expect(listActions(buildScheduleRows(buildSoccer()), '12 17:31')).toEqual([]);
  });

  test.each([
    ['12 16:59', []],
    ['12 17:00', ['unsettledDrive: Swim to', 'unsettledDrive: Swim from']],
  ])('of my kid is an action from 48 hours before its drop-off: %s', (now, expected) => {
    expect(listActions(buildScheduleRows(buildEventWithDrives('Swim', '14 17:00', '14 18:00')), now)).toEqual(
      expected,
    );
  });

  test('of another family is no action until the day before', () => {
    const gym = buildEventWithDrives('Gym', '14 08:00', '14 09:00', { kidIds: ['zoe'] });

    expect(listActions(buildScheduleRows(gym))).toEqual([]);
  });

  test('of another family comes after my own', () => {
    const gym = buildEventWithDrives('Gym', '12 10:00', '12 11:00', { kidIds: ['zoe'], from: SAM_DRIVE });

    expect(listActions(buildScheduleRows(gym, buildSoccer()))).toEqual([
      'unsettledDrive: Soccer to',
      'unsettledDrive: Gym to',
    ]);
  });
});

describe('an event with no time', () => {
  const buildMeet = (options: Parameters<typeof buildEventWithDrives>[3]) =>
    buildScheduleRows(
      buildEventWithDrives('Meet', '16 00:00', '17 00:00', { isTimeTbd: true, type: 'game', ...options }),
    );

  test('asks its guardian to set one', () => {
    expect(listActions(buildMeet({}))).toEqual(['timeNotSet: Meet']);
  });

  test('asks nothing of another family', () => {
    expect(listActions(buildMeet({ kidIds: ['zoe'] }))).toEqual([]);
  });

  test('asks nothing unless it is a game or a practice', () => {
    expect(listActions(buildMeet({ type: 'school' }))).toEqual([]);
  });
});

describe('an event in two circles', () => {
  test('is settled by a driver in either', () => {
    expect(
      listActions(buildScheduleRows(buildSoccer(), buildSoccer({ ...IN_SWIM_CLUB, to: SAM_DRIVE }))),
    ).toEqual([]);
  });

  test('is one action while it is open in both', () => {
    expect(listActions(buildScheduleRows(buildSoccer(), buildSoccer(IN_SWIM_CLUB)))).toEqual([
      'unsettledDrive: Soccer to',
    ]);
  });

  test('stays open for a sibling who is in only one', () => {
    const eventsWithDrives = [
      buildSoccer({ kidIds: ['maya', 'leo'] }),
      buildSoccer({ ...IN_SWIM_CLUB, to: SAM_DRIVE }),
    ];

    expect(listActions(buildScheduleRows(...eventsWithDrives))).toEqual(['unsettledDrive: Soccer to']);
  });
});

describe('a coverage request', () => {
  const to = { ...SAM_DRIVE, state: 'covering' as const };
  const request = buildCoverageRequest({ driveSlotId: 'Soccer to' });
  const octoberRows = buildScheduleRows(buildSoccer({ ...IN_OCTOBER, to }));

  test('is an action however far ahead', () => {
    expect(listActions({ ...octoberRows, coverageRequests: [request] })).toEqual([
      'coverageRequest: Soccer to',
    ]);
  });

  test('is no action once I have declined it', () => {
    expect(
      listActions({ ...octoberRows, coverageRequests: [{ ...request, declinedUserIds: ['user-1'] }] }),
    ).toEqual([]);
  });

  test('is the only action for its drive', () => {
    const rows = { ...buildScheduleRows(buildSoccer({ to })), coverageRequests: [request] };

    expect(listActions(rows)).toEqual(['coverageRequest: Soccer to']);
  });
});

describe('drives that await my answer', () => {
  test('are an action however far ahead', () => {
    const eventWithDrives = buildSoccer({ ...IN_OCTOBER, to: UNANSWERED_DRIVE });

    expect(listActions(buildScheduleRows(eventWithDrives))).toEqual(['unsettledDrive: Soccer to']);
  });

  test('share one action after tomorrow', () => {
    const swim = buildEventWithDrives('Swim', '20 17:00', '20 18:00', {
      to: UNANSWERED_DRIVE,
      from: UNANSWERED_DRIVE,
    });

    expect(listActions(buildScheduleRows(buildSoccer({ to: UNANSWERED_DRIVE }), swim))).toEqual([
      'unsettledDrive: Soccer to',
      'unansweredDrives: unansweredDrives',
    ]);
  });
});

test('commitments are my next five drives', () => {
  const eventsWithDrives = ['11', '13', '14', '30'].map((day) =>
    buildEventWithDrives(day, `${day} 17:00`, `${day} 18:00`, { to: MY_DRIVE, from: MY_DRIVE }),
  );

  const { commitments } = buildSummary(buildScheduleRows(...eventsWithDrives));

  expect(commitments.map(({ id }) => id)).toEqual(['13 to', '13 from', '14 to', '14 from', '30 to']);
});

test('commitments include a drive that is months ahead', () => {
  const { commitments } = buildSummary(buildScheduleRows(buildSoccer({ ...IN_OCTOBER, to: MY_DRIVE })));

  expect(commitments.map(({ id }) => id)).toEqual(['Soccer to']);
});

test('a conflict between look-ahead events stays off the Hub', () => {
  const eventsWithDrives = ['Gym', 'Chess'].map((title) =>
    buildEventWithDrives(title, '14 17:00', '14 18:00', { kidIds: ['zoe'] }),
  );

  expect(buildSummary(buildScheduleRows(...eventsWithDrives)).conflicts).toEqual([]);
});

test('an unconfirmed drive is an action for a guardian of only the kid’s other copy', () => {
  const rows = buildScheduleRows(
    buildSoccer({ to: { ...SAM_DRIVE, isConfirmed: false } }),
    buildSoccer(IN_SWIM_CLUB),
  );
  const kids = rows.kids.map((kid) => (kid.id === 'maya' ? { ...kid, guardianUserIds: ['user-2'] } : kid));

  expect(listActions({ ...rows, kids })).toEqual(['unsettledDrive: Soccer to']);
});
