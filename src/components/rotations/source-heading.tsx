import type { ReactElement } from 'react';

import { formatRelativeDay } from '../../domain/dates';
import { getEventDate } from '../../domain/events/events';
import { getSourceTitle } from '../../domain/rotations/rotations';
import { useRows } from '../../hooks/data/use-rows';
import { useToday } from '../../hooks/device/use-today';
import type { Event } from '../../services/api/types';
import { IconTile, PageHeading } from '../shared';

export function SourceHeading({ lastEvent }: { lastEvent: Event }): ReactElement {
  return (
    <PageHeading
      leading={<IconTile icon="repeat" />}
      title={getSourceTitle(useRows(), lastEvent)}
      subtitle={`Last event: ${formatRelativeDay(getEventDate(lastEvent), useToday())}`}
    />
  );
}
