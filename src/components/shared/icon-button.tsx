import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { useStyles } from './icon-button.styles';
import { Pressable } from './pressable';
import { Text } from './text';

const MAX_BADGE_COUNT = 9;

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
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="label" color="onAccent" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
