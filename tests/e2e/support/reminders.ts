import type { Page } from '@playwright/test';
import { format } from 'date-fns';

import { evaluateFakes, resumeApp } from './device';

/**
 * Returns when the device will fire each scheduled notification, as local `yyyy-MM-dd HH:mm`. Use it in
 * `expect.poll`: a job stores reminders after the write, so each call also starts a sync.
 */
export async function listReminderTimes(page: Page): Promise<string[]> {
  await resumeApp(page);
  const timesMs = await evaluateFakes(page, ({ notifications }) =>
    notifications.scheduled.map(({ fireAt }) => fireAt.getTime()),
  );
  return timesMs.map((timeMs) => format(timeMs, 'yyyy-MM-dd HH:mm'));
}
