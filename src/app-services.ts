import type { AxiosInstance } from 'axios';
import type { RowView } from './domain/row-view';
import { createNotificationService, type NotificationService } from './notifications/notification-service';
import { createConnectionError } from './services/api/api-error';
import { createRequestSender, type SendRequest } from './services/api/client';
import type { DeviceAdapters } from './services/device/adapters';
import type { Unsubscribe } from './services/device/subscription';
import { createAppStores, type AppStores } from './stores/app-stores';
import type { RejectedMutation } from './stores/mutation-queue-store';
import { startBackgroundRegistration } from './sync/background-registration';
import { createCalendarExporter, type CalendarExporter } from './sync/calendar-exporter';
import type { Subscribe } from './sync/emitter';
import { reportDeviceLocale } from './sync/locale-reporter';
import { createMutationQueue, type Mutate } from './sync/mutation-queue';
import { createPersistence } from './sync/persistence/persistence';
import { createPoller, type Poller } from './sync/poller';
import { createQueueRunner } from './sync/queue-runner';
import { startScheduler } from './sync/scheduler';
import { createSession, type Session } from './sync/session';
import { createVenueGeocoder, type VenueGeocoder } from './sync/venue-geocoder';

export interface AppDependencies {
  adapters: DeviceAdapters;
  httpClient: AxiosInstance;
}

/** The app's state and what acts on it. It does not depend on React. */
export interface AppServices extends Session, Poller {
  adapters: DeviceAdapters;
  stores: AppStores;
  calendarExporter: CalendarExporter;
  notifications: NotificationService;
  venueGeocoder: VenueGeocoder;
  getRows(): RowView;
  /** Hydrates, then polls, retries and reconciles reminders until the returned function is called. */
  startSync(): Unsubscribe;
  /** Hydrates, sends the queue, polls and updates exported entries, once and without timers. */
  syncOnce(): Promise<void>;
  mutate: Mutate;
  discardMutation(mutationId: string): void;
  onMutationRejected: Subscribe<RejectedMutation>;
  /** Runs a write that cannot be queued: after the queued ones, on which it may depend, and before a poll. */
  runOnline<Result>(write: (send: SendRequest) => Promise<Result>): Promise<Result>;
}

export function createAppServices({ adapters, httpClient }: AppDependencies): AppServices {
  const stores = createAppStores();
  const persistence = createPersistence(adapters);
  const session = createSession({
    adapters,
    stores,
    persistence,
    sendAnonymously: createRequestSender(httpClient),
  });
  const queue = createMutationQueue(stores, persistence, adapters.idGenerator);
  const poller = createPoller({ stores, persistence, queue, send: session.send });
  const queueRunner = createQueueRunner({ stores, queue, poller, send: session.send });
  const calendarExporter = createCalendarExporter(adapters, stores);
  poller.onPollCompleted(calendarExporter.reconcileEntries);
  session.onSignedOut(calendarExporter.removeAllEntries);
  const notifications = createNotificationService({ adapters, stores, session, poller });
  const mutate: Mutate = (name, params) => {
    queue.enqueue(name, params);
    void queueRunner.sendQueuedMutations();
  };
  const venueGeocoder = createVenueGeocoder({ location: adapters.location, stores, session, mutate });

  const services: AppServices = {
    ...session,
    ...poller,
    adapters,
    stores,
    calendarExporter,
    notifications,
    venueGeocoder,
    getRows: () => stores.rowView.getState().rows,
    startSync() {
      void session.hydrateStores();
      const subscriptions = [
        startScheduler({ adapters, stores, poller, queueRunner }),
        startBackgroundRegistration(adapters.backgroundTask, stores),
        notifications.startReconciling(),
        poller.onPollCompleted(() => reportDeviceLocale(services)),
        poller.onPollCompleted(venueGeocoder.runLookups),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    async syncOnce() {
      await session.hydrateStores();
      await queueRunner.sendQueuedMutations();
      await poller.pollChanges();
      // The system can suspend a background task as soon as it resolves.
      await calendarExporter.reconcileEntries();
    },
    mutate,
    discardMutation: (mutationId) => queue.remove([mutationId]),
    onMutationRejected: queueRunner.onRejected,
    async runOnline(write) {
      if (!stores.syncStatus.getState().isOnline) throw createConnectionError('isOnline=false');
      await queueRunner.sendQueuedMutations();
      const queuedCount = queue.listByState('queued').length;
      if (queuedCount > 0)
        throw createConnectionError(`queuedCount=${queuedCount} after sendQueuedMutations`);
      const result = await write(session.send);
      await poller.pollChanges();
      return result;
    },
  };
  return services;
}

const servicesByHttpClient = new WeakMap<AxiosInstance, AppServices>();

/**
 * Returns one instance for each `httpClient`. The background task can run in the process of a mounted
 * app, and two instances would overwrite each other's cache and queue.
 */
export function getAppServices(dependencies: AppDependencies): AppServices {
  const services = servicesByHttpClient.get(dependencies.httpClient) ?? createAppServices(dependencies);
  servicesByHttpClient.set(dependencies.httpClient, services);
  return services;
}
