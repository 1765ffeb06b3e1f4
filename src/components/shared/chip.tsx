import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './chip.styles';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** checkbox: any of several. radio: one of several. button: a suggestion. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  /** A kid's color, shown as a dot while the chip is not selected. */
  dotColor?: string;
  icon?: IconName;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  dotColor,
  icon,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const iconName = isSelected && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Pressable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {iconName && <Icon name={iconName} size={16} color={isSelected ? 'onPrimary' : 'primary'} />}
        {dotColor && !isSelected ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
        <Text
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
