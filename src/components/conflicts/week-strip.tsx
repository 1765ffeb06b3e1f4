import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';

import type { ConflictWeek } from '../../domain/conflicts/conflict-week';
import { formatLongDate, formatWeekRange } from '../../domain/dates';
import { DayNumber, WeekdayInitial } from '../calendar/day-number';
import { Card, Column, IconButton, Row, Text } from '../shared';
import { useStyles } from './week-strip.styles';

interface WeekStripProps {
  days: ConflictWeek['days'];
  weekStart: Date;
  today: Date;
  onShift: (offset: number) => void;
}

/** Shows where the week is double booked. */
export function WeekStrip({ days, weekStart, today, onShift }: WeekStripProps): ReactElement {
  return (
    <Card style={useStyles().card}>
      <Row gap="none">
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Previous week"
          isDisabled={weekStart <= today}
          onPress={() => onShift(-1)}
        />
        <Column flex={1}>
          <Text variant="bodyStrong" align="center" aria-live="polite" maxFontSizeMultiplier={1.4}>
            {formatWeekRange(weekStart)}
          </Text>
        </Column>
        <IconButton variant="plain" icon="chevron-forward" label="Next week" onPress={() => onShift(1)} />
      </Row>
      <Row gap="none">
        {days.map(({ date, isDoubleBooked }) => (
          <Column
            key={date.getDay()}
            accessible
            role="img"
            aria-label={`${formatLongDate(date)}, ${isDoubleBooked ? 'double booked' : 'no conflicts'}`}
            flex={1}
            gap="xs"
            align="center"
          >
            <WeekdayInitial date={date} />
            <DayNumber date={date} isToday={isSameDay(date, today)} isDoubleBooked={isDoubleBooked} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
