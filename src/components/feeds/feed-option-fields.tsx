import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { FeedOptionValues } from '../../domain/feeds/feed-form';
import { ColorField, KidMultiSelect } from '../shared';

/** The kids and the color, bound to the enclosing FormProvider. */
export function FeedOptionFields({ circleId }: { circleId: string }): ReactElement {
  const { field: kidsField, fieldState } = useController<FeedOptionValues, 'kidIds'>({ name: 'kidIds' });
  const { field: colorField } = useController<FeedOptionValues, 'color'>({ name: 'color' });
  return (
    <>
      <KidMultiSelect
        circleId={circleId}
        label="Whose schedule is it?"
        hint="They become riders on every upcoming event."
        error={fieldState.error?.message}
        values={kidsField.value}
        onChange={kidsField.onChange}
      />
      <ColorField value={colorField.value} onChange={colorField.onChange} />
    </>
  );
}
