import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './icon';
import { useStyles } from './status-pill.styles';
import { Text } from './text';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'small' | 'large';
}

export function StatusPill({ label, tone = 'primary', icon, size = 'small' }: StatusPillProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.pill, tone === 'neutral' && styles.outline, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant={size === 'large' ? 'heading' : 'label'}
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}
