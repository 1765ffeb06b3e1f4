import type { ReactElement } from 'react';

import { usePackingListActions } from '../../hooks/packing/use-packing-list-actions';
import { useRowSelector } from '../../hooks/data/use-row-selector';
import type { PackingList } from '../../services/api/types';
import { Button, IconTile, ListRow, Pressable, Row, Text, type IconName } from '../shared';
import { useStyles } from './item-toolbar.styles';

interface ToolProps {
  label: string;
  'aria-label': string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function Tool({ label, icon, isDestructive, isDisabled, ...pressableProps }: ToolProps): ReactElement {
  return (
    <Pressable disabled={isDisabled} style={useStyles().tool} {...pressableProps}>
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <Text variant="label" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}

interface ItemToolbarProps {
  list: PackingList;
  itemIds: string[];
  selectedItemId: string | undefined;
  onRename: () => void;
  onDone: () => void;
}

/** Acts on the selected item. Its buttons keep their position while the item moves, so one thumb can repeat them. */
export function ItemToolbar({
  list,
  itemIds,
  selectedItemId,
  onRename,
  onDone,
}: ItemToolbarProps): ReactElement {
  const { moveItem, removeItem } = usePackingListActions(list);
  const item = useRowSelector((rows) => rows.getRow('packingItems', selectedItemId));
  const doneButton = <Button label="Done" icon="checkmark" onPress={onDone} />;
  if (!item)
    return <ListRow title="Tap an item" subtitle="Then move, rename or remove it" action={doneButton} />;

  const index = itemIds.indexOf(item.id);
  const isFirst = index === 0;
  const isLast = index === itemIds.length - 1;
  return (
    <>
      <ListRow title={item.text} subtitle={`Item ${index + 1} of ${itemIds.length}`} action={doneButton} />
      <Row gap="xs" canWrap>
        <Tool
          label="Top"
          aria-label="Move to top"
          icon="push-outline"
          isDisabled={isFirst}
          onPress={() => moveItem(index, 0)}
        />
        <Tool
          label="Up"
          aria-label="Move up"
          icon="arrow-up"
          isDisabled={isFirst}
          onPress={() => moveItem(index, index - 1)}
        />
        <Tool
          label="Down"
          aria-label="Move down"
          icon="arrow-down"
          isDisabled={isLast}
          onPress={() => moveItem(index, index + 1)}
        />
        <Tool label="Rename" aria-label="Rename item" icon="create-outline" onPress={onRename} />
        <Tool
          label="Remove"
          aria-label="Remove item"
          icon="trash-outline"
          isDestructive
          onPress={() => removeItem(item)}
        />
      </Row>
    </>
  );
}
