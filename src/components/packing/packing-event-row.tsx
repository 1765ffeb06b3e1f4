import type { ReactElement } from 'react';

import { listKidsByIds } from '../../domain/circles/people';
import { formatEventStart, getEventDate } from '../../domain/events/events';
import { useRowSelector } from '../../hooks/data/use-row-selector';
import { useLocale } from '../../hooks/device/use-locale';
import { useToday } from '../../hooks/device/use-today';
import type { Event } from '../../services/api/types';
import { DateTile, KidAvatarStack, ListRow, Text } from '../shared';

interface PackingEventRowProps {
  event: Event;
  note?: string;
  onPress?: () => void;
}

export function PackingEventRow({ event, note, onPress }: PackingEventRowProps): ReactElement {
  const kids = useRowSelector((rows) => listKidsByIds(rows, event.kidIds));
  return (
    <ListRow
      leading={<DateTile date={getEventDate(event)} />}
      title={event.title}
      subtitle={formatEventStart(event, useToday(), useLocale())}
      trailing={<KidAvatarStack kids={kids} />}
      onPress={onPress}
    >
      {note ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
}
