import { renderHook } from '@testing-library/react-native';
import { useFastPolling } from '../../src/hooks/data/use-fast-polling';
import { createServicesFixture } from '../support/services-fixture';
import { flushPromises } from '../support/started-services';

const TAKE_ROUTE = 'POST /drive-slots/drive-slot-1/take';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function startScheduler() {
  const fixture = await createServicesFixture();
  const stopServices = fixture.services.startSync();
  await flushPromises();
  const pollTimesMs: number[] = [];
  fixture.services.onPollCompleted(() => pollTimesMs.push(Date.now()));
  return { ...fixture, stopServices, pollTimesMs };
}

test('polls every 15 s in the foreground', async () => {
  const { pollTimesMs } = await startScheduler();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(pollTimesMs).toEqual([15_000, 30_000]);
});

test('polls every 5 s only while a screen asks for it', async () => {
  const { wrapper, pollTimesMs } = await startScheduler();

  const { unmount } = renderHook(() => useFastPolling(), { wrapper });
  await jest.advanceTimersByTimeAsync(10_000);
  unmount();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(pollTimesMs).toEqual([0, 5_000, 10_000, 25_000]);
});

test('does not poll in the background', async () => {
  const { adapters, pollTimesMs } = await startScheduler();

  adapters.appLifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(50_000);

  expect(pollTimesMs).toEqual([]);
});

test('polls at once on resume', async () => {
  const { adapters, pollTimesMs } = await startScheduler();
  adapters.appLifecycle.setForeground(false);

  adapters.appLifecycle.setForeground(true);
  await flushPromises();

  expect(pollTimesMs).toEqual([0]);
});

test('polls at once on reconnect', async () => {
  const { adapters, pollTimesMs } = await startScheduler();
  adapters.connectivity.setOnline(false);

  adapters.connectivity.setOnline(true);
  await flushPromises();

  expect(pollTimesMs).toEqual([0]);
});

test('polls at once after a write', async () => {
  const { services, pollTimesMs } = await startScheduler();

  services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' });
  await flushPromises();

  expect(pollTimesMs).toEqual([0]);
});

test('holds a write while offline and sends it on reconnect', async () => {
  const { adapters, services, transport } = await startScheduler();
  adapters.connectivity.setOnline(false);
  services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(transport.listWrites()).toHaveLength(0);

  adapters.connectivity.setOnline(true);
  await flushPromises();

  expect(transport.listWrites()).toHaveLength(1);
});

test('doubles the retry delay of a failing write up to 30 s', async () => {
  const { services, transport } = await startScheduler();
  const attemptTimesMs: number[] = [];
  transport.reply(TAKE_ROUTE, () => {
    attemptTimesMs.push(Date.now());
    return { status: 503 };
  });

  services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' });
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptTimesMs).toEqual([0, 1_000, 3_000, 7_000, 15_000, 31_000, 61_000, 91_000]);
});

test('sends no request after it is stopped', async () => {
  const { services, transport, stopServices } = await startScheduler();
  transport.reply(TAKE_ROUTE, 'timeout');
  services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' });
  await flushPromises();
  const requestCount = transport.requests.length;

  stopServices();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(transport.requests.slice(requestCount)).toEqual([]);
});
