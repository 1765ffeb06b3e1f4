import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatKidNames, getInitials } from '../../domain/names';
import { useTheme } from '../../theme';
import { useStyles } from './avatar.styles';
import { Text } from './text';

const TEXT_VARIANTS = { small: 'label', medium: 'captionStrong', large: 'heading' } as const;
const MAX_STACK_LENGTH = 3;

interface AvatarProps {
  name: string;
  /** A kid's color. Adults have none, and show two initials. */
  color?: string;
  size?: keyof typeof TEXT_VARIANTS;
}

export function Avatar({ name, color, size = 'medium' }: AvatarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.avatar, styles[size], { backgroundColor: color ?? colors.primaryContainer }]}
    >
      <Text
        variant={TEXT_VARIANTS[size]}
        color={color ? 'onAccent' : 'onPrimaryContainer'}
        allowFontScaling={false}
      >
        {getInitials(name, color ? 1 : 2)}
      </Text>
    </View>
  );
}

interface KidAvatarStackProps {
  kids: readonly { id: string; name: string; color: string }[];
  size?: AvatarProps['size'];
}

export function KidAvatarStack({ kids, size = 'small' }: KidAvatarStackProps): ReactElement | null {
  const styles = useStyles();
  if (kids.length === 0) return null;
  const visibleKids = kids.length > MAX_STACK_LENGTH ? kids.slice(0, MAX_STACK_LENGTH - 1) : kids;
  const hiddenCount = kids.length - visibleKids.length;
  return (
    <View accessible role="img" aria-label={formatKidNames(kids)} style={styles.stack}>
      {visibleKids.map((kid) => (
        <View key={kid.id} style={styles.stackItem}>
          <Avatar name={kid.name} color={kid.color} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.stackItem}>
          <View style={[styles.avatar, styles[size], styles.overflow]}>
            <Text variant={TEXT_VARIANTS[size]} color="onPrimaryContainer" allowFontScaling={false}>
              +{hiddenCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
