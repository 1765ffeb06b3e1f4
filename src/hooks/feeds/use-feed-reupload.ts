import { showToast } from '../../components/shared/toast';
import { buildFileUpdateDialog } from '../../domain/feeds/feed-form';
import { uploadFeed } from '../../services/api/feeds';
import type { ScheduleFeed } from '../../services/api/types';
import { useCalendarFilePicker } from './use-calendar-file-picker';
import { useConfirm } from '../device/use-confirm';
import { useOnlineAction } from '../data/use-online-action';

interface FeedReupload {
  uploadAgain: () => void;
  isUploading: boolean;
}

/** A file with another name needs confirmation, because the wrong one would cancel the feed's future events. */
export function useFeedReupload({ id, circleId, name, fileName, kidIds, color }: ScheduleFeed): FeedReupload {
  const confirm = useConfirm();
  const pickCalendarFile = useCalendarFilePicker();
  const { run, isRunning } = useOnlineAction(uploadFeed);

  async function uploadFile(file: Blob): Promise<void> {
    const outcome = await run({ circleId, input: { id, kidIds, color, file } });
    if (outcome.ok) showToast('Schedule updated');
    else showToast(outcome.error.message, 'error');
  }

  async function uploadAgain(): Promise<void> {
    const file = await pickCalendarFile();
    if (!file) return;
    if (file.name === fileName) return uploadFile(file.formDataValue);
    return confirm(buildFileUpdateDialog(name, file.name), () => uploadFile(file.formDataValue));
  }

  return { uploadAgain, isUploading: isRunning };
}
