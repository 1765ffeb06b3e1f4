import { createFakeAdapters } from '../../dev/fakes';
import { createAppServices } from '../../src/app-services';
import storedDevice from '../fixtures/device-storage-v1.json';
import { TestTransport } from '../support/test-transport';

/** Starts the app on the storage that the first release wrote. docs/testing.md describes it. */
async function launchOnStoredDevice() {
  const adapters = createFakeAdapters();
  await adapters.keyValueStorage.multiSet(Object.entries(storedDevice.values));
  await adapters.secureStorage.setItem('token', storedDevice.token);
  const transport = new TestTransport();
  const services = createAppServices({ adapters, httpClient: transport.createHttpClient() });
  await services.hydrateStores();
  return { services, transport };
}

test('applies the queued write to the stored rows', async () => {
  const { services } = await launchOnStoredDevice();

  expect(services.getRows().getRow('packingItems', 'ball')?.checked).toBe(true);
});

test('does not apply the rejected write to the stored rows', async () => {
  const { services } = await launchOnStoredDevice();

  expect(services.getRows().getRow('events', 'event-1')?.title).toBe('Soccer practice');
});

test('sends only the queued write, with the stored token', async () => {
  const { services, transport } = await launchOnStoredDevice();

  await services.syncOnce();

  expect(transport.listWrites()).toMatchObject([
    { route: 'PATCH /packing-items/ball', body: { checked: true }, authorization: 'Bearer token-1' },
  ]);
});

test('keeps the rejected write with its input', async () => {
  const { services } = await launchOnStoredDevice();

  expect(services.stores.mutationQueue.getState().mutations[0]).toMatchObject({
    state: 'rejected',
    params: { eventId: 'event-1', input: { title: 'Tryouts' } },
  });
});
