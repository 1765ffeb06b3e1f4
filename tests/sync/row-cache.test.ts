import { buildEvent } from '../support/builders';
import { createServicesFixture } from '../support/services-fixture';

const events = Array.from({ length: 250 }, (_, index) => buildEvent({ id: `event-${index}` }));
const renamedEvent = buildEvent({ id: 'event-150', title: 'Scrimmage' });

async function createCacheFixture() {
  const fixture = await createServicesFixture({ events });
  const storage = fixture.adapters.keyValueStorage;
  return {
    ...fixture,
    storage,
    fillStorage() {
      storage.maxTotalLength = [...storage.values.values()].join('').length;
    },
    async queueRenameOffline() {
      fixture.transport.isReachable = false;
      fixture.services.mutate('updateEvent', { eventId: 'event-1', input: { title: 'Tryouts' } });
      await fixture.services.syncOnce();
      fixture.transport.isReachable = true;
    },
  };
}

test('restores changed and deleted rows after a restart, without a request', async () => {
  const { services, transport, launchServices } = await createCacheFixture();
  transport.publish({ events: [renamedEvent] }, [{ entityType: 'events', id: 'event-7' }]);
  await services.pollChanges();
  transport.isReachable = false;

  const rows = (await launchServices()).getRows();

  expect(rows.listRows('events')).toHaveLength(249);
  expect(rows.getRow('events', 'event-150')?.title).toBe('Scrimmage');
});

test('continues from the stored cursor after a restart', async () => {
  const { transport, launchServices } = await createCacheFixture();

  await (await launchServices()).pollChanges();

  expect(transport.requests.at(-1)?.query).toEqual({ since: '1' });
});

test('writes only the chunk of a changed row, and then the cursor', async () => {
  const { storage, transport, launchServices } = await createCacheFixture();
  const restartedServices = await launchServices();
  const multiSet = jest.spyOn(storage, 'multiSet');
  transport.publish({ events: [renamedEvent] });

  await restartedServices.pollChanges();

  expect(multiSet.mock.calls.map(([entries]) => entries.map(([key]) => key))).toEqual([
    ['cache/chunk/1'],
    ['cache/manifest'],
  ]);
});

test('writes nothing after an idle poll', async () => {
  const { services, storage } = await createCacheFixture();
  const multiSet = jest.spyOn(storage, 'multiSet');

  await services.pollChanges();

  expect(multiSet).not.toHaveBeenCalled();
});

describe.each([
  ['a truncated chunk', 'cache/chunk/1', '{"generation":1,"rows":[{"sco'],
  ['a null chunk', 'cache/chunk/1', 'null'],
  ['a chunk that holds no rows', 'cache/chunk/1', '{"generation":1,"rows":[42]}'],
  ['a truncated manifest', 'cache/manifest', '{"formatVersion":1,"val'],
  [
    'another format version',
    'cache/manifest',
    '{"formatVersion":99,"value":{"userId":"user-1","cursor":"1","chunkCount":0,"generation":1}}',
  ],
])('with %s', (_name, key, value) => {
  test('fetches and stores a fresh snapshot', async () => {
    const { storage, launchServices } = await createCacheFixture();
    storage.values.set(key, value);

    await (await launchServices()).pollChanges();

    expect((await launchServices()).getRows().listRows('events')).toHaveLength(250);
  });

  test('keeps the queue', async () => {
    const { storage, transport, launchServices, queueRenameOffline } = await createCacheFixture();
    await queueRenameOffline();
    storage.values.set(key, value);

    await (await launchServices()).syncOnce();

    expect(transport.listWrites()).toMatchObject([{ body: { title: 'Tryouts' } }]);
  });
});

test('drops a cache whose rows were written without their cursor', async () => {
  const { services, storage, transport, launchServices } = await createCacheFixture();
  const earlierManifest = String(storage.values.get('cache/manifest'));
  transport.publish({ events: [renamedEvent] });
  await services.pollChanges();
  storage.values.set('cache/manifest', earlierManifest);

  const restartedServices = await launchServices();

  expect(restartedServices.stores.confirmedRows.getState().cursor).toBeUndefined();
});

test('starts when a corrupt cache cannot be removed', async () => {
  const { storage, launchServices } = await createCacheFixture();
  storage.values.set('cache/chunk/1', 'null');
  jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('database or disk is full'));

  const restartedServices = await launchServices();

  expect(restartedServices.stores.auth.getState().status).toBe('signedIn');
});

test('shows new rows when storage is full', async () => {
  const { services, transport, fillStorage } = await createCacheFixture();
  fillStorage();
  transport.publish({ events: [buildEvent({ id: 'new-event' })] });

  await services.pollChanges();

  expect(services.getRows().listRows('events')).toHaveLength(251);
});

test('stores no later cursor over rows that it failed to store', async () => {
  const { services, storage, transport, launchServices, fillStorage } = await createCacheFixture();
  fillStorage();
  transport.publish({ events: [buildEvent({ id: 'new-event' })] });
  await services.pollChanges();
  storage.maxTotalLength = Infinity;
  transport.publish({ events: [renamedEvent] });
  await services.pollChanges();

  const restartedServices = await launchServices();
  await restartedServices.pollChanges();

  expect(restartedServices.getRows().listRows('events')).toHaveLength(251);
});

test('evicts the cache to persist the queue when storage is full', async () => {
  const { transport, launchServices, fillStorage, queueRenameOffline } = await createCacheFixture();
  fillStorage();
  await queueRenameOffline();

  await (await launchServices()).syncOnce();

  expect(transport.listWrites()).toMatchObject([{ body: { title: 'Tryouts' } }]);
});

test('reports a queue that cannot be persisted', async () => {
  const { services, storage, queueRenameOffline } = await createCacheFixture();
  storage.maxTotalLength = 0;

  await queueRenameOffline();

  expect(services.stores.syncStatus.getState().isStorageFull).toBe(true);
});

test('sends a write that cannot be persisted', async () => {
  const { services, storage, transport, queueRenameOffline } = await createCacheFixture();
  storage.maxTotalLength = 0;
  await queueRenameOffline();

  await services.syncOnce();

  expect(transport.listWrites()).toMatchObject([{ body: { title: 'Tryouts' } }]);
});
