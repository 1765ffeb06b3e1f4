import type { DeviceAdapters } from '../services/device/adapters';
import type { Unsubscribe } from '../services/device/subscription';
import type { AppStores } from '../stores/app-stores';
import type { Poller } from './poller';
import type { QueueRunner } from './queue-runner';

const POLL_INTERVAL_MS = 15_000;
const FAST_POLL_INTERVAL_MS = 5_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface SchedulerDependencies {
  adapters: DeviceAdapters;
  stores: AppStores;
  poller: Poller;
  queueRunner: QueueRunner;
}

/** Decides when to poll and when to retry the queue. It owns every sync timer, and its result stops them. */
export function startScheduler({
  adapters,
  stores,
  poller,
  queueRunner,
}: SchedulerDependencies): Unsubscribe {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function isActive(): boolean {
    return stores.auth.getState().status === 'signedIn' && adapters.appLifecycle.isForeground();
  }

  function restartPollTimer(): void {
    clearInterval(pollTimer);
    if (!isActive()) return;
    const isFast = stores.syncStatus.getState().fastPollingCount > 0;
    pollTimer = setInterval(poller.pollChanges, isFast ? FAST_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
  }

  function restartSync(): void {
    restartPollTimer();
    if (!isActive()) return;
    void queueRunner.sendQueuedMutations();
    void poller.pollChanges();
  }

  function scheduleRetry(failureCount: number): void {
    clearTimeout(retryTimer);
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(queueRunner.sendQueuedMutations, delayMs);
  }

  const subscriptions = [
    adapters.connectivity.subscribe((isOnline) => stores.syncStatus.setState({ isOnline })),
    adapters.appLifecycle.subscribe(restartSync),
    stores.auth.subscribe(restartSync),
    stores.syncStatus.subscribe((status, previousStatus) => {
      if (status.isOnline && !previousStatus.isOnline) restartSync();
      // The server is reachable again, so the queue need not wait for its retry timer.
      if (!status.pollError && previousStatus.pollError) void queueRunner.sendQueuedMutations();
      if (status.fastPollingCount !== previousStatus.fastPollingCount) restartPollTimer();
    }),
    queueRunner.onRetryNeeded(scheduleRetry),
  ];
  restartSync();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(pollTimer);
    clearTimeout(retryTimer);
  };
}
