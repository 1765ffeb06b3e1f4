import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance } from './entrance';
import { Hero, HeroTitle, type HeroSize, type HeroTitleProps } from './hero';
import { ScreenList, type ScreenListProps } from './screen-list';
import { SyncBanner } from './sync-banner';
import { SyncRefreshControl } from './sync-refresh-control';
import { useStyles } from './tab-screen.styles';

const STATUS_BAR_FADE_DISTANCE = 24;

type TabScreenProps = PropsWithChildren<HeroTitleProps & { heroSize?: HeroSize }>;
type ScrollProps = Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'refreshControl' | 'contentContainerStyle'
>;

/** Covers the status bar once the hero scrolls, so that content never shows under the clock. */
function TabFrame({
  renderScrollView,
}: {
  renderScrollView: (scrollProps: ScrollProps) => ReactElement;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max(scrollOffset.get() / STATUS_BAR_FADE_DISTANCE, 0), 1),
  }));
  return (
    <View style={styles.screen}>
      {renderScrollView({
        onScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
        scrollEventThrottle: 16,
        refreshControl: <SyncRefreshControl progressViewOffset={insets.top} />,
        contentContainerStyle: styles.scrollContent,
      })}
      <Animated.View style={[styles.statusBarCover, { height: insets.top }, fadeStyle]} />
    </View>
  );
}

function TabContent({ heroSize = 'compact', children, ...titleProps }: TabScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.hero}>
        <Hero size={heroSize}>
          <HeroTitle {...titleProps} />
        </Hero>
      </View>
      <Entrance style={styles.content}>
        <SyncBanner />
        {children}
      </Entrance>
    </>
  );
}

/** A tab's layout: the hero, the sync banner, `children` in a column, and pull to refresh. */
export function TabScreen(props: TabScreenProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <TabFrame
      renderScrollView={(scrollProps) => (
        <ScrollView ref={scrollViewRef} {...scrollProps}>
          <TabContent {...props} />
        </ScrollView>
      )}
    />
  );
}

/** A TabScreen whose `children` are followed by virtualized rows. */
export function TabListScreen<Item>({
  overline,
  title,
  actions,
  heroSize,
  children,
  ...listProps
}: TabScreenProps & Omit<ScreenListProps<Item>, 'listRef'>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const header = (
    <TabContent overline={overline} title={title} actions={actions} heroSize={heroSize}>
      {children}
    </TabContent>
  );
  return (
    <TabFrame
      renderScrollView={(scrollProps) => (
        <ScreenList listRef={listRef} ListHeaderComponent={header} {...scrollProps} {...listProps} />
      )}
    />
  );
}
