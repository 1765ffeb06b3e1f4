import { useState, type ReactElement } from 'react';

import { listPackingItems } from '../../domain/packing/packing-lists';
import { useRowSelector } from '../../hooks/data/use-row-selector';
import { useForecast } from '../../hooks/packing/use-forecast';
import { usePackingListActions } from '../../hooks/packing/use-packing-list-actions';
import { useCenteredRow } from '../../hooks/use-centered-row';
import type { PackingList } from '../../services/api/types';
import { EmptyState, GroupedRow, ItemPendingPill, Note, RejectionList, StackListScreen } from '../shared';
import { CheckableItemRow, SelectableItemRow } from './item-rows';
import { ItemToolbar } from './item-toolbar';
import { ItemsFooter } from './items-footer';
import { ListMainActions } from './list-main-actions';
import { ListMenu } from './list-menu';
import { ListPrompt } from './list-prompt';
import { PackingHeading } from './packing-heading';
import { ProgressCard } from './progress-card';
import type { PromptPurpose } from './text-prompt';

/** Subscribes to the order of the items and not to their fields, so checking one does not re-render it. */
export function PackingListDetail({ list }: { list: PackingList }): ReactElement {
  const itemIds = useRowSelector((rows) => listPackingItems(rows, list.id).map(({ id }) => id));
  const event = useRowSelector((rows) => rows.getRow('events', list.eventId));
  const { moveItem } = usePackingListActions(list);
  const forecastState = useForecast(event);
  const forecast = forecastState.forecast ?? list.forecast ?? undefined;
  const [editing, setEditing] = useState<{ selectedItemId?: string }>();
  const [prompt, setPrompt] = useState<PromptPurpose>();
  const selectedItemId = editing?.selectedItemId;
  const listRef = useCenteredRow(itemIds, selectedItemId);
  const startAdding = (): void => setPrompt('addItem');
  const startEditing = (): void => setEditing({});

  function renderRow(itemId: string, index: number): ReactElement {
    if (!editing && !list.isTemplate) return <CheckableItemRow itemId={itemId} />;
    return (
      <SelectableItemRow
        itemId={itemId}
        isSelected={itemId === selectedItemId}
        onSelect={() => setEditing({ selectedItemId: itemId })}
        onMove={(offset) => moveItem(index, index + offset)}
      />
    );
  }

  function renderFooter(): ReactElement {
    if (prompt) {
      return (
        <ListPrompt
          list={list}
          purpose={prompt}
          selectedItemId={selectedItemId}
          onClose={() => setPrompt(undefined)}
        />
      );
    }
    if (!editing) return <ListMainActions list={list} onSaveTemplate={() => setPrompt('saveTemplate')} />;
    return (
      <ItemToolbar
        list={list}
        itemIds={itemIds}
        selectedItemId={selectedItemId}
        onRename={() => setPrompt('renameItem')}
        onDone={() => setEditing(undefined)}
      />
    );
  }

  return (
    <StackListScreen
      title={list.isTemplate ? 'Template' : 'Packing list'}
      action={
        <ListMenu
          list={list}
          onAddItem={startAdding}
          onEditItems={startEditing}
          onRename={() => setPrompt('renameList')}
        />
      }
      footer={renderFooter()}
      isRefreshable
      listRef={listRef}
      data={itemIds}
      keyExtractor={(itemId) => itemId}
      renderItem={({ item: itemId, index }) => (
        <GroupedRow index={index} rowCount={itemIds.length} isCompact>
          {renderRow(itemId, index)}
          <RejectionList itemId={itemId} />
        </GroupedRow>
      )}
      emptyState={
        <EmptyState icon="bag-outline" title="Nothing here yet" message="Add what goes in the bag." />
      }
      ListFooterComponent={
        <ItemsFooter
          hasForecast={forecast !== undefined}
          onAddItem={startAdding}
          onEditItems={editing || itemIds.length === 0 ? undefined : startEditing}
        />
      }
    >
      <PackingHeading title={list.title} event={event} trailing={<ItemPendingPill itemId={list.id} />} />
      <RejectionList itemId={list.id} />
      {list.isTemplate ? (
        <Note
          icon="bookmark-outline"
          text="New lists start with these items, plus that day’s weather items."
        />
      ) : (
        <ProgressCard
          listId={list.id}
          forecast={forecast}
          note={event && forecastState.status === 'unavailable' ? 'Forecast unavailable' : undefined}
        />
      )}
    </StackListScreen>
  );
}
