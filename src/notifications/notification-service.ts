import { listLocalReminders } from '../domain/notifications';
import { registerDevice, replaceReminderAcknowledgments } from '../services/api/notifications';
import type { RegisterDeviceInput, ReplaceReminderAcknowledgmentsInput } from '../services/api/types';
import type { DeviceAdapters } from '../services/device/adapters';
import type { Unsubscribe } from '../services/device/subscription';
import type { AppStores } from '../stores/app-stores';
import { hasLoadedRows } from '../stores/confirmed-rows-store';
import type { Poller } from '../sync/poller';
import type { Session } from '../sync/session';
import { createDeviceReporter } from './device-reporter';
import { createPermissionPrompt } from './permission-prompt';
import { createReminderMirror } from './reminder-mirror';

export interface NotificationService {
  /** Reconciles after every poll, row change, resume and permission change, until its result is called. */
  startReconciling(): Unsubscribe;
  /** Rereads the permission and the push token, then reconciles the device and the server. */
  refreshAccess(): Promise<void>;
  requestPermission(): Promise<void>;
}

interface NotificationDependencies {
  adapters: DeviceAdapters;
  stores: AppStores;
  session: Session;
  poller: Poller;
}

export function createNotificationService({
  adapters,
  stores,
  session,
  poller,
}: NotificationDependencies): NotificationService {
  const device = adapters.notifications;
  const mirror = createReminderMirror(device);
  const prompt = createPermissionPrompt(adapters, stores, session);
  const reportAcknowledgments = createDeviceReporter(stores, {
    getInput: getAcknowledgments,
    sendInput: (input) => replaceReminderAcknowledgments(session.send, { input }),
  });
  const reportRegistration = createDeviceReporter(stores, {
    getInput: getRegistration,
    sendInput: (input) => registerDevice(session.send, { input }),
  });

  function isGranted(): boolean {
    return stores.notificationAccess.getState().permission === 'granted';
  }

  function getAcknowledgments(): ReplaceReminderAcknowledgmentsInput | null {
    const reminders = device.isDeliveryKnownExact() ? mirror.listAccepted() : [];
    return reminders && { reminders };
  }

  /** Without the permission a push would not show, so the device unregisters and the server sends email. */
  function getRegistration(): RegisterDeviceInput | null {
    const { pushToken } = stores.notificationAccess.getState();
    return pushToken && { platform: pushToken.platform, pushToken: isGranted() ? pushToken.token : null };
  }

  async function reconcileReminders(): Promise<void> {
    const { rows } = stores.rowView.getState();
    const user = rows.getRow('users', stores.auth.getState().user?.id);
    const hasLoaded = hasLoadedRows(stores.confirmedRows.getState());
    // Until the rows and the permission are known, the scheduled reminders stay as they are.
    if (!user || !hasLoaded || !stores.notificationAccess.getState().permission) return;

    const reminders = listLocalReminders(rows, user, new Date());
    void prompt.promptIfNeeded(reminders);
    await mirror.replaceReminders(isGranted() ? reminders : []);
    await Promise.all([reportAcknowledgments(), reportRegistration()]);
  }

  async function refreshPermission(): Promise<void> {
    stores.notificationAccess.setState({ permission: await device.getPermission() });
    await reconcileReminders();
  }

  async function refreshPushToken(): Promise<void> {
    const pushToken = await device.getPushToken();
    if (!pushToken) return;
    stores.notificationAccess.setState({ pushToken });
    await reconcileReminders();
  }

  async function refreshAccess(): Promise<void> {
    // Reminders must not wait for the push token, which needs a network.
    await Promise.all([refreshPermission(), refreshPushToken()]);
  }

  function startReconciling(): Unsubscribe {
    const subscriptions = [
      poller.onPollCompleted(reconcileReminders),
      stores.rowView.subscribe(reconcileReminders),
      stores.notificationAccess.subscribe(reconcileReminders),
      session.onSignedOut(mirror.clearReminders),
      adapters.appLifecycle.subscribe((isForeground) => {
        if (isForeground) void refreshAccess();
      }),
    ];
    void refreshAccess();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { startReconciling, refreshAccess, requestPermission: prompt.requestPermission };
}
