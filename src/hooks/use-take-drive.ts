import { useDevice } from './use-device';
import { useMutate } from './use-mutate';

export function useTakeDrive(): (driveSlotId: string) => void {
  const mutate = useMutate();
  const { haptics } = useDevice();
  return (driveSlotId) => {
    mutate('takeDriveSlot', { driveSlotId });
    haptics.playFeedback('success');
  };
}
