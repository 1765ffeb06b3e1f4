import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { FeedOptionValues } from '../../domain/feed-form';
import { listCircleKids } from '../../domain/people';
import { useRows } from '../../hooks/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Chip, ChipMultiSelect, ColorField } from '../shared';

/** The kids and the color, bound to the enclosing FormProvider. */
export function FeedOptionFields({ circleId }: { circleId: string }): ReactElement {
  const navigation = useAppNavigation();
  const kids = listCircleKids(useRows(), circleId);
  const { field: kidsField, fieldState } = useController<FeedOptionValues, 'kidIds'>({ name: 'kidIds' });
  const { field: colorField } = useController<FeedOptionValues, 'color'>({ name: 'color' });
  return (
    <>
      <ChipMultiSelect
        label="Whose schedule is it?"
        hint="They become riders on every upcoming event."
        error={fieldState.error?.message}
        options={kids.map((kid) => ({ value: kid.id, label: kid.name, dotColor: kid.color }))}
        values={kidsField.value}
        onChange={kidsField.onChange}
      >
        <Chip
          role="button"
          icon="add"
          label="Add a kid"
          onPress={() => navigation.navigate('KidEditor', { circleId })}
        />
      </ChipMultiSelect>
      <ColorField value={colorField.value} onChange={colorField.onChange} />
    </>
  );
}
