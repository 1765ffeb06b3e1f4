import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge, Pressable, Text } from '../components/shared';
import { useTheme } from '../theme';
import { useStyles } from './tab-bar.styles';

const ICON_SIZE = 22;

/** Replaces the library's bar, whose fixed height clips enlarged text. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'textSecondary';
        const {
          tabBarIcon,
          tabBarBadge = 0,
          tabBarAccessibilityLabel = name,
        } = descriptors[key]?.options ?? {};
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={tabBarAccessibilityLabel}
            aria-selected={isFocused}
            onPress={() => {
              // useScrollToTop listens for this event.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name, params);
            }}
            style={styles.tab}
          >
            <View style={[styles.indicator, isFocused && styles.focusedIndicator]}>
              {tabBarIcon?.({ focused: isFocused, color: colors[color], size: ICON_SIZE })}
              <CountBadge count={Number(tabBarBadge)} />
            </View>
            <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
