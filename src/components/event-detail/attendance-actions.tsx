import type { ReactElement } from 'react';

import { getAttendanceOptions } from '../../domain/events/attendance';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { useNow } from '../../hooks/device/use-now';
import type { Event } from '../../services/api/types';
import { ButtonRow } from '../shared';
import { AddKidButton } from './add-kid-button';
import { RemoveKidButton } from './remove-kid-button';

/** Puts the user's kids on an event of other families, or takes them off. */
export function AttendanceActions({ event }: { event: Event }): ReactElement | null {
  const { addableKids, removableKids } = getAttendanceOptions(
    useRows(),
    event,
    useCurrentUser().id,
    useNow(),
  );
  if (addableKids.length === 0 && removableKids.length === 0) return null;
  return (
    <ButtonRow>
      {removableKids.map((kid) => (
        <RemoveKidButton key={kid.id} event={event} kid={kid} />
      ))}
      {addableKids.map((kid) => (
        <AddKidButton key={kid.id} event={event} kid={kid} />
      ))}
    </ButtonRow>
  );
}
