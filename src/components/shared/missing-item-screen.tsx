import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { StackScreen } from './stack-screen';

/** Replaces a screen whose row is not on the device. `itemName` is a lower-case noun, such as "event". */
export function MissingItemScreen({ itemName }: { itemName: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <StackScreen title="Not found" isRefreshable>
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
