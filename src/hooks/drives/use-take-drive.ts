import { useDevice } from '../device/use-device';
import { useMutate } from '../data/use-mutate';

export function useTakeDrive(): (driveSlotId: string) => void {
  const mutate = useMutate();
  const { haptics } = useDevice();
  return (driveSlotId) => {
    mutate('takeDriveSlot', { driveSlotId });
    haptics.playFeedback('success');
  };
}
