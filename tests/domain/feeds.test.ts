import {
  formatFeedContents,
  listFailingFeeds,
  listFeedsOfFile,
  summarizeFeeds,
} from '../../src/domain/feeds/feeds';
import { buildRowView } from '../support/build-row-view';
import { buildScheduleFeed } from '../support/builders';

const NOW = new Date('2027-01-12T15:00:00Z');

test.each([
  [{ gameCount: 12, practiceCount: 20 }, '12 games, 20 practices'],
  [{ gameCount: 1, otherCount: 2 }, '1 game, 2 other events'],
  [{ otherCount: 3 }, '3 events'],
  [{}, 'No events yet'],
])('describes the counts %j as "%s"', (counts, expected) => {
  expect(formatFeedContents(buildScheduleFeed(counts))).toBe(expected);
});

test('the summary gives the oldest sync time', () => {
  const feeds = ['14:59', '14:48'].map((time) => buildScheduleFeed({ lastSyncAt: `2027-01-12T${time}:00Z` }));

  expect(summarizeFeeds(feeds, NOW)).toBe('2 feeds · synced 12 minutes ago');
});

test('a sync time ahead of the device clock reads as just now', () => {
  const feed = buildScheduleFeed({ lastSyncAt: '2027-01-12T15:03:00Z' });

  expect(summarizeFeeds([feed], NOW)).toBe('1 feed · synced just now');
});

test('the summary counts failed feeds in place of a sync time', () => {
  const feeds = [buildScheduleFeed(), buildScheduleFeed({ lastError: 'No calendar here.' })];

  expect(summarizeFeeds(feeds, NOW)).toBe('2 feeds · 1 not syncing');
});

test.each([
  ['2027-01-11T15:01:00Z', 'user-1', 0],
  ['2027-01-11T15:00:00Z', 'user-1', 1],
  ['2027-01-11T15:00:00Z', 'user-2', 0],
])('with failingSince=%s, %s has %d failing feeds', (failingSince, userId, expectedCount) => {
  const rows = buildRowView({ scheduleFeeds: [buildScheduleFeed({ failingSince })] });

  expect(listFailingFeeds(rows, userId, NOW)).toHaveLength(expectedCount);
});

test.each([
  ['School.ICS', 'user-1', 1],
  ['school (2).ics', 'user-1', 1],
  ['school (2027).ics', 'user-1', 0],
  ['school.ics', 'user-2', 0],
])('the file %s of %s matches %d uploaded feeds', (fileName, userId, expectedCount) => {
  const rows = buildRowView({ scheduleFeeds: [buildScheduleFeed({ host: null, fileName: 'school.ics' })] });

  expect(listFeedsOfFile(rows, 'circle-1', fileName, userId)).toHaveLength(expectedCount);
});
