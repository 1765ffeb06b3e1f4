import type { ReactElement } from 'react';

import { createItemTextSchema, listTitleSchema } from '../../domain/packing/packing-form';
import { listPackingItems } from '../../domain/packing/packing-lists';
import { usePackingListActions } from '../../hooks/packing/use-packing-list-actions';
import { useRows } from '../../hooks/data/use-rows';
import type { PackingList } from '../../services/api/types';
import { TextPrompt, type PromptPurpose } from './text-prompt';

interface ListPromptProps {
  list: PackingList;
  purpose: PromptPurpose;
  selectedItemId: string | undefined;
  onClose: () => void;
}

export function ListPrompt({ list, selectedItemId, ...promptProps }: ListPromptProps): ReactElement {
  const { addItem, renameItem, renameList, saveTemplate } = usePackingListActions(list);
  const items = listPackingItems(useRows(), list.id);
  switch (promptProps.purpose) {
    case 'addItem':
      return <TextPrompt {...promptProps} schema={createItemTextSchema(items)} onSubmit={addItem} />;
    case 'renameItem':
      return (
        <TextPrompt
          {...promptProps}
          initialText={items.find(({ id }) => id === selectedItemId)?.text}
          schema={createItemTextSchema(items.filter(({ id }) => id !== selectedItemId))}
          onSubmit={(text) => selectedItemId && renameItem(selectedItemId, text)}
        />
      );
    case 'renameList':
      return (
        <TextPrompt
          {...promptProps}
          initialText={list.title}
          schema={listTitleSchema}
          onSubmit={renameList}
        />
      );
    case 'saveTemplate':
      return (
        <TextPrompt
          {...promptProps}
          initialText={list.title}
          schema={listTitleSchema}
          onSubmit={saveTemplate}
        />
      );
  }
}
