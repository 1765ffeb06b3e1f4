import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { RejectionList } from './rejection-list';
import { StackScreen } from './stack-screen';

interface MissingItemScreenProps {
  itemId: string;
  /** A lower-case noun, such as "event". */
  itemName: string;
}

/** Replaces a screen whose row is not on the device. If its creation was refused, it shows the rejection. */
export function MissingItemScreen({ itemId, itemName }: MissingItemScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <StackScreen title="Not found" isRefreshable>
      <RejectionList itemId={itemId} />
      <EmptyState
        icon="search-outline"
        title={`This ${itemName} isn’t here`}
        message="It may have been removed, or belong to a circle you’re not in."
      >
        <Button label="Go back" size="large" variant="tonal" onPress={navigation.goBack} />
      </EmptyState>
    </StackScreen>
  );
}
