import type { ReactElement } from 'react';

import { formatEventStart, getEventDate } from '../../domain/events/events';
import { getPackingProgress, isFullyPacked } from '../../domain/packing/packing-lists';
import { formatCount } from '../../domain/text';
import { useRowSelector } from '../../hooks/data/use-row-selector';
import { useLocale } from '../../hooks/device/use-locale';
import { useToday } from '../../hooks/device/use-today';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { PackingList } from '../../services/api/types';
import { Column, DateTile, IconTile, ItemPendingPill, ListRow, ProgressBar, StatusPill } from '../shared';
import { useStyles } from './list-summary-row.styles';

export function ListSummaryRow({ list }: { list: PackingList }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const locale = useLocale();
  const event = useRowSelector((rows) => rows.getRow('events', list.eventId));
  const progress = useRowSelector((rows) => getPackingProgress(rows, list.id));
  const { checkedCount, itemCount } = progress;
  return (
    <Column gap="sm" style={styles.summary}>
      <ListRow
        leading={event ? <DateTile date={getEventDate(event)} /> : <IconTile icon="bag-outline" />}
        title={list.title}
        subtitle={event ? formatEventStart(event, today, locale) : formatCount(itemCount, 'item')}
        trailing={
          <ItemPendingPill itemId={list.id}>
            {isFullyPacked(progress) ? (
              <StatusPill label="Packed" icon="checkmark" />
            ) : (
              itemCount > 0 && <StatusPill label={`${checkedCount} of ${itemCount}`} tone="neutral" />
            )}
          </ItemPendingPill>
        }
        onPress={() => navigation.navigate('PackingList', { listId: list.id })}
      />
      {itemCount > 0 && (
        <ProgressBar label={`Items packed for ${list.title}`} value={checkedCount} max={itemCount} />
      )}
    </Column>
  );
}
