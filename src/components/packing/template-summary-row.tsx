import type { ReactElement } from 'react';

import { getPackingProgress } from '../../domain/packing/packing-lists';
import { formatCount } from '../../domain/text';
import { useRowSelector } from '../../hooks/data/use-row-selector';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { PackingList } from '../../services/api/types';
import { Button, IconTile, ItemPendingPill, ListRow } from '../shared';

export function TemplateSummaryRow({ template }: { template: PackingList }): ReactElement {
  const navigation = useAppNavigation();
  const { itemCount } = useRowSelector((rows) => getPackingProgress(rows, template.id));
  return (
    <ListRow
      leading={<IconTile icon="bookmark-outline" />}
      title={template.title}
      subtitle={formatCount(itemCount, 'item')}
      trailing={<ItemPendingPill itemId={template.id} />}
      action={
        <Button
          label="Use"
          aria-label={`Use ${template.title}`}
          variant="tonal"
          onPress={() => navigation.navigate('PackingEventPicker', { templateId: template.id })}
        />
      }
      onPress={() => navigation.navigate('PackingList', { listId: template.id })}
    />
  );
}
