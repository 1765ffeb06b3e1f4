import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '../../theme';

/** Fades and rises on mount. Reanimated skips the animation under reduced motion. */
export function Entrance({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: motion.entranceMs })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.entranceOffset }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
