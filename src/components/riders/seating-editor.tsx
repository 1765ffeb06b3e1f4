import type { ReactElement } from 'react';

import { canAddCar, type Seating } from '../../domain/drives/riders';
import { canChangeDriver } from '../../domain/permissions';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { useSeatingActions } from '../../hooks/drives/use-seating-actions';
import type { Kid } from '../../services/api/types';
import { Banner, Button, Card, RowGroup, SwitchRow, Text } from '../shared';
import { CarCard } from './car-card';
import { LaterEventsButton } from './later-events-button';
import { RiderRow } from './rider-row';

interface KidGroupProps {
  title: string;
  seating: Seating;
  kids: Kid[];
  variant?: 'warning';
}

function KidGroup({ title, seating, kids, variant }: KidGroupProps): ReactElement | null {
  if (kids.length === 0) return null;
  return (
    <Card role="region" aria-label={title} variant={variant}>
      <Text role="heading" variant="bodyStrong" color={variant ?? 'textSecondary'}>
        {title}
      </Text>
      {kids.map((kid) => (
        <RiderRow key={kid.id} seating={seating} kid={kid} />
      ))}
    </Card>
  );
}

/** The cars and riders of one direction. Each change is saved at once. */
export function SeatingEditor({ seating }: { seating: Seating }): ReactElement {
  const rows = useRows();
  const user = useCurrentUser();
  const { addCar, setRideNeeded } = useSeatingActions(seating);
  const { cars, isRideNeeded, unseatedKids, notRidingKids } = seating;
  const canRemoveAllCars = cars.every(({ slot }) => canChangeDriver(rows, slot, user.id));
  return (
    <>
      <KidGroup title="Needs a ride" variant="warning" seating={seating} kids={unseatedKids} />
      {cars.map((car) => (
        <CarCard key={car.slot.id} seating={seating} car={car} />
      ))}
      {canAddCar(seating) && <Button label="Add a car" icon="add" variant="outline" onPress={addCar} />}
      {isRideNeeded && cars.length === 0 && (
        <Banner tone="warning" icon="time-outline" message="The first car appears once this syncs." />
      )}
      <KidGroup title="Not riding" seating={seating} kids={notRidingKids} />
      {canRemoveAllCars && (
        <RowGroup>
          <SwitchRow
            title="No ride needed"
            subtitle="Every kid has another way"
            icon="walk-outline"
            value={!isRideNeeded}
            onChange={(isOn) => setRideNeeded(!isOn)}
          />
        </RowGroup>
      )}
      <LaterEventsButton seating={seating} />
    </>
  );
}
