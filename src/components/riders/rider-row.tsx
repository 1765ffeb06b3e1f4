import type { ReactElement } from 'react';

import { formatDriveStatus } from '../../domain/drives/drive-text';
import { countFreeSeats, formatCarName, type Seating } from '../../domain/drives/riders';
import { formatCount, joinDetails } from '../../domain/text';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useSeatingActions } from '../../hooks/drives/use-seating-actions';
import type { Kid, SetRideInput } from '../../services/api/types';
import { ActionMenuSheet, Avatar, Button, ListRow, type MenuAction } from '../shared';

type Destination = Omit<MenuAction, 'onPress'> & { input: SetRideInput };

const NEEDS_RIDE: Destination = {
  label: 'Needs a ride',
  description: 'In no car yet',
  icon: 'alert-circle-outline',
  input: { driveSlotId: null },
};
const NOT_RIDING: Destination = {
  label: 'Not riding',
  description: 'Has another way, or isn’t going',
  icon: 'walk-outline',
  input: { driveSlotId: null, isNotRiding: true },
};
const REMOVED: Destination = {
  label: 'Remove from this car',
  icon: 'remove-circle-outline',
  input: { driveSlotId: null },
};

function listCarDestinations(seating: Seating, kid: Kid): Destination[] {
  return seating.cars
    .filter((car) => countFreeSeats(car) > 0 && !car.slot.riderKidIds.includes(kid.id))
    .map((car) => ({
      label: formatCarName(seating, car),
      description: joinDetails(formatDriveStatus(car), formatCount(countFreeSeats(car), 'free seat')),
      icon: 'car-outline',
      input: { driveSlotId: car.slot.id },
    }));
}

/** Only a kid on the event can need a ride or be marked "Not riding". */
function listOtherDestinations({ event, unseatedKids, notRidingKids }: Seating, kid: Kid): Destination[] {
  if (!event.kidIds.includes(kid.id)) return [REMOVED];
  if (unseatedKids.includes(kid)) return [NOT_RIDING];
  return notRidingKids.includes(kid) ? [NEEDS_RIDE] : [NEEDS_RIDE, NOT_RIDING];
}

export function RiderRow({ seating, kid }: { seating: Seating; kid: Kid }): ReactElement {
  const menu = useDisclosure();
  const { setRide } = useSeatingActions(seating);
  const cars = listCarDestinations(seating, kid);
  const actions = [...cars, ...listOtherDestinations(seating, kid)].map(({ input, ...action }) => ({
    ...action,
    onPress: () => setRide(kid, input),
  }));
  return (
    <>
      <ListRow
        leading={<Avatar name={kid.name} color={kid.color} />}
        title={kid.name}
        action={<Button label="Move" aria-label={`Move ${kid.name}`} variant="tonal" onPress={menu.open} />}
      />
      <ActionMenuSheet
        title={`Move ${kid.name}`}
        subtitle={cars.length === 0 ? 'No other car has a free seat.' : undefined}
        actions={actions}
        isOpen={menu.isOpen}
        onClose={menu.close}
      />
    </>
  );
}
