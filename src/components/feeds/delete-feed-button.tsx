import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/use-disclosure';
import { useMutate } from '../../hooks/data/use-mutate';
import type { ScheduleFeed } from '../../services/api/types';
import { ActionMenuSheet, Button } from '../shared';

export function DeleteFeedButton({ feed }: { feed: ScheduleFeed }): ReactElement {
  const mutate = useMutate();
  const menu = useDisclosure();
  return (
    <>
      <Button
        label="Delete"
        aria-label={`Delete ${feed.name}`}
        icon="trash-outline"
        variant="dangerText"
        onPress={menu.open}
      />
      <ActionMenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title="Delete this feed?"
        subtitle={`Changes to ${feed.name} will stop reaching your circle.`}
        actions={[
          {
            label: 'Delete, but keep its events',
            description: 'Events, drivers and signups stay as they are.',
            icon: 'calendar-outline',
            onPress: () => mutate('deleteFeed', { feedId: feed.id, keepEvents: true }),
          },
          {
            label: 'Delete with its events',
            description: 'Their drives go too, and their slots and claims on active sheets.',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => mutate('deleteFeed', { feedId: feed.id, keepEvents: false }),
          },
        ]}
      />
    </>
  );
}
