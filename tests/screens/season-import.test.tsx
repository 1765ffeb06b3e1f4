import { screen } from '@testing-library/react-native';

import { buildScheduleFeed, buildSignupSlot } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { buildGame, buildSignupRows, MANAGED_BY_SAM } from '../support/signup-rows';

const NEW_GAME_BANNER = /1 new game day has no slot/;

/** January 16 was imported, January 23 was skipped, and January 30 is new. */
function buildNewGameRows(overrides = {}) {
  return buildSignupRows({
    scheduleFeeds: [buildScheduleFeed({ gameCount: 3 })],
    events: [
      buildGame('2027-01-16', { teamId: 'team-1' }),
      buildGame('2027-01-23', { teamId: 'team-1' }),
      buildGame('2027-01-30'),
    ],
    signupSlots: [buildSignupSlot({ eventId: '2027-01-16' })],
    ...overrides,
  });
}

test('excludes past days, days with a slot and unchecked days', async () => {
  const events = ['09', '16', '23', '30'].map((day) => buildGame(`2027-01-${day}`));
  const { user, transport } = await renderApp({
    rows: buildSignupRows({ scheduleFeeds: [buildScheduleFeed({ gameCount: 4 })], events }),
    route: { name: 'SeasonImport', params: { circleId: 'circle-1', sheetId: 'sheet-1' } },
  });

  await user.press(screen.getByRole('checkbox', { name: 'Sat, Jan 30' }));
  await user.press(getButton('Add 1 slot'));

  expect(transport.listRequests('POST /sheets/sheet-1/season-import')).toMatchObject([
    { body: { excludedDates: ['2027-01-16', '2027-01-30', '2027-01-09'] } },
  ]);
});

test('the Hub leads the organizer to an import of the new game only', async () => {
  const { user, transport } = await renderApp({ rows: buildNewGameRows() });

  await user.press(getButton(NEW_GAME_BANNER));
  await user.press(getButton('Add 1 slot'));

  expect(transport.listWrites()).toMatchObject([{ body: { excludedDates: ['2027-01-16', '2027-01-23'] } }]);
});

test('the organizer can skip a new game from the sheet', async () => {
  const route = { name: 'SignupSheet', params: { sheetId: 'sheet-1' } } as const;
  const { user, transport } = await renderApp({ rows: buildNewGameRows(), route });

  await user.press(getButton(NEW_GAME_BANNER));
  await user.press(screen.getByRole('checkbox', { name: /Jan 30/ }));
  await user.press(getButton('Skip the new games'));

  expect(transport.listWrites()).toMatchObject([
    { body: { excludedDates: ['2027-01-16', '2027-01-23', '2027-01-30'] } },
  ]);
});

test('a member who does not manage the sheet is not told of a new game', async () => {
  await renderApp({ rows: buildNewGameRows(MANAGED_BY_SAM) });

  expect(screen.queryByText(NEW_GAME_BANNER)).not.toBeOnTheScreen();
});
