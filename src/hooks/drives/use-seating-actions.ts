import { DIRECTION_LABELS, formatRiderNames } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { formatCarName, type Seating } from '../../domain/drives/riders';
import type { Kid, SetRideInput } from '../../services/api/types';
import { useConfirm } from '../device/use-confirm';
import { useDevice } from '../device/use-device';
import { useMutate } from '../data/use-mutate';

interface SeatingActions {
  setRide: (kid: Kid, input: SetRideInput) => void;
  setSeats: (car: Drive, seats: number) => void;
  addCar: () => void;
  removeCar: (car: Drive) => void;
  setRideNeeded: (isRideNeeded: boolean) => void;
}

function describeCarRemoval(car: Drive): string {
  const sentences = [
    car.driverName && `${car.isMine ? 'You' : car.driverName} will no longer drive.`,
    car.riders.length > 0 ? `${formatRiderNames(car)} will need a ride.` : 'It has no riders.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function useSeatingActions(seating: Seating): SeatingActions {
  const mutate = useMutate();
  const confirm = useConfirm();
  const { idGenerator } = useDevice();
  const { direction } = seating;
  const eventId = seating.event.id;

  return {
    setRide: (kid, input) => mutate('setRide', { eventId, direction, kidId: kid.id, input }),
    setSeats: ({ slot }, seats) => mutate('updateDriveSlot', { driveSlotId: slot.id, input: { seats } }),
    addCar: () => mutate('createDriveSlot', { eventId, input: { id: idGenerator.generateId(), direction } }),
    removeCar(car) {
      const title = `Remove ${formatCarName(seating, car)}?`;
      void confirm({ title, message: describeCarRemoval(car), confirmLabel: 'Remove' }, () =>
        mutate('deleteDriveSlot', { driveSlotId: car.slot.id }),
      );
    },
    setRideNeeded(isRideNeeded) {
      const saveChange = (): void => mutate('setRideNeeded', { eventId, direction, input: { isRideNeeded } });
      const dialog = {
        title: `No ${DIRECTION_LABELS[direction].toLowerCase()} needed?`,
        message: 'Its cars and drivers are removed, for every kid on this event.',
        confirmLabel: 'No ride needed',
      };
      if (isRideNeeded) saveChange();
      else void confirm(dialog, saveChange);
    },
  };
}
