import { buildPackingItem, buildPackingList } from './builders';
import { renderApp } from './render-app';

/** Opens "Soccer bag". The item at index N has the id `item-N`. */
export function renderPackingList({ itemTexts = ['Cleats', 'Shin guards', 'Ball'], isOnline = false } = {}) {
  const packingItems = itemTexts.map((text, position) =>
    buildPackingItem({ id: `item-${position}`, text, position }),
  );
  return renderApp({
    rows: { packingLists: [buildPackingList()], packingItems },
    route: { name: 'PackingList', params: { listId: 'packing-list-1' } },
    isOnline,
  });
}
