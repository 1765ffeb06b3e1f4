import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRejections } from '../../hooks/data/use-rejections';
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
  const isCreationRejected = useRejections(itemId).some(({ mutation }) => mutation.name.startsWith('create'));
  if (isCreationRejected) {
    return (
      <StackScreen title={`New ${itemName}`}>
        <EmptyState
          icon="warning-outline"
          tone="danger"
          title={`This ${itemName} wasn’t saved`}
          message="What you entered stays on this phone until you discard it."
        />
        <RejectionList itemId={itemId} />
      </StackScreen>
    );
  }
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
