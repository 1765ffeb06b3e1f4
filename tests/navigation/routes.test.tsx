import { readFileSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigation-ref';
import * as builders from '../support/builders';
import { buildCarpoolRows, buildTakenSlot } from '../support/carpool-rows';
import { renderApp } from '../support/render-app';
import { buildGame } from '../support/signup-rows';

const ROWS = buildCarpoolRows({
  series: [builders.buildSeries()],
  events: [builders.buildEvent({ seriesId: 'series-1' }), buildGame('2027-01-16')],
  driveSlots: [buildTakenSlot('user-1')],
  rotations: [builders.buildRotation()],
  scheduleFeeds: [builders.buildScheduleFeed({ gameCount: 1 })],
  teams: [builders.buildTeam()],
  signupSheets: [builders.buildSignupSheet()],
  signupSlots: [builders.buildSignupSlot()],
  claims: [builders.buildClaim()],
  notifications: [builders.buildNotification({ sendAt: '2027-01-11T15:00:00Z' })],
  packingLists: [builders.buildPackingList()],
  packingItems: [builders.buildPackingItem()],
});

const TAB_CASES = [
  ['Hub', 'Coming up'],
  ['Calendar', 'January 2027'],
  ['Signups', 'Signups'],
  ['Packing', 'Packing lists'],
  ['Circle', 'Members'],
];

const STACK_CASES = [
  ['CircleName', 'Rename circle', { circleId: 'circle-1' }],
  ['CircleSetup', 'Add a circle', {}],
  ['Conflicts', 'Conflicts', { date: '2027-01-12' }],
  ['CoverageRequest', 'Ask for cover', { driveSlotId: 'drive-slot-1' }],
  ['DeleteAccount', 'Delete account', {}],
  ['DrivingTally', 'Driving tally', { circleId: 'circle-1' }],
  ['EventDetail', 'Soccer practice', { eventId: 'event-1' }],
  ['EventEditor', 'Edit event', { eventId: 'event-1' }],
  ['FeedEditor', 'Edit feed', { feedId: 'feed-1' }],
  ['FeedLink', 'Replace link', { feedId: 'feed-1' }],
  ['HomeLocation', 'Home location', {}],
  ['KidEditor', 'Edit kid', { kidId: 'kid-1' }],
  ['NewFeed', 'Add a schedule', { circleId: 'circle-1' }],
  ['NotificationSettings', 'Notification settings', {}],
  ['Notifications', 'Notifications', {}],
  ['PackingEventPicker', 'What’s it for?', {}],
  ['PackingList', 'Soccer bag', { listId: 'packing-list-1' }],
  ['PackingWizard', 'New packing list', { eventId: 'event-1' }],
  ['ProfileEditor', 'Name and phone', {}],
  ['Riders', 'Riders', { eventId: 'event-1', direction: 'to' }],
  ['Rotation', 'Who drives', { circleId: 'circle-1', source: { seriesId: 'series-1' } }],
  ['RotationDrives', 'Your turns', { rotationId: 'rotation-1' }],
  ['ScheduleFeeds', 'Schedule feeds', { circleId: 'circle-1' }],
  ['SeasonImport', '1 game day', { circleId: 'circle-1' }],
  ['Settings', 'Settings', {}],
  ['SheetEditor', 'Edit sheet', { sheetId: 'sheet-1' }],
  ['SignupSheet', 'Game snacks', { sheetId: 'sheet-1' }],
  ['SignupSlot', 'Snacks', { slotId: 'signup-slot-1' }],
  ['StandInEditor', 'Edit stand-in', { standInDriverId: 'stand-in-1' }],
  ['WeekRecap', 'Week recap', {}],
];

async function renderFailedFirstSync() {
  const { services, transport } = await renderApp({ isSignedIn: false });
  transport.reply('GET /sync', 'networkError');
  await act(() => services.signIn('dana@example.com', '123456'));
}

const CODE_ROUTE = { name: 'SignInCode', params: { email: 'dana@example.com' } };

const ONBOARDING_CASES = [
  ['SignIn', 'Sign in or sign up', () => renderApp({ isSignedIn: false })],
  ['SignInCode', 'Check your email', () => renderApp({ isSignedIn: false, route: CODE_ROUTE })],
  [
    'ProfileSetup',
    'About you',
    () => renderApp({ rows: { users: [builders.buildUser({ displayName: '' })] } }),
  ],
  ['FirstSync', 'Your week', renderFailedFirstSync],
];

function listRouteNames(navigatorFileName: string) {
  const source = readFileSync(`src/navigation/${navigatorFileName}`, 'utf8');
  return Array.from(source.matchAll(/\.Screen\s+name="(\w+)"/g), ([, name]) => name);
}

/** A browser shows such a string, but on a phone it is an error. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

async function expectRenderedRoute(name: string, heading: string) {
  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe(name);
  expect(listStringsOutsideText(screen.root)).toEqual([]);
}

test('every route has a case', () => {
  const routeNames = [...listRouteNames('root-stack.tsx'), ...listRouteNames('tab-navigator.tsx')];
  const caseNames = [...TAB_CASES, ...STACK_CASES, ...ONBOARDING_CASES].map(([name]) => name);

  expect(routeNames.sort()).toEqual(['Tabs', ...caseNames].sort());
});

test.each(TAB_CASES)('the %s tab renders "%s"', async (name, heading) => {
  await renderApp({ rows: ROWS, route: { name: 'Tabs', params: { screen: name } } });

  await expectRenderedRoute(name, heading);
});

test.each(STACK_CASES)('%s renders "%s"', async (name, heading, params) => {
  await renderApp({ rows: ROWS, route: { name, params } });

  await expectRenderedRoute(name, heading);
});

test.each(ONBOARDING_CASES)('%s renders "%s"', async (name, heading, renderStage) => {
  await renderStage();

  await expectRenderedRoute(name, heading);
});
