import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

/** The list props that the list screens accept. `emptyState` shows while `data` is empty. */
export interface ScreenListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'extraData'
  | 'ItemSeparatorComponent'
  | 'ListFooterComponent'
> {
  emptyState?: ReactElement;
  listRef?: Ref<FlashListRef<Item>>;
}

// By default FlashList keeps its first visible row in place, which would scroll a new header banner out of view.
const POSITION_OPTIONS = { disabled: true };

export function ScreenList<Item>({
  emptyState,
  listRef,
  ...listProps
}: ScreenListProps<Item> & FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      ListEmptyComponent={emptyState}
      {...listProps}
    />
  );
}
