import type { FakeApi } from '../fake-api';
import { seedPacking } from './packing';
import { seedCircle } from './people';
import { seedFeed, seedLessons, seedSoccer } from './schedule';
import { seedSignups } from './signups';

/** Fills `api` with three families, through its own handlers. Every date is relative to today. */
export function seedApi(api: FakeApi, timeZone: string): void {
  const circle = seedCircle(api, timeZone);
  const feedId = seedFeed(circle);
  seedSignups(circle, feedId);
  seedPacking(circle, seedSoccer(circle));
  seedLessons(circle);
}
