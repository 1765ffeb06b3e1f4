import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { findEventList } from '../../domain/packing/packing-lists';
import { useRowSelector } from '../../hooks/data/use-row-selector';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared';

/** Below this window width, the full label would wrap Event Detail's footer to two rows. */
const FULL_LABEL_MIN_WIDTH = 350;

/** Opens the event's list, or the wizard while it has none. */
export function PackingListButton({ eventId }: { eventId: string }): ReactElement {
  const navigation = useAppNavigation();
  const label = useWindowDimensions().width < FULL_LABEL_MIN_WIDTH ? 'Packing' : 'Packing list';
  const listId = useRowSelector((rows) => findEventList(rows, eventId)?.id);

  function openList(): void {
    if (listId) navigation.navigate('PackingList', { listId });
    else navigation.navigate('PackingWizard', { eventId });
  }

  return (
    <Button
      label={label}
      aria-label="Packing list"
      icon="bag-check-outline"
      variant="tonal"
      onPress={openList}
    />
  );
}
