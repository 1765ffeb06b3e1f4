import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { getDefaultKidIds, type EventFormValues } from '../../domain/event-form';
import { listCircleKids } from '../../domain/people';
import { useCurrentUser } from '../../hooks/use-current-user';
import { useRows } from '../../hooks/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { CircleSelect } from '../circle/circle-select';
import { Chip, ChipMultiSelect } from '../shared';

export function EventPeopleFields({ canChangeCircle }: { canChangeCircle: boolean }): ReactElement {
  const navigation = useAppNavigation();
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
      <ChipMultiSelect
        label="Who’s going"
        hint={
          kidsField.value.length === 0 ? 'Choose a kid, so we can tell you when they need a ride.' : undefined
        }
        options={listCircleKids(rows, circleField.value).map((kid) => ({
          value: kid.id,
          label: kid.name,
          dotColor: kid.color,
        }))}
        values={kidsField.value}
        onChange={kidsField.onChange}
      >
        <Chip
          role="button"
          icon="add"
          label="Add a kid"
          onPress={() => navigation.navigate('KidEditor', { circleId: circleField.value })}
        />
      </ChipMultiSelect>
    </>
  );
}
