import type { ReactElement } from 'react';

import type { DraftItem } from '../../domain/packing/packing-draft';
import { useDevice } from '../../hooks/device/use-device';
import { useMutate } from '../../hooks/data/use-mutate';
import { useRowSelector } from '../../hooks/data/use-row-selector';
import { Checkbox, Icon, IconButton, ItemPendingPill, Pressable, Row, Text } from '../shared';
import { useStyles } from './item-rows.styles';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

function ItemReason({ reason }: { reason?: string | null }): ReactElement | null {
  const styles = useStyles();
  if (!reason) return null;
  return (
    <Text variant="caption" color="textSecondary" align="right" style={styles.reason}>
      {reason}
    </Text>
  );
}

/** Subscribes to its own item, so checking it re-renders no other row. */
export function CheckableItemRow({ itemId }: { itemId: string }): ReactElement | null {
  const mutate = useMutate();
  const { haptics } = useDevice();
  const item = useRowSelector((rows) => rows.getRow('packingItems', itemId));
  if (!item) return null;

  function setChecked(checked: boolean): void {
    mutate('updatePackingItem', { itemId, input: { checked } });
    haptics.playFeedback('selection');
  }

  return (
    <Checkbox
      label={item.text}
      isChecked={item.checked}
      isStruckThrough={item.checked}
      onChange={setChecked}
      trailing={
        <ItemPendingPill itemId={itemId}>
          <ItemReason reason={item.reason} />
        </ItemPendingPill>
      }
    />
  );
}

interface SelectableItemRowProps {
  itemId: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Called by a screen reader's actions, which move the item without leaving its row. */
  onMove: (offset: -1 | 1) => void;
}

export function SelectableItemRow({
  itemId,
  isSelected,
  onSelect,
  onMove,
}: SelectableItemRowProps): ReactElement | null {
  const styles = useStyles();
  const item = useRowSelector((rows) => rows.getRow('packingItems', itemId));
  if (!item) return null;
  return (
    <Pressable
      role="radio"
      aria-label={item.text}
      aria-checked={isSelected}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      onPress={onSelect}
      style={[styles.row, styles.selectableRow, isSelected && styles.selectedRow]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={26}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
      <Text style={styles.fill}>{item.text}</Text>
      <ItemPendingPill itemId={itemId} />
    </Pressable>
  );
}

interface DraftItemRowProps {
  item: DraftItem;
  onRename: (item: DraftItem) => void;
  onRemove: (item: DraftItem) => void;
}

export function DraftItemRow({ item, onRename, onRemove }: DraftItemRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none">
      <Pressable
        aria-label={`Rename ${item.text}`}
        accessibilityHint={item.reason}
        onPress={() => onRename(item)}
        style={[styles.row, styles.fill]}
      >
        <Text style={styles.fill}>{item.text}</Text>
        <ItemReason reason={item.reason} />
      </Pressable>
      <IconButton
        icon="remove-circle-outline"
        variant="plain"
        label={`Remove ${item.text}`}
        onPress={() => onRemove(item)}
      />
    </Row>
  );
}
