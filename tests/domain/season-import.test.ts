import {
  getDefaultImportTarget,
  getDefaultSlotFields,
  listGameDays,
} from '../../src/domain/signups/season-import';
import { buildRowView } from '../support/build-row-view';
import { buildScheduleFeed, buildSignupSlot } from '../support/builders';
import { buildGame, buildSignupRows, MANAGED_BY_SAM } from '../support/signup-rows';

const IMPORTED_ROWS = {
  events: [buildGame('2027-01-16', { teamId: 'team-1' })],
  signupSlots: [buildSignupSlot({ eventId: '2027-01-16' })],
};

function listDates(...events) {
  return listGameDays(buildRowView({ events }), 'feed-1', 'sheet-1', new Date(2027, 0, 12)).map(
    ({ date }) => date,
  );
}

test('a doubleheader is one game day', () => {
  expect(listDates(buildGame('2027-01-16'), buildGame('2027-01-16', { id: 'second' }))).toEqual([
    '2027-01-16',
  ]);
});

test('practices and cancelled games are not game days', () => {
  expect(
    listDates(buildGame('2027-01-16', { cancelled: true }), buildGame('2027-01-17', { type: 'practice' })),
  ).toEqual([]);
});

test('a game day is the date at the venue, not on the device', () => {
  const lateGame = buildGame('2027-01-17', { start: '2027-01-17T06:30:00Z', utcOffsetMinutes: -480 });

  expect(listDates(lateGame)).toEqual(['2027-01-16']);
});

test('a second import proposes the sheet and team of the first', () => {
  const rows = buildRowView(buildSignupRows(IMPORTED_ROWS));

  expect(getDefaultImportTarget(rows, buildScheduleFeed(), 'user-1')).toMatchObject({
    sheetId: 'sheet-1',
    teamId: 'team-1',
  });
});

test('an import does not propose a sheet or team that the user cannot manage', () => {
  const rows = buildRowView(buildSignupRows({ ...IMPORTED_ROWS, ...MANAGED_BY_SAM }));

  expect(getDefaultImportTarget(rows, buildScheduleFeed(), 'user-1')).toEqual({
    sheetId: 'new-sheet',
    teamId: 'new-team',
    teamName: 'Tigers schedule',
  });
});

test('a second import proposes the label and quantity of the first', () => {
  const rows = buildRowView({
    signupSlots: [buildSignupSlot({ eventId: 'game', label: 'Oranges', needed: 3 })],
  });

  expect(getDefaultSlotFields(rows, 'sheet-1')).toEqual({ label: 'Oranges', needed: 3 });
});
