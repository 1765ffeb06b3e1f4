import type { Unsubscribe } from '../services/device/subscription';
import type { BackgroundTask } from '../services/device/runtime';
import type { AppStores } from '../stores/app-stores';

/** Keeps the background task registered while a user is signed in. */
export function startBackgroundRegistration(backgroundTask: BackgroundTask, stores: AppStores): Unsubscribe {
  function updateRegistration(): void {
    const { status } = stores.auth.getState();
    if (status === 'loading') return;
    const update = status === 'signedIn' ? backgroundTask.registerTask() : backgroundTask.unregisterTask();
    // The system can refuse. The task is a supplement: the server delivers what the device has not scheduled.
    update.catch(() => undefined);
  }

  updateRegistration();
  return stores.auth.subscribe(updateRegistration);
}
