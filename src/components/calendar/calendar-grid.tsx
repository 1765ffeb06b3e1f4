import { isSameDay, isSameMonth } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CalendarDay } from '../../domain/calendar/calendar';
import { formatDayLabel, getMarkerKey, listDayMarkers } from '../../domain/calendar/calendar-markers';
import type { Calendar } from '../../hooks/calendar/use-calendar';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { Card, Column, Icon, Pressable, Row } from '../shared';
import { useStyles } from './calendar-grid.styles';
import { DayNumber, WeekdayInitial } from './day-number';
import { MarkerIcon } from './marker-icon';
import { MarkerLegend } from './marker-legend';
import { SwipeArea } from './swipe-area';

const MAX_MARKER_COUNT = 3;

function DayCell({ day, calendar }: { day: CalendarDay; calendar: Calendar }): ReactElement {
  const styles = useStyles();
  const { today, selectedDate, period, viewer, selectDate } = calendar;
  const isToday = isSameDay(day.date, today);
  const isSelected = isSameDay(day.date, selectedDate);
  const markers = listDayMarkers(day, viewer);
  const hasOverflow = markers.length > MAX_MARKER_COUNT;
  return (
    <Pressable
      role="radio"
      aria-label={(isToday ? 'Today, ' : '') + formatDayLabel(day)}
      aria-checked={isSelected}
      onPress={() => selectDate(day.date)}
      style={styles.cell}
    >
      <DayNumber
        date={day.date}
        isToday={isToday}
        isSelected={isSelected}
        isDoubleBooked={day.conflicts.length > 0}
        isOutsideMonth={period === 'month' && !isSameMonth(day.date, selectedDate)}
      />
      <View style={styles.markers}>
        {(hasOverflow ? markers.slice(0, MAX_MARKER_COUNT - 1) : markers).map((marker) => (
          <MarkerIcon key={getMarkerKey(marker)} {...marker} />
        ))}
        {hasOverflow && <Icon name="add" size={11} color="textSecondary" />}
      </View>
    </Pressable>
  );
}

function splitIntoWeeks(days: CalendarDay[]): CalendarDay[][] {
  return Array.from({ length: days.length / daysInWeek }, (_, index) =>
    days.slice(index * daysInWeek, (index + 1) * daysInWeek),
  );
}

export function CalendarGrid({ calendar }: { calendar: Calendar }): ReactElement {
  const styles = useStyles();
  const weeks = splitIntoWeeks(calendar.days);
  const isNarrow = useIsNarrowWindow();
  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <Row gap="none">
        {weeks[0]?.map(({ date }) => (
          <Column key={date.getDay()} flex={1}>
            <WeekdayInitial date={date} />
          </Column>
        ))}
      </Row>
      <SwipeArea onSwipe={calendar.shiftPeriod}>
        <View role="radiogroup" aria-label="Day">
          {weeks.map((week, weekIndex) => (
            <Row key={weekIndex} gap="none" style={weekIndex > 0 && styles.laterWeek}>
              {week.map((day) => (
                <DayCell key={day.date.getTime()} day={day} calendar={calendar} />
              ))}
            </Row>
          ))}
        </View>
      </SwipeArea>
      <MarkerLegend />
    </Card>
  );
}
