import type { ReactElement } from 'react';

import { getPackingProgress } from '../../domain/packing/packing-lists';
import { useAppServices } from '../../hooks/data/use-app-services';
import { useDisclosure } from '../../hooks/use-disclosure';
import { usePackingListActions } from '../../hooks/packing/use-packing-list-actions';
import type { PackingList } from '../../services/api/types';
import { ActionMenuSheet, IconButton, type MenuAction } from '../shared';

interface ListMenuProps {
  list: PackingList;
  onAddItem: () => void;
  onEditItems: () => void;
  onRename: () => void;
}

export function ListMenu({ list, onAddItem, onEditItems, onRename }: ListMenuProps): ReactElement {
  const menu = useDisclosure();
  const { uncheckItems, deleteList } = usePackingListActions(list);
  // Opening the menu renders it again, so it needs no subscription to the items.
  const { checkedCount, itemCount } = getPackingProgress(useAppServices().getRows(), list.id);
  const noun = list.isTemplate ? 'template' : 'list';
  const actions: (MenuAction | false)[] = [
    { label: 'Add items', icon: 'add', onPress: onAddItem },
    itemCount > 0 && { label: 'Edit or reorder items', icon: 'swap-vertical', onPress: onEditItems },
    checkedCount > 0 && { label: 'Uncheck all', icon: 'refresh', onPress: uncheckItems },
    { label: `Rename ${noun}`, icon: 'create-outline', onPress: onRename },
    { label: `Delete ${noun}`, icon: 'trash-outline', isDestructive: true, onPress: deleteList },
  ];
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={menu.open} />
      <ActionMenuSheet isOpen={menu.isOpen} onClose={menu.close} title={list.title} actions={actions} />
    </>
  );
}
