import type { Page } from '@playwright/test';
import path from 'node:path';

import { markNotificationsRead } from '../../../src/services/api/notifications';
import { arrangeCircle, expect, test as e2eTest, type TestUser } from '../../e2e/support';
import type { ApiServer } from '../../e2e/support/api-server';
import { arrangeForecast, arrangePacking } from './arrange-packing';
import { arrangePeople } from './arrange-people';
import { arrangeSchedule } from './arrange-schedule';
import { arrangeSignups } from './arrange-signups';
import { captureVariants } from './capture';
import { DATASETS, NOW, type Dataset } from './datasets';

/** Leaves only the request for cover unread, as if `user` had followed the week's changes. */
async function markChangesRead(user: TestUser) {
  const notifications = await user.listRows('notifications');
  const ids = notifications.filter(({ kind }) => kind !== 'coverage_requested').map(({ id }) => id);
  await markNotificationsRead(user.send, { input: { ids } });
}

async function arrangeScenario(server: ApiServer, dataset: Dataset) {
  await arrangeForecast(server.url);
  const people = await arrangePeople(server, dataset);
  const events = await arrangeSchedule(server.url, people, dataset);
  const portalUrls = await arrangeSignups(people, dataset);
  await arrangePacking(people.dana, events.game, dataset);
  await markChangesRead(people.dana);
  return { ...people, events, portalUrls };
}

export interface CatalogOptions {
  datasetName: keyof typeof DATASETS;
}

interface WorkerFixtures extends CatalogOptions {
  /** How far the worker's server and pages are from real time. Their clock runs on from `NOW`. */
  clockOffsetMs: number;
  /** Shared by a worker's tests, so a test that writes first calls `setOffline` or `rejectWrites`. */
  scenario: Awaited<ReturnType<typeof arrangeScenario>>;
}

interface TestFixtures {
  /** A user whose circle has nothing in it. */
  newUser: TestUser;
  /** Waits until `expectedText` is visible, then saves and audits each variant of the page. */
  captureState(page: Page, stateName: string, expectedText: string | RegExp): Promise<void>;
}

export const test = e2eTest.extend<TestFixtures, WorkerFixtures>({
  datasetName: ['typical', { option: true, scope: 'worker' }],

  clockOffsetMs: [
    async ({ workerServer }, provide) => {
      await workerServer.setClock(NOW);
      await provide(NOW.getTime() - Date.now());
    },
    { scope: 'worker', auto: true },
  ],

  clockState: ({ clockOffsetMs }, provide) => provide({ offsetMs: clockOffsetMs }),

  scenario: [
    async ({ workerServer, datasetName }, provide) =>
      provide(await arrangeScenario(workerServer, DATASETS[datasetName])),
    { scope: 'worker' },
  ],

  async newUser({ createUser }, provide) {
    const user = await createUser('Dana Rivera');
    await arrangeCircle(user);
    await provide(user);
  },

  captureState: ({ datasetName }, provide, testInfo) =>
    provide(async (page, stateName, expectedText) => {
      await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      const statePath = path.join(datasetName, path.basename(testInfo.file, '.spec.ts'), stateName);
      const findings = await captureVariants(page, statePath);
      await testInfo.attach('findings', { body: JSON.stringify(findings), contentType: 'application/json' });
    }),
});
