import { showToast } from '../../components/shared/toast';
import { useDevice } from './use-device';

/** Returns a function that opens the dialer. It reports a failure in a toast and never rejects. */
export function useCallPhone(): (phone: string) => Promise<void> {
  const { linkOpener } = useDevice();
  return (phone) =>
    linkOpener.openDialer(phone).catch(() => showToast('This device can’t make calls.', 'error'));
}
