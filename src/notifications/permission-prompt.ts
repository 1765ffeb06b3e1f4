import type { Notification } from '../services/api/types';
import type { DeviceAdapters } from '../services/device/adapters';
import type { ConfirmOptions } from '../services/device/interaction';
import type { AppStores } from '../stores/app-stores';
import type { MutationName } from '../sync/mutations/registry';
import type { Session } from '../sync/session';

/** These prompt at once, offline too. Every other way of becoming a driver prompts when its reminder syncs. */
const PROMPTING_MUTATION_NAMES: readonly MutationName[] = [
  'takeDriveSlot',
  'acceptCoverageRequest',
  'createEvent',
];

const REASON_DIALOG: ConfirmOptions = {
  title: 'Know when it’s time to leave',
  message:
    'Thirdrow can remind you an hour before you need to leave, and tell you when a ride changes or still needs a driver.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

const EXACT_ALARM_DIALOG: ConfirmOptions = {
  title: 'Get reminders on time',
  message:
    'Android can hold a reminder for up to an hour unless you allow “Alarms & reminders” for Thirdrow.',
  confirmLabel: 'Open settings',
  cancelLabel: 'Not now',
};

interface PermissionPrompt {
  /** Gives the reason and then requests the permission, at most once for each sign-in. */
  promptIfNeeded(reminders: Notification[]): Promise<void>;
  /** Shows the system's prompt. Where alarms can be late, it then leads to the exact-alarm setting. */
  requestPermission(): Promise<void>;
}

export function createPermissionPrompt(
  { appLifecycle, dialogs, notifications }: DeviceAdapters,
  stores: AppStores,
  session: Session,
): PermissionPrompt {
  function canPrompt(): boolean {
    return (
      stores.notificationAccess.getState().permission === 'undetermined' &&
      !stores.deviceState.getState().hasAskedForNotifications &&
      stores.auth.getState().status === 'signedIn' &&
      appLifecycle.isForeground()
    );
  }

  function hasPromptingMutation(): boolean {
    return stores.mutationQueue
      .getState()
      .mutations.some(({ name }) => PROMPTING_MUTATION_NAMES.includes(name));
  }

  /** Assigning a stand-in opens a dialog of its own, which a second one would dismiss on Android. */
  function isOwnCommitment({ refId }: Notification): boolean {
    return !stores.rowView.getState().rows.getRow('driveSlots', refId)?.standInDriverId;
  }

  async function requestPermission(): Promise<void> {
    session.updateDeviceState({ hasAskedForNotifications: true });
    const permission = await notifications.requestPermission();
    stores.notificationAccess.setState({ permission });
    if (permission !== 'granted' || notifications.isDeliveryKnownExact()) return;
    if (await dialogs.confirm(EXACT_ALARM_DIALOG)) await notifications.openExactAlarmSettings();
  }

  async function promptIfNeeded(reminders: Notification[]): Promise<void> {
    if (!canPrompt() || !(reminders.some(isOwnCommitment) || hasPromptingMutation())) return;
    session.updateDeviceState({ hasAskedForNotifications: true });
    if (await dialogs.confirm(REASON_DIALOG)) await requestPermission();
  }

  return { promptIfNeeded, requestPermission };
}
