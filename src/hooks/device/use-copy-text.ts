import { showToast } from '../../components/shared/toast';
import { useDevice } from './use-device';

/** Returns a function that copies `text`, and reports the result in a toast that names it by `label`. */
export function useCopyText(): (text: string, label: string) => void {
  const { clipboard } = useDevice();
  return (text, label) => {
    clipboard.copyText(text).then(
      () => showToast(`${label} copied`),
      () => showToast(`We couldn’t copy the ${label.toLowerCase()}.`, 'error'),
    );
  };
}
