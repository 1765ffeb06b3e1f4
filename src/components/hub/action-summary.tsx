import type { ReactElement, ReactNode } from 'react';

import { formatKidNames } from '../../domain/names';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Kid } from '../../services/api/types';
import { CaptionPair, Column, KidsLine, ListRow } from '../shared';

interface ActionSummaryProps {
  eventId: string;
  title: string;
  scheduleText: string;
  /** What the ride is waiting for. */
  reason?: string;
  kids: readonly Kid[];
  leading: ReactElement;
  trailing?: ReactNode;
}

/** The top of a Hub card about one ride. It opens the event. */
export function ActionSummary({
  eventId,
  scheduleText,
  reason,
  kids,
  ...rowProps
}: ActionSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      <ListRow
        {...rowProps}
        hasChevron={false}
        onPress={() => navigation.navigate('EventDetail', { eventId })}
      >
        <CaptionPair strongText={reason} strongColor="warning" text={scheduleText} />
      </ListRow>
      {kids.length > 0 && <KidsLine kids={kids} text={formatKidNames(kids)} numberOfLines={2} />}
    </Column>
  );
}
