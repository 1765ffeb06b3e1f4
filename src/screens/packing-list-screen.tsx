import type { ReactElement } from 'react';

import { PackingListDetail } from '../components/packing/packing-list-detail';
import { MissingItemScreen } from '../components/shared';
import { useRowSelector } from '../hooks/data/use-row-selector';
import type { ScreenProps } from '../navigation/routes';

export function PackingListScreen({ route }: ScreenProps<'PackingList'>): ReactElement {
  const { listId } = route.params;
  const list = useRowSelector((rows) => rows.getRow('packingLists', listId));
  return list ? <PackingListDetail list={list} /> : <MissingItemScreen itemId={listId} itemName="list" />;
}
