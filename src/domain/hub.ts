import { addDays, startOfDay } from 'date-fns';

import { listDrivesInRange, type Drive } from './drives';
import type { RowView } from './row-view';

/** Today and tomorrow. */
const ACTION_DAY_COUNT = 2;
const WEEK_DAY_COUNT = 7;
const COMMITMENT_DAY_COUNT = 60;
const MAX_COMMITMENT_COUNT = 5;

export interface HubSummary {
  openDrives: Drive[];
  commitments: Drive[];
  weekDrives: Drive[];
}

export function buildHubSummary(rows: RowView, userId: string, now: Date): HubSummary {
  const today = startOfDay(now);
  const drives = listDrivesInRange(rows, now, addDays(today, COMMITMENT_DAY_COUNT), userId);
  const listDrivesWithin = (dayCount: number): Drive[] =>
    drives.filter((drive) => drive.arriveAt < addDays(today, dayCount));
  return {
    openDrives: listDrivesWithin(ACTION_DAY_COUNT).filter(
      (drive) => drive.status === 'open' && drive.riders.length > 0,
    ),
    commitments: drives.filter((drive) => drive.isMine).slice(0, MAX_COMMITMENT_COUNT),
    weekDrives: listDrivesWithin(WEEK_DAY_COUNT),
  };
}
