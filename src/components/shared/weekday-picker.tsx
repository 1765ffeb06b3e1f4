import { format, getISODay } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { setIncluded } from '../../domain/arrays';
import { listWeekDates } from '../../domain/dates';
import { useLocale } from '../../hooks/device/use-locale';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { Pressable } from './pressable';
import { Text } from './text';
import { useStyles } from './weekday-picker.styles';

interface WeekdayPickerProps {
  /** Read by screen readers. */
  label?: string;
  /** 1 is Monday. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

/** Seven days from the device's first weekday: one row of initials, or two rows in a narrow window. */
export function WeekdayPicker({
  label = 'Repeats on',
  weekdays,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const isNarrow = useIsNarrowWindow();
  return (
    <View role="group" aria-label={label} style={isNarrow ? styles.grid : styles.row}>
      {listWeekDates(new Date(), locale).map((date) => {
        const weekday = getISODay(date);
        const isSelected = weekdays.includes(weekday);

        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-label={format(date, 'EEEE')}
            aria-checked={isSelected}
            onPress={() => onChange(setIncluded(weekdays, weekday, !isSelected))}
            style={isNarrow ? styles.gridCell : styles.rowCell}
          >
            <View style={[styles.day, !isNarrow && styles.roundDay, isSelected && styles.selectedDay]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'textPrimary'}
                maxFontSizeMultiplier={1.5}
              >
                {format(date, isNarrow ? 'EEE' : 'EEEEE')}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
