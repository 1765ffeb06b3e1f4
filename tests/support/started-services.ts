import { createFakeAdapters } from '../../dev/fakes';
import type { AppServices } from '../../src/app-services';
import type { SyncChanges, Tombstone } from '../../src/services/api/types';
import { createServicesFixture } from './services-fixture';

/** Resolves when no promise is left to run. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function createGrantedAdapters() {
  const adapters = createFakeAdapters();
  adapters.notifications.permission = 'granted';
  return adapters;
}

/** Returns running services on Jest's fake timers, at 09:00 in Chicago on the day of `buildEvent()`. */
export async function startServices(rows: SyncChanges = {}, adapters = createGrantedAdapters()) {
  jest.useFakeTimers({ now: new Date('2027-01-12T15:00:00Z') });
  const fixture = await createServicesFixture(rows, adapters);
  let services: AppServices = fixture.services;
  let stopServices = services.startSync();
  await flushPromises();

  async function pollChanges() {
    await services.pollChanges();
    await flushPromises();
  }

  async function publishRows(changes: SyncChanges, deletions: Tombstone[] = []) {
    fixture.transport.publish(changes, deletions);
    await pollChanges();
  }

  async function resumeApp() {
    adapters.appLifecycle.setForeground(false);
    adapters.appLifecycle.setForeground(true);
    await flushPromises();
  }

  async function restartApp() {
    stopServices();
    services = await fixture.launchServices();
    stopServices = services.startSync();
    await flushPromises();
  }

  return { ...fixture, pollChanges, publishRows, resumeApp, restartApp };
}
