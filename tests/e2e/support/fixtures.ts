/* eslint-disable no-empty-pattern -- Playwright requires a destructuring pattern as the first parameter. */
import { expect, test as baseTest, type BrowserContextOptions, type Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import type { FakeAdapters } from '../../../dev/fakes';
import type { UpdateAccountInput } from '../../../src/services/api/types';
import { ApiServer } from './api-server';
import { emulateSafeArea } from './device';
import { buildStorageState } from './storage-state';
import { createTestUser, generateForwardingHeaders, type TestUser } from './test-user';
import { startWebServer } from './web-server';

interface OpenAppOptions extends BrowserContextOptions {
  /** A deep link's path. */
  path?: string;
  /** Runs in the page before each start of the app, so it sees no variable of the test. */
  configureFakes?: (fakes: FakeAdapters) => void;
}

interface WorkerFixtures {
  workerServer: ApiServer;
  webUrl: string;
}

interface TestFixtures {
  server: ApiServer;
  /** How far `setClock` has moved this test from real time. */
  clockState: { offsetMs: number };
  /** Sets the server's clock and that of every page, open or not yet. They run on from `now`. */
  setClock(now: Date | string): Promise<void>;
  createUser(displayName: string, profile?: UpdateAccountInput): Promise<TestUser>;
  /** Opens a blank page in its own browser context, with its own client address. */
  openPage(options?: BrowserContextOptions): Promise<Page>;
  /** Opens the app on its own device: signed in as `user`, or signed out without one. */
  openApp(user?: TestUser, options?: OpenAppOptions): Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  workerServer: [
    async ({}, provide) => {
      const server = await ApiServer.start();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  webUrl: [
    async ({}, provide) => {
      const webServer = await startWebServer();
      await provide(webServer.url);
      webServer.stop();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, provide, testInfo) {
    workerServer.log = '';
    await provide(workerServer);
    if (testInfo.status !== 'passed') await writeFile(testInfo.outputPath('server.log'), workerServer.log);
  },

  clockState: ({}, provide) => provide({ offsetMs: 0 }),

  async setClock({ browser, server, clockState }, provide) {
    await provide(async (now) => {
      const date = new Date(now);
      clockState.offsetMs = date.getTime() - Date.now();
      await server.setClock(date);
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(date)));
    });
    await server.setClock(null);
  },

  createUser: ({ server }, provide) =>
    provide((displayName, profile) => createTestUser(server, { displayName, ...profile })),

  async openPage({ browser, server, clockState }, provide) {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];

    await provide(async (options) => {
      const context = await browser.newContext(options);
      const forwardingHeaders = generateForwardingHeaders();
      await context.route(`${server.url}/**`, (route, request) =>
        route.continue({ headers: { ...request.headers(), ...forwardingHeaders } }),
      );
      if (clockState.offsetMs !== 0) await context.clock.setSystemTime(Date.now() + clockState.offsetMs);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      pages.push(page);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  openApp: ({ openPage, server, webUrl }, provide) =>
    provide(async (user, { path = '/', configureFakes, ...contextOptions } = {}) => {
      const storageState = user && (await buildStorageState(webUrl, user));
      const page = await openPage({ storageState, ...contextOptions });
      await page.addInitScript(
        `window.testSettings = { apiUrl: '${server.url}', configureFakes: ${configureFakes} };`,
      );
      await emulateSafeArea(page);
      await page.goto(webUrl + path);
      return page;
    }),
});
