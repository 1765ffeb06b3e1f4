import type { PropsWithChildren, ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme';

/** A drag that moves this far vertically first belongs to the screen's scroll view. */
const ACTIVATION_DISTANCE = 14;
const MIN_SWIPE_DISTANCE = 48;
/** The content follows this share of the drag, and has faded out at MAX_OFFSET. */
const DRAG_RATIO = 0.15;
const MAX_OFFSET = 48;

interface SwipeAreaProps extends PropsWithChildren {
  /** Receives 1 for a swipe to the left, and -1 for a swipe to the right. */
  onSwipe: (offset: number) => void;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offsetX.get()) / MAX_OFFSET),
    transform: [{ translateX: offsetX.get() }],
  }));

  function finishDrag(distance: number): void {
    if (Math.abs(distance) < MIN_SWIPE_DISTANCE) return offsetX.set(withTiming(0));
    const offset = -Math.sign(distance);
    onSwipe(offset);
    offsetX.set(
      withSequence(
        withTiming(offset * MAX_OFFSET, { duration: 0 }),
        withTiming(0, { duration: motion.entranceMs }),
      ),
    );
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => finishDrag(isCompleted ? translationX : 0));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
