import { runBackgroundSync } from '../../src/background-sync';
import { buildNotification } from '../support/builders';
import { createServicesFixture } from '../support/services-fixture';
import { createGrantedAdapters, startServices } from '../support/started-services';

test('registers the background task while signed in', async () => {
  const { adapters } = await startServices();

  expect(adapters.backgroundTask.isRegistered).toBe(true);
});

test('unregisters the background task on sign-out', async () => {
  const { adapters, services } = await startServices();

  await services.signOut();

  expect(adapters.backgroundTask.isRegistered).toBe(false);
});

test('schedules a new reminder in a background launch', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T15:00:00Z') });
  const { adapters, transport } = await createServicesFixture({}, createGrantedAdapters());
  transport.publish({ notifications: [buildNotification()] });

  await runBackgroundSync({ adapters, httpClient: transport.createHttpClient() });

  expect(adapters.notifications.scheduled).toMatchObject([{ id: 'notification-1' }]);
});
