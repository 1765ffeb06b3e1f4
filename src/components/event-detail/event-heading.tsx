import type { ReactElement } from 'react';

import type { Event, Kid } from '../../services/api/types';
import { IconTile, ItemPendingPill, KidAvatarStack, PageHeading } from '../shared';

interface EventHeadingProps {
  event: Event;
  kids: Kid[];
  scheduleText: string;
}

export function EventHeading({ event, kids, scheduleText }: EventHeadingProps): ReactElement {
  return (
    <PageHeading
      title={event.title}
      subtitle={scheduleText}
      isStruckThrough={event.cancelled}
      leading={
        kids.length > 0 ? (
          <KidAvatarStack kids={kids} size={kids.length === 1 ? 'large' : 'small'} />
        ) : (
          <IconTile icon="calendar-outline" />
        )
      }
      trailing={<ItemPendingPill itemId={event.id} />}
    />
  );
}
