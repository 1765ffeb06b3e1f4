import type { ReactElement } from 'react';

import {
  buildRotationDriver,
  formatDriverConstraints,
  type CircleDriver,
} from '../../domain/rotations/rotation-drivers';
import { formatCount, joinDetails } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useDisclosure } from '../../hooks/use-disclosure';
import type { RotationDriver, RotationTotal } from '../../services/api/types';
import { Checkbox, Column, IconButton, Row } from '../shared';
import { AvailabilitySheet } from './availability-sheet';
import { DriveCountBar } from './drive-count-bar';

interface PlanDriverRowProps {
  circleDriver: CircleDriver;
  /** Undefined while they are not in the rotation. */
  driver: RotationDriver | undefined;
  /** Undefined until a preview includes them. */
  total: RotationTotal | undefined;
  maxTotal: number;
  onChange: (driver: RotationDriver | undefined) => void;
}

function formatTotal({ existingCount, plannedCount }: RotationTotal): string {
  return formatCount(plannedCount, 'drive') + (existingCount > 0 ? ` + ${existingCount} already` : '');
}

export function PlanDriverRow({
  circleDriver,
  driver,
  total,
  maxTotal,
  onChange,
}: PlanDriverRowProps): ReactElement {
  const sheet = useDisclosure();
  const isCurrentUser = circleDriver.id === useCurrentUser().id;
  const question = `When can ${isCurrentUser ? 'you' : circleDriver.name} drive?`;
  return (
    <>
      <Row gap="xs">
        <Column flex={1}>
          <Checkbox
            label={isCurrentUser ? 'You' : circleDriver.name}
            subtitle={
              driver
                ? joinDetails(total && formatTotal(total), formatDriverConstraints(driver))
                : joinDetails(circleDriver.isStandIn && 'Stand-in')
            }
            isChecked={driver !== undefined}
            onChange={(isChecked) => onChange(isChecked ? buildRotationDriver(circleDriver) : undefined)}
          />
        </Column>
        {driver && <IconButton icon="options-outline" label={question} onPress={sheet.open} />}
      </Row>
      {driver && (
        <>
          <DriveCountBar
            existingCount={total?.existingCount ?? 0}
            plannedCount={total?.plannedCount ?? 0}
            maxTotal={maxTotal}
          />
          <AvailabilitySheet sheet={sheet} title={question} driver={driver} onChange={onChange} />
        </>
      )}
    </>
  );
}
