import type { ReactElement } from 'react';

import { getPackingProgress, isFullyPacked } from '../../domain/packing/packing-lists';
import { useRowSelector } from '../../hooks/data/use-row-selector';
import type { Forecast } from '../../services/api/types';
import { ForecastRow } from '../forecast/forecast-row';
import { Card, IconTile, ListRow, ProgressBar, StatusPill, Text } from '../shared';

interface ProgressCardProps {
  listId: string;
  forecast: Forecast | undefined;
  /** Shown while there is no `forecast`. */
  note: string | undefined;
}

export function ProgressCard({ listId, forecast, note }: ProgressCardProps): ReactElement | null {
  const progress = useRowSelector((rows) => getPackingProgress(rows, listId));
  const { checkedCount, itemCount } = progress;
  if (itemCount === 0) return null;

  const isPacked = isFullyPacked(progress);
  const count = isPacked ? (
    <StatusPill label="Packed" icon="checkmark" />
  ) : (
    <Text variant="bodyStrong">{`${checkedCount} of ${itemCount}`}</Text>
  );
  return (
    <Card>
      {forecast ? (
        <ForecastRow forecast={forecast} trailing={count} />
      ) : (
        <ListRow
          leading={<IconTile icon="bag-check-outline" />}
          title={isPacked ? 'Ready to go' : `${itemCount - checkedCount} to pack`}
          subtitle={note}
          trailing={count}
        />
      )}
      <ProgressBar label="Items packed" value={checkedCount} max={itemCount} />
    </Card>
  );
}
