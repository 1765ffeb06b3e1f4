import { buildEvent } from '../support/builders';
import { flushPromises, startServices } from '../support/started-services';

const COORDINATES = { lat: 41.9, lng: -87.6 };

async function startWithFailedLookup() {
  const app = await startServices({ events: [buildEvent({ locationText: 'Juniper Park' })] });
  app.adapters.location.coordinatesByAddress['Juniper Park'] = COORDINATES;
  app.adapters.location.failure = 'unavailable';
  app.services.venueGeocoder.enqueueLookup('event-1', undefined);
  await flushPromises();
  const listUpdates = () => app.transport.listBodies('PATCH /events/event-1');
  return { ...app, listUpdates };
}

test('retries a lookup after a restart, and sends its coordinates once', async () => {
  const { adapters, restartApp, pollChanges, listUpdates } = await startWithFailedLookup();
  adapters.location.failure = null;

  await restartApp();
  await pollChanges();

  expect(listUpdates()).toEqual([COORDINATES]);
});

test('keeps the coordinates that someone else stored in the meantime', async () => {
  const { adapters, publishRows, listUpdates } = await startWithFailedLookup();
  adapters.location.failure = null;

  await publishRows({ events: [buildEvent({ locationText: 'Juniper Park', lat: 42, lng: -88 })] });

  expect(listUpdates()).toEqual([]);
});

test.each([
  ['retries', 9, [COORDINATES]],
  ['drops', 10, []],
])('%s a lookup that has failed %d times', async (_outcome, failureCount, expectedUpdates) => {
  const { adapters, pollChanges, listUpdates } = await startWithFailedLookup();
  for (let attemptCount = 1; attemptCount < failureCount; attemptCount += 1) await pollChanges();
  adapters.location.failure = null;

  await pollChanges();

  expect(listUpdates()).toEqual(expectedUpdates);
});
