import { hasFields, pickChangedFields } from '../domain/forms/changed-fields';
import type { RowView } from '../domain/row-view';
import type { DeviceAdapters } from '../services/device/adapters';
import type { AppStores } from '../stores/app-stores';
import type { AccountLocale } from '../stores/device-state-store';
import type { Mutate } from './mutation-queue';
import type { Session } from './session';

interface LocaleReporterDependencies extends Pick<Session, 'updateDeviceState'> {
  adapters: DeviceAdapters;
  stores: AppStores;
  getRows(): RowView;
  mutate: Mutate;
}

/**
 * Queues the device's time zone and clock format after sign-in, and afterwards only the one that changed
 * on this device. A value that another device stored is left alone, so two devices never alternate.
 */
export function reportDeviceLocale({
  adapters,
  stores,
  getRows,
  mutate,
  updateDeviceState,
}: LocaleReporterDependencies): void {
  const user = getRows().getRow('users', stores.auth.getState().user?.id);
  if (!user) return;

  const { timeZone, uses24HourClock } = adapters.locale.getSettings();
  const locale = { timeZone, uses24HourClock };
  const { reportedLocale } = stores.deviceState.getState();
  const deviceChanges = pickChangedFields<Partial<AccountLocale>>(reportedLocale ?? {}, locale);
  if (!hasFields(deviceChanges)) return;

  const input = pickChangedFields<Partial<AccountLocale>>(user, deviceChanges);
  if (hasFields(input)) mutate('updateAccount', { input });
  updateDeviceState({ reportedLocale: locale });
}
