import { expect } from '@playwright/test';
import { addWeeks, format } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { createFeed } from '../../../src/services/api/feeds';
import type * as Api from '../../../src/services/api/types';
import type { TestUser } from './test-user';

/** Returns the calendar Otters U10, with one game a week from next week. */
export function buildSeasonCalendar(gameCount: number) {
  const games = Array.from({ length: gameCount }, (_, index) => [
    'BEGIN:VEVENT',
    `UID:game-${index}`,
    `DTSTART:${format(addWeeks(new Date(), index + 1), 'yyyyMMdd')}T090000`,
    'DURATION:PT1H',
    `SUMMARY:Otters vs Team ${index + 1}`,
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'X-WR-CALNAME:Otters U10', ...games.flat(), 'END:VCALENDAR', ''].join('\r\n');
}

/** Stores `calendar` on the dev server, and returns the URL that serves it. */
export async function serveCalendar(serverUrl: string, calendar: string) {
  const url = `${serverUrl}/dev/feeds/${randomUUID()}.ics`;
  const response = await fetch(url, { method: 'PUT', body: calendar });
  if (!response.ok) throw new Error(`store calendar: status=${response.status}`);
  return url;
}

/** Adds the link for `kid`, waits for its first import, and returns the feed's id. */
export async function arrangeFeed(creator: TestUser, kid: Api.Kid, url: string) {
  const input = { id: randomUUID(), url, kidIds: [kid.id], color: '#8257DE' };
  await createFeed(creator.send, { circleId: kid.circleId, input });
  await expect
    .poll(() => creator.listRows('scheduleFeeds'))
    .toContainEqual(expect.objectContaining({ id: input.id, isSyncing: false }));
  return input.id;
}
