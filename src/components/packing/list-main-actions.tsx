import type { ReactElement } from 'react';

import { usePackingListActions } from '../../hooks/packing/use-packing-list-actions';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { PackingList } from '../../services/api/types';
import { Button, Column, IconButton, Row } from '../shared';

interface ListMainActionsProps {
  list: PackingList;
  onSaveTemplate: () => void;
}

export function ListMainActions({ list, onSaveTemplate }: ListMainActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { textMissingItems } = usePackingListActions(list);
  if (list.isTemplate) {
    return (
      <Button
        label="Start a list from this"
        size="large"
        onPress={() => navigation.replace('PackingEventPicker', { templateId: list.id })}
      />
    );
  }
  return (
    <Row gap="sm">
      <Column flex={1}>
        <Button
          label="Text missing items"
          icon="chatbubble-outline"
          size="large"
          onPress={textMissingItems}
        />
      </Column>
      <IconButton icon="bookmark-outline" label="Save as template" onPress={onSaveTemplate} />
    </Row>
  );
}
