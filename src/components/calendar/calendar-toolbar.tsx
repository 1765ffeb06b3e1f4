import type { ReactElement } from 'react';

import type { Calendar } from '../../hooks/calendar/use-calendar';
import { Button, FlexItem, IconButton, Row, SegmentedControl } from '../shared';

const PERIOD_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
] as const;

export function CalendarToolbar({ calendar }: { calendar: Calendar }): ReactElement {
  const { period, setPeriod, shiftPeriod, selectToday } = calendar;
  return (
    <Row gap="xs" justify="center" canWrap>
      <FlexItem minWidth={116}>
        <SegmentedControl label="View" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </FlexItem>
      <Row gap="none">
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={`Previous ${period}`}
          onPress={() => shiftPeriod(-1)}
        />
        <Button variant="text" label="Today" onPress={selectToday} />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={`Next ${period}`}
          onPress={() => shiftPeriod(1)}
        />
      </Row>
    </Row>
  );
}
