import type { ReactElement } from 'react';

import type { Drive } from '../../domain/drives/drives';
import { formatCarName, formatSeatUsage, listSeatCounts, type Seating } from '../../domain/drives/riders';
import { canChangeDriver } from '../../domain/permissions';
import { formatCount } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { useSeatingActions } from '../../hooks/drives/use-seating-actions';
import { DriveStatusPill } from '../drives/drive-status-pill';
import { Button, Card, Divider, IconTile, ListRow, PickerField, RejectionList } from '../shared';
import { AddRiderRow } from './add-rider-row';
import { RiderRow } from './rider-row';

export function CarCard({ seating, car }: { seating: Seating; car: Drive }): ReactElement {
  const { setSeats, removeCar } = useSeatingActions(seating);
  const { slot, riders } = car;
  const carName = formatCarName(seating, car);
  const canRemove = canChangeDriver(useRows(), slot, useCurrentUser().id) && seating.cars.length > 1;
  return (
    <Card role="region" aria-label={carName}>
      <ListRow
        leading={<IconTile icon="car" />}
        title={carName}
        subtitle={formatSeatUsage(car)}
        trailing={<DriveStatusPill drive={car} />}
      />
      <RejectionList itemId={slot.id} />
      <Divider />
      {riders.map((kid) => (
        <RiderRow key={kid.id} seating={seating} kid={kid} />
      ))}
      <AddRiderRow seating={seating} car={car} />
      <PickerField
        label="Seats, not counting the driver"
        options={listSeatCounts(car).map((value) => ({ value, label: formatCount(value, 'seat') }))}
        value={slot.seats}
        onChange={(seats) => setSeats(car, seats)}
      />
      {canRemove && (
        <Button
          label={`Remove ${carName}`}
          icon="trash-outline"
          variant="dangerText"
          onPress={() => removeCar(car)}
        />
      )}
    </Card>
  );
}
