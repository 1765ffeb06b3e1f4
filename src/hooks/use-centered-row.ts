import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type Ref } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a ref for the list of `items`, which scrolls `item` to its center whenever that item's index changes. */
export function useCenteredRow<Item>(items: Item[], item: Item | undefined): Ref<FlashListRef<Item>> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isAnimated = !useReducedMotion();
  const index = items.findIndex((other) => other === item);
  useEffect(() => {
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: isAnimated });
  }, [index, isAnimated]);
  return listRef;
}
