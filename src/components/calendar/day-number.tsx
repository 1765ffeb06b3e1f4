import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { Icon, Text } from '../shared';
import { useStyles } from './day-number.styles';

/** Seven columns leave no room for larger text. */
const MAX_CELL_FONT_SCALE = 1.3;

interface DayNumberProps {
  date: Date;
  isToday: boolean;
  isDoubleBooked: boolean;
  isSelected?: boolean;
  isOutsideMonth?: boolean;
}

function getTextColor({ isSelected, isDoubleBooked, isOutsideMonth }: DayNumberProps): ColorName {
  if (isSelected) return 'onPrimary';
  if (isDoubleBooked) return 'danger';
  return isOutsideMonth ? 'textSecondary' : 'textPrimary';
}

export function DayNumber(props: DayNumberProps): ReactElement {
  const { date, isToday, isDoubleBooked, isSelected, isOutsideMonth } = props;
  const styles = useStyles();
  return (
    <View
      style={[
        styles.circle,
        isToday && styles.today,
        isDoubleBooked && styles.doubleBooked,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant={isOutsideMonth ? 'caption' : 'captionStrong'}
        color={getTextColor(props)}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {date.getDate()}
      </Text>
      {isDoubleBooked && (
        <View style={styles.badge}>
          <Icon name="alert-circle" size={14} color="danger" />
        </View>
      )}
    </View>
  );
}

export function WeekdayInitial({ date }: { date: Date }): ReactElement {
  return (
    <Text
      aria-hidden
      variant="label"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
    >
      {format(date, 'EEEEE')}
    </Text>
  );
}
