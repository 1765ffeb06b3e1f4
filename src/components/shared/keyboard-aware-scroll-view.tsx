import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** The space kept under the focused input, for its hint, error or suggestions. */
const INPUT_CLEARANCE = 56;

/**
 * Scrolls the focused input into view when a KeyboardAvoidingView shortens it, which iOS does not do for a
 * multiline input. While the keyboard is open, a tap reaches a button instead of closing the keyboard.
 */
export function KeyboardAwareScrollView({
  ref,
  onLayout,
  onScroll,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    // The callback does not run for an input on another screen.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + INPUT_CLEARANCE - viewport.height;
        if (minOffset > viewport.offset) scrollViewRef.current?.scrollTo({ y: minOffset });
      },
    );
  }, []);

  // The view is shortened before this event on iOS. On Android it is shortened after it, in onLayout.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...scrollProps}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealFocusedInput();
        onLayout?.(event);
      }}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    />
  );
}
