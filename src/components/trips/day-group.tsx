import type { PropsWithChildren, ReactElement } from 'react';

import { formatLongDate } from '../../domain/dates';
import { Column, RowGroup, Text } from '../shared';

/** One day's rows under its date. */
export function DayGroup({ date, children }: PropsWithChildren<{ date: Date }>): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {formatLongDate(date)}
      </Text>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}
