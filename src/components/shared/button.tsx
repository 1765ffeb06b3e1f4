import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme, type ColorName } from '../../theme';
import { useStyles } from './button.styles';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tonal: 'onPrimaryContainer',
  outline: 'textPrimary',
  inverse: 'inverseSurface',
  text: 'primary',
  danger: 'danger',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'medium' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Distinguishes buttons that share a label. It should start with `label`. */
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled,
  isLoading,
  'aria-label': ariaLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Pressable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant]]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={labelColor} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'captionStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}
