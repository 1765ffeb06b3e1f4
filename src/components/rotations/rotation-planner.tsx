import type { PropsWithChildren, ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRotationPlanner } from '../../hooks/rotations/use-rotation-planner';
import { useToday } from '../../hooks/device/use-today';
import type { RootStackParamList } from '../../navigation/routes';
import type { Event, Rotation } from '../../services/api/types';
import { Button, DateTimeRow, FieldError, Note, RejectionList, RowGroup, StackScreen } from '../shared';
import { PlanDrivers } from './plan-drivers';
import { PlanOpenDrives } from './plan-open-drives';
import { PlanStatus } from './plan-status';

interface RotationPlannerProps extends PropsWithChildren {
  params: RootStackParamList['Rotation'];
  events: Event[];
  rotation: Rotation | undefined;
}

function formatCreateLabel(driveCount: number, isOnlyDriver: boolean): string {
  if (driveCount === 0) return 'Start rotation';
  return `${isOnlyDriver ? 'Take' : 'Share'} ${formatCount(driveCount, 'drive')}`;
}

export function RotationPlanner({ params, events, rotation, children }: RotationPlannerProps): ReactElement {
  const planner = useRotationPlanner(params, events, rotation);
  const today = useToday();
  const userId = useCurrentUser().id;
  const { drivers, preview } = planner;
  const plan = drivers.length > 0 ? preview.latestResult : undefined;
  const isOnlyDriver = drivers.every((driver) => driver.userId === userId);
  return (
    <StackScreen
      title="Share the driving"
      footer={
        <>
          <PlanStatus
            preview={preview}
            hasDrivers={drivers.length > 0}
            isRebalance={rotation !== undefined}
          />
          <FieldError message={planner.applyError} />
          <Button
            label={
              rotation
                ? 'Rebalance from here'
                : formatCreateLabel(plan?.assignments.length ?? 0, isOnlyDriver)
            }
            size="large"
            isDisabled={!preview.result || preview.isOffline}
            isLoading={planner.isApplying}
            onPress={planner.applyPlan}
          />
        </>
      }
    >
      {children}
      {rotation && (
        <>
          <RejectionList itemId={rotation.id} />
          <RowGroup>
            <DateTimeRow
              label="From"
              icon="calendar-outline"
              modes={['date']}
              value={planner.fromDate}
              minimumDate={today}
              onChange={planner.setFromDate}
            />
          </RowGroup>
        </>
      )}
      <PlanDrivers
        circleId={params.circleId}
        drivers={drivers}
        totals={plan?.totals ?? []}
        onChange={planner.setDrivers}
      />
      <Note icon="hand-left-outline" text="Drives that someone took or assigned by hand stay as they are." />
      {!isOnlyDriver && (
        <Note
          icon="notifications-outline"
          text="Each driver is asked once, and confirms all their turns together."
        />
      )}
      <PlanOpenDrives driveSlotIds={plan?.openDriveSlotIds ?? []} />
      {rotation && (
        <Button
          label="Stop rotation"
          variant="dangerText"
          onPress={() => planner.stopRotation(rotation.id)}
        />
      )}
    </StackScreen>
  );
}
