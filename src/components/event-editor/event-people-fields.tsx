import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { getDefaultKidIds } from '../../domain/circles/people';
import type { EventFormValues } from '../../domain/events/event-form';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { CircleSelect, KidMultiSelect } from '../shared';

export function EventPeopleFields({ canChangeCircle }: { canChangeCircle: boolean }): ReactElement {
  const rows = useRows();
  const user = useCurrentUser();
  const { control } = useFormContext<EventFormValues>();
  const { field: circleField } = useController({ control, name: 'circleId' });
  const { field: kidsField } = useController({ control, name: 'kidIds' });

  function selectCircle(circleId: string): void {
    if (circleId === circleField.value) return;
    circleField.onChange(circleId);
    kidsField.onChange(getDefaultKidIds(rows, circleId, user.id));
  }

  return (
    <>
      {canChangeCircle && <CircleSelect circleId={circleField.value} onChange={selectCircle} />}
      <KidMultiSelect
        circleId={circleField.value}
        label="Who’s going"
        hint={
          kidsField.value.length === 0 ? 'Choose a kid, so we can tell you when they need a ride.' : undefined
        }
        values={kidsField.value}
        onChange={kidsField.onChange}
      />
    </>
  );
}
