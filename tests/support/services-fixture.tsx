import type { ReactNode } from 'react';
import { createFakeAdapters } from '../../dev/fakes';
import { createAppServices } from '../../src/app-services';
import { AppServicesProvider } from '../../src/hooks/data/use-app-services';
import type { SyncChanges } from '../../src/services/api/types';
import { TestTransport } from './test-transport';

/** Returns services that have signed in and synced `rows`. They set no timer until `services.startSync()`. */
export async function createServicesFixture(rows: SyncChanges = {}, adapters = createFakeAdapters()) {
  const transport = new TestTransport(rows);

  /** Returns new services that share only the device with the earlier ones, as after an app restart. */
  async function launchServices() {
    const services = createAppServices({ adapters, httpClient: transport.createHttpClient() });
    await services.hydrateStores();
    return services;
  }

  const services = await launchServices();
  await services.signIn('dana@example.com', '123456');
  await services.pollChanges();

  function Wrapper({ children }: { children: ReactNode }) {
    return <AppServicesProvider services={services}>{children}</AppServicesProvider>;
  }

  return { adapters, transport, services, launchServices, wrapper: Wrapper };
}
