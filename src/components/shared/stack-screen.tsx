import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';
import { DoubleTapGuard } from './double-tap-guard';
import { IconButton } from './icon-button';
import { KeyboardAwareScrollView } from './keyboard-aware-scroll-view';
import { ScreenList, type ScreenListProps } from './screen-list';
import { useStyles } from './stack-screen.styles';
import { SyncBanner } from './sync-banner';
import { SyncRefreshControl } from './sync-refresh-control';
import { Text } from './text';

interface StackScreenProps extends PropsWithChildren {
  title: string;
  /** One IconButton, opposite the back button. */
  action?: ReactNode;
  /** Pinned above the bottom inset, or above the keyboard while it is open. */
  footer?: ReactNode;
  /** Enables pull to refresh. Forms leave it off. */
  isRefreshable?: boolean;
}

function StackFrame({ title, action, footer, children }: StackScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    // The keyboard covers the bottom inset, which the footer has already added.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={styles.footerContent}>{footer}</View>
          <DoubleTapGuard />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function StackContent({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={useStyles().content}>
      <SyncBanner />
      {children}
    </View>
  );
}

function useScrollPadding(hasFooter: boolean): ViewStyle {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.lg + (hasFooter ? 0 : insets.bottom),
  };
}

/** A pushed screen's layout: the header, the sync banner, `children` in a scrolling column, and the footer. */
export function StackScreen({ isRefreshable, children, ...frameProps }: StackScreenProps): ReactElement {
  const padding = useScrollPadding(Boolean(frameProps.footer));
  return (
    <StackFrame {...frameProps}>
      <KeyboardAwareScrollView
        refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
        contentContainerStyle={padding}
      >
        <StackContent>{children}</StackContent>
      </KeyboardAwareScrollView>
    </StackFrame>
  );
}

/** A StackScreen whose `children` are followed by virtualized rows. */
export function StackListScreen<Item>({
  title,
  action,
  footer,
  isRefreshable,
  children,
  ...listProps
}: StackScreenProps & ScreenListProps<Item>): ReactElement {
  const padding = useScrollPadding(Boolean(footer));
  return (
    <StackFrame title={title} action={action} footer={footer}>
      <ScreenList
        renderScrollComponent={KeyboardAwareScrollView}
        ListHeaderComponent={<StackContent>{children}</StackContent>}
        refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
        contentContainerStyle={padding}
        {...listProps}
      />
    </StackFrame>
  );
}
