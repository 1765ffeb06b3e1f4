import { useState } from 'react';

export interface PagedItems<Item> {
  visibleItems: Item[];
  hiddenCount: number;
  showMore: () => void;
}

/** Shows `pageSize` more items on each call of `showMore`. It never hides just one, whose button would be as large. */
export function usePagedItems<Item>(items: Item[], pageSize: number): PagedItems<Item> {
  const [limit, setLimit] = useState(pageSize);
  const visibleItems = items.length > limit + 1 ? items.slice(0, limit) : items;
  return {
    visibleItems,
    hiddenCount: items.length - visibleItems.length,
    showMore: () => setLimit(limit + pageSize),
  };
}
