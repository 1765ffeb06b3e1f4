import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useStyles } from './tiles.styles';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

interface DateTileProps {
  date: Date;
  /** What is shown above the day of the month. */
  caption?: 'weekday' | 'month';
  tone?: Tone;
}

export function DateTile({ date, caption = 'weekday', tone = 'primary' }: DateTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, styles.dateTile, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground} maxFontSizeMultiplier={1.4} style={styles.caption}>
        {format(date, caption === 'weekday' ? 'EEE' : 'MMM')}
      </Text>
      <Text variant="heading" color={foreground} maxFontSizeMultiplier={1.4} style={styles.day}>
        {date.getDate()}
      </Text>
    </View>
  );
}
