import type { ReactElement } from 'react';

import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { useStyles } from './icon-button.styles';
import { Pressable } from './pressable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. It should include the badge's count. */
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'plain';
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const hasOutline = variant === 'outline';
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, hasOutline && styles.outline]}
    >
      <Icon name={icon} size={22} color={hasOutline ? 'textPrimary' : 'primary'} />
      <CountBadge count={badgeCount} />
    </Pressable>
  );
}
