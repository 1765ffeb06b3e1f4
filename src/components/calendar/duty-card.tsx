import type { ReactElement } from 'react';

import type { CalendarDuty } from '../../domain/calendar/calendar';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Card, IconTile, ItemPendingPill, ListRow, StatusPill } from '../shared';

export function DutyCard({ duty: { slot } }: { duty: CalendarDuty }): ReactElement {
  const navigation = useAppNavigation();
  const sheet = useRows().getRow('signupSheets', slot.sheetId);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="basket" />}
        title={slot.label}
        subtitle={sheet?.title}
        trailing={
          <ItemPendingPill itemId={slot.id}>
            <StatusPill label="Your duty" />
          </ItemPendingPill>
        }
        onPress={() => navigation.navigate('SignupSlot', { slotId: slot.id })}
      />
    </Card>
  );
}
