import { format, getISODay } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { setIncluded } from '../../domain/arrays';
import { listWeekDates } from '../../domain/dates';
import { useLocale } from '../../hooks/device/use-locale';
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

/** One row of seven days at any screen width, from the device's first weekday. */
export function WeekdayPicker({
  label = 'Repeats on',
  weekdays,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  return (
    <View role="group" aria-label={label} style={styles.row}>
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
            style={styles.touchTarget}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'textPrimary'}
                maxFontSizeMultiplier={1.5}
              >
                {format(date, 'EEEEE')}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
