import type { ReactElement } from 'react';

import type { Drive } from '../../domain/drives/drives';
import { listCircleKids } from '../../domain/circles/people';
import { countFreeSeats, formatCarName, formatKidSeat, type Seating } from '../../domain/drives/riders';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useRows } from '../../hooks/data/use-rows';
import { useSeatingActions } from '../../hooks/drives/use-seating-actions';
import type { Kid } from '../../services/api/types';
import { Avatar, BottomSheet, Icon, IconTile, ListRow, Note, RowGroup } from '../shared';

export function AddRiderRow({ seating, car }: { seating: Seating; car: Drive }): ReactElement | null {
  const sheet = useDisclosure();
  const { setRide } = useSeatingActions(seating);
  const kids = listCircleKids(useRows(), car.slot.circleId).filter(
    ({ id }) => !car.slot.riderKidIds.includes(id),
  );
  const carName = formatCarName(seating, car);
  if (kids.length === 0) return null;
  if (countFreeSeats(car) === 0) return <Note text="This car is full. Add a seat or another car." />;

  function addRider(kid: Kid): void {
    sheet.close();
    setRide(kid, { driveSlotId: car.slot.id });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="add" />}
        title="Add a rider"
        aria-label={`Add a rider to ${carName}`}
        titleColor="primary"
        onPress={sheet.open}
      />
      <BottomSheet title="Add a rider" subtitle={carName} isOpen={sheet.isOpen} onClose={sheet.close}>
        <RowGroup>
          {kids.map((kid) => (
            <ListRow
              key={kid.id}
              leading={<Avatar name={kid.name} color={kid.color} />}
              title={kid.name}
              subtitle={formatKidSeat(seating, kid)}
              trailing={<Icon name="add-circle-outline" size={24} />}
              onPress={() => addRider(kid)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
