import type { ReactElement } from 'react';

import { countChangedDrives } from '../../domain/rotations/rotations';
import { formatCount } from '../../domain/text';
import type { ApiQuery } from '../../hooks/data/use-api-query';
import { useRows } from '../../hooks/data/use-rows';
import type { RotationPlan } from '../../services/api/types';
import { Banner, Button } from '../shared';

interface PlanStatusProps {
  preview: ApiQuery<RotationPlan>;
  hasDrivers: boolean;
  isRebalance: boolean;
}

function formatChangedCount(driveCount: number): string {
  if (driveCount === 0) return 'Nobody’s turns change.';
  return `${formatCount(driveCount, 'drive changes', 'drives change')} hands.`;
}

/** Says what applying the plan would do, or why there is no plan. */
export function PlanStatus({ preview, hasDrivers, isRebalance }: PlanStatusProps): ReactElement {
  const rows = useRows();
  const { result: plan, error, isOffline, retry } = preview;
  if (!hasDrivers)
    return <Banner tone="warning" icon="people-outline" message="Choose at least one driver." />;
  if (isOffline)
    return <Banner tone="warning" icon="cloud-offline-outline" message="Planning needs a connection." />;
  if (error) {
    return (
      <Banner tone="danger" icon="alert-circle-outline" message={error.message}>
        <Button label="Retry" variant="outline" onPress={retry} />
      </Banner>
    );
  }
  if (!plan) return <Banner icon="hourglass-outline" message="Working out the turns…" />;

  const openCount = plan.openDriveSlotIds.length;
  const detail = isRebalance ? formatChangedCount(countChangedDrives(rows, plan)) : undefined;
  if (openCount > 0) {
    const message = `${formatCount(openCount, 'drive stays', 'drives stay')} open.`;
    return <Banner tone="warning" icon="alert-circle-outline" message={message} detail={detail} />;
  }
  const message =
    plan.assignments.length > 0 ? 'Every drive gets a driver.' : 'No drive is open. New ones will be shared.';
  return <Banner icon="checkmark-circle-outline" message={message} detail={detail} />;
}
