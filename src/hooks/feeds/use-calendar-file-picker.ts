import { showToast } from '../../components/shared/toast';
import type { PickedDocument } from '../../services/device/interaction';
import { useDevice } from '../device/use-device';

// The server's limit. Checking it here saves uploading a video that was picked by mistake.
const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** Returns a function that resolves to the picked file, or to null after a cancellation or an error toast. */
export function useCalendarFilePicker(): () => Promise<PickedDocument | null> {
  const { documentPicker } = useDevice();
  return async () => {
    try {
      const file = await documentPicker.pickDocument();
      if ((file?.sizeBytes ?? 0) <= MAX_FILE_BYTES) return file;
      showToast('That file is over 10 MB. Choose a calendar file that ends in .ics.', 'error');
    } catch {
      showToast('We couldn’t open that file. Try again.', 'error');
    }
    return null;
  };
}
