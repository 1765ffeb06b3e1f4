import type { ReactElement } from 'react';

import { getRotationDriverId, listCircleDrivers } from '../../domain/rotations/rotation-drivers';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { RotationDriver, RotationTotal } from '../../services/api/types';
import { Button, RowGroup, SectionHeader } from '../shared';
import { DriveCountLegend } from './drive-count-bar';
import { PlanDriverRow } from './plan-driver-row';

interface PlanDriversProps {
  circleId: string;
  drivers: RotationDriver[];
  totals: RotationTotal[];
  onChange: (drivers: RotationDriver[]) => void;
}

export function PlanDrivers({ circleId, drivers, totals, onChange }: PlanDriversProps): ReactElement {
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const circleDrivers = listCircleDrivers(useRows(), circleId, userId);
  const driversById = new Map(drivers.map((driver) => [getRotationDriverId(driver), driver]));
  const maxTotal = Math.max(0, ...totals.map((total) => total.existingCount + total.plannedCount));
  const isOnlyDriver = drivers.length === 1 && driversById.has(userId);

  function replaceDriver(driverId: string, driver: RotationDriver | undefined): void {
    onChange(circleDrivers.flatMap(({ id }) => (id === driverId ? driver : driversById.get(id)) ?? []));
  }

  return (
    <>
      <SectionHeader
        title="Who drives"
        action={
          isOnlyDriver ? undefined : { label: 'I always drive this', onPress: () => onChange([{ userId }]) }
        }
      />
      <RowGroup>
        {circleDrivers.map((circleDriver) => (
          <PlanDriverRow
            key={circleDriver.id}
            circleDriver={circleDriver}
            driver={driversById.get(circleDriver.id)}
            total={totals.find(({ driverId }) => driverId === circleDriver.id)}
            maxTotal={maxTotal}
            onChange={(driver) => replaceDriver(circleDriver.id, driver)}
          />
        ))}
        <Button
          label="Add a stand-in"
          icon="add"
          variant="text"
          onPress={() => navigation.navigate('StandInEditor', { circleId })}
        />
      </RowGroup>
      {totals.some((total) => total.existingCount > 0) && (
        <DriveCountLegend existing="Already theirs" planned="This plan" />
      )}
    </>
  );
}
