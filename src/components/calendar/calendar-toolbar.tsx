import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Calendar } from '../../hooks/use-calendar';
import { Button, IconButton, Row, SegmentedControl } from '../shared';
import { useStyles } from './calendar-toolbar.styles';

const PERIOD_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
] as const;

export function CalendarToolbar({ calendar }: { calendar: Calendar }): ReactElement {
  const { period, setPeriod, shiftPeriod, selectToday } = calendar;
  return (
    <Row gap="xs" justify="center" canWrap>
      <View style={useStyles().periods}>
        <SegmentedControl label="View" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </View>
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
