import type { Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

interface ScreenPath {
  tabName: string;
  /** Pressed in order, starting on the tab. */
  buttonNames: (string | RegExp)[];
  expectedText: string;
}

function buildPath(
  tabName: string,
  buttonNames: ScreenPath['buttonNames'],
  expectedText: string,
): ScreenPath {
  return { tabName, buttonNames, expectedText };
}

const PRACTICE = /^Soccer practice/;
const FEEDS = /^Schedule feeds/;

/** These come before the tabs. onboarding.spec.ts has their states. */
export const ONBOARDING_SCREEN_NAMES = ['first-sync', 'profile-setup', 'sign-in', 'sign-in-code'];

/** How the scenario's Dana reaches each other screen, keyed by the screen's file name. */
export const SCREEN_PATHS = {
  hub: buildPath('Hub', [], 'Coming up'),
  conflicts: buildPath('Hub', ['double booked'], 'min overlap'),
  'week-recap': buildPath('Hub', ['Week recap'], 'Text the recap'),
  notifications: buildPath('Hub', [/^Notifications(,|$)/], 'needs cover'),
  'rotation-drives': buildPath('Hub', ['See dates'], 'Turn down any'),

  calendar: buildPath('Calendar', [], 'March 2027'),
  'event-detail': buildPath('Calendar', [PRACTICE], 'Edit riders'),
  'event-editor': buildPath('Calendar', ['New event'], 'Save event'),
  riders: buildPath('Calendar', [PRACTICE, 'Edit riders'], 'Add a car'),
  'coverage-request': buildPath('Calendar', [PRACTICE, 'Ask for cover'], 'Send request'),
  rotation: buildPath('Calendar', [PRACTICE, 'Share the driving'], 'assigned by hand'),

  signups: buildPath('Signups', [], 'Season party'),
  'signup-sheet': buildPath('Signups', ['Game-day snacks'], 'Text the link'),
  'signup-slot': buildPath('Signups', ['Game-day snacks', 'Juice boxes'], 'Signup slot'),
  'sheet-editor': buildPath('Signups', ['New sheet'], 'Save sheet'),

  packing: buildPath('Packing', [], 'Sleepover'),
  'packing-list': buildPath('Packing', ['Game bag'], 'Shin guards'),
  'packing-event-picker': buildPath('Packing', ['New packing list'], 'What’s it for?'),
  'packing-wizard': buildPath('Packing', ['New packing list', 'Soccer practice'], 'Save list'),

  circle: buildPath('Circle', [], 'Members'),
  'circle-name': buildPath('Circle', ['Rename circle'], 'Circle name'),
  'circle-setup': buildPath('Circle', ['Add another circle'], 'Create circle'),
  'kid-editor': buildPath('Circle', ['Add a kid'], 'Save kid'),
  'stand-in-editor': buildPath('Circle', ['Grandma Jo'], 'Their private link'),
  'driving-tally': buildPath('Circle', ['Driving tally'], 'This month'),
  'schedule-feeds': buildPath('Circle', [FEEDS], 'Not syncing'),
  'new-feed': buildPath('Circle', [FEEDS, 'Add a schedule'], 'Calendar link'),
  'feed-editor': buildPath('Circle', [FEEDS, 'Edit Otters'], 'Save feed'),
  'feed-link': buildPath('Circle', [FEEDS, 'Replace link'], 'Save link'),
  'season-import': buildPath('Circle', [FEEDS, 'Snack sheet'], 'game days'),

  settings: buildPath('Circle', ['Settings'], 'Free plan'),
  'profile-editor': buildPath('Circle', ['Settings', 'edit name and phone'], 'Your name'),
  'notification-settings': buildPath('Circle', ['Settings', 'Notifications'], 'These apply to email too'),
  'home-location': buildPath('Circle', ['Settings', 'Home location'], 'Home address'),
  'delete-account': buildPath('Circle', ['Settings', 'Delete account'], 'Here’s what happens'),
};

export type ScreenName = keyof typeof SCREEN_PATHS;

/** Starts on any tab. */
export async function openScreen(page: Page, screenName: ScreenName): Promise<void> {
  const { tabName, buttonNames, expectedText } = SCREEN_PATHS[screenName];
  await openTab(page, tabName);
  for (const buttonName of buttonNames) await pressButton(page, buttonName);
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
}
