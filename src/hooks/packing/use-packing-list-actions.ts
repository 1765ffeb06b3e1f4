import { AccessibilityInfo } from 'react-native';

import { showToast } from '../../components/shared';
import {
  buildMissingItemsDraft,
  listPackingItems,
  listReorderedIds,
} from '../../domain/packing/packing-lists';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { PackingItem, PackingList } from '../../services/api/types';
import { useAppServices } from '../data/use-app-services';
import { useComposeText } from '../device/use-compose-text';
import { useConfirm } from '../device/use-confirm';

interface PackingListActions {
  addItem: (text: string) => void;
  renameItem: (itemId: string, text: string) => void;
  removeItem: (item: PackingItem) => void;
  /** Does nothing when `toIndex` is outside the list. */
  moveItem: (fromIndex: number, toIndex: number) => void;
  renameList: (title: string) => void;
  uncheckItems: () => void;
  deleteList: () => void;
  saveTemplate: (title: string) => void;
  textMissingItems: () => void;
}

/** Each action reads the items when it runs, so the caller does not re-render when one is checked. */
export function usePackingListActions(list: PackingList): PackingListActions {
  const navigation = useAppNavigation();
  const { adapters, mutate, getRows } = useAppServices();
  const confirm = useConfirm();
  const composeText = useComposeText();
  const { haptics, idGenerator } = adapters;
  const listId = list.id;

  return {
    addItem(text) {
      mutate('createPackingItem', { listId, input: { id: idGenerator.generateId(), text } });
    },
    renameItem(itemId, text) {
      mutate('updatePackingItem', { itemId, input: { text } });
    },
    removeItem({ id, text }) {
      void confirm({ title: `Remove ${text}?`, confirmLabel: 'Remove' }, () =>
        mutate('deletePackingItem', { itemId: id }),
      );
    },
    moveItem(fromIndex, toIndex) {
      const itemIds = listPackingItems(getRows(), listId).map(({ id }) => id);
      if (toIndex < 0 || toIndex >= itemIds.length) return;
      mutate('updatePackingList', {
        listId,
        input: { itemIds: listReorderedIds(itemIds, fromIndex, toIndex) },
      });
      haptics.playFeedback('selection');
      AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${itemIds.length}`);
    },
    renameList(title) {
      mutate('updatePackingList', { listId, input: { title } });
    },
    uncheckItems() {
      void confirm({ title: 'Uncheck every item?', confirmLabel: 'Uncheck all' }, () =>
        mutate('uncheckPackingList', { listId }),
      );
    },
    deleteList() {
      void confirm(
        { title: `Delete ${list.title}?`, message: 'This can’t be undone.', confirmLabel: 'Delete' },
        () => {
          navigation.goBack();
          mutate('deletePackingList', { listId });
        },
      );
    },
    saveTemplate(title) {
      // Reasons describe one day's conditions, so a template has none.
      const items = listPackingItems(getRows(), listId).map(({ text }) => ({
        id: idGenerator.generateId(),
        text,
      }));
      mutate('createPackingList', {
        input: { id: idGenerator.generateId(), title, isTemplate: true, items },
      });
      showToast('Saved to your templates.');
    },
    textMissingItems() {
      const draft = buildMissingItemsDraft(getRows(), list);
      if (draft) void composeText(draft);
      else showToast('Nothing is missing.');
    },
  };
}
