import type { ReactElement } from 'react';

import { findEventList } from '../../domain/packing-lists';
import { useRowSelector } from '../../hooks/use-row-selector';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared';

/** Opens the event's list, or the wizard while it has none. */
export function PackingListButton({ eventId }: { eventId: string }): ReactElement {
  const navigation = useAppNavigation();
  const listId = useRowSelector((rows) => findEventList(rows, eventId)?.id);

  function openList(): void {
    if (listId) navigation.navigate('PackingList', { listId });
    else navigation.navigate('PackingWizard', { eventId });
  }

  return <Button label="Packing list" icon="bag-check-outline" variant="tonal" onPress={openList} />;
}
