import { useEffect, useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance, Hero } from '../shared';
import { useStyles } from './onboarding-layout.styles';

/** The hero above a short form. It scrolls to the end when the keyboard opens, so the button stays visible. */
export function OnboardingLayout({
  heroContent,
  children,
}: PropsWithChildren<{ heroContent: ReactNode }>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollViewRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        // Android resizes the view only after keyboardDidShow.
        onLayout={() => Keyboard.isVisible() && scrollViewRef.current?.scrollToEnd()}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <Hero size="tall">{heroContent}</Hero>
        <Entrance style={styles.content}>{children}</Entrance>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
