import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const DISABLED_OPACITY = 0.5;

interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'onPressIn' | 'onPressOut' | 'onPress'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Dims and shrinks while pressed. With reduced motion it only dims. */
export function Pressable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressedScale;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : interpolate(pressProgress.get(), [0, 1], [1, motion.pressedOpacity]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: motion.pressInMs }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: motion.pressOutMs }))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
