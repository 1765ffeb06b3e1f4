import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, useTheme, type Tone } from '../../theme';
import { useStyles } from './banner.styles';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface BannerProps {
  message: string;
  detail?: string;
  icon: IconName;
  tone?: Tone;
  /** Makes the message a button with a chevron. */
  onPress?: () => void;
  /** Controls under the message. */
  children?: ReactNode;
}

export function Banner({
  message,
  detail,
  icon,
  tone = 'primary',
  onPress,
  children,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        <Text variant="captionStrong" color={foreground}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color={foreground}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={foreground} />}
    </>
  );
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {onPress ? (
        <Pressable onPress={onPress} style={styles.content}>
          {content}
        </Pressable>
      ) : (
        <View
          accessible
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.content}
        >
          {content}
        </View>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
