import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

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
}

// By default FlashList keeps its first visible row in place, which would scroll a new header banner out of view.
const POSITION_OPTIONS = { disabled: true };

export function ScreenList<Item>({
  emptyState,
  ...listProps
}: ScreenListProps<Item> & FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={POSITION_OPTIONS}
      ListEmptyComponent={emptyState}
      {...listProps}
    />
  );
}
