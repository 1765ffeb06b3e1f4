import type { ReactElement } from 'react';

import { DrivingTally } from '../components/rotations/driving-tally';
import { RotationPlanner } from '../components/rotations/rotation-planner';
import { SourceHeading } from '../components/rotations/source-heading';
import { MissingItemScreen, Note, StackScreen } from '../components/shared';
import { canManageRotation } from '../domain/permissions';
import { findRotation, isSourceDeleted, listSourceEvents } from '../domain/rotations/rotations';
import { useCurrentUser } from '../hooks/data/use-current-user';
import { useRowSelector } from '../hooks/data/use-row-selector';
import { useRows } from '../hooks/data/use-rows';
import type { ScreenProps } from '../navigation/routes';

export function RotationScreen({ route: { params } }: ScreenProps<'Rotation'>): ReactElement {
  const rows = useRows();
  const userId = useCurrentUser().id;
  const events = useRowSelector((view) => listSourceEvents(view, params.source));
  const rotation = findRotation(rows, params.source);
  const lastEvent = events.at(-1);
  const heading = lastEvent && <SourceHeading lastEvent={lastEvent} />;

  if (isSourceDeleted(rows, params.source))
    return <MissingItemScreen itemId={params.circleId} itemName="schedule" />;
  if (rotation && !canManageRotation(rows, rotation, events, userId)) {
    return (
      <StackScreen title="Share the driving" isRefreshable>
        {heading}
        <DrivingTally circleId={params.circleId} events={events} />
        <Note
          icon="lock-closed-outline"
          text="Only the riders’ parents, the organizer and whoever started this rotation can change it."
        />
      </StackScreen>
    );
  }
  return (
    <RotationPlanner params={params} events={events} rotation={rotation}>
      {heading}
    </RotationPlanner>
  );
}
