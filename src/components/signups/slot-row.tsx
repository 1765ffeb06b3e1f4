import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import { formatSlotClaims } from '../../domain/signups/signup-text';
import { canClaimOrRelease, type SlotSummary } from '../../domain/signups/signups';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DateTile, ItemPendingPill, ListRow, Row, Text } from '../shared';
import { ClaimButton } from './claim-button';
import { SlotStatusPill } from './slot-status-pill';

export function SlotRow({ summary }: { summary: SlotSummary }): ReactElement {
  const { slot, isPast } = summary;
  const navigation = useAppNavigation();
  const rows = useRows();
  const game = rows.getRow('events', slot.eventId);
  const hasButton = canClaimOrRelease(summary);
  return (
    <ListRow
      leading={
        <DateTile
          date={parseISO(slot.date)}
          caption="month"
          tone={isPast || slot.cancelled ? 'neutral' : 'primary'}
        />
      }
      title={slot.label}
      titleColor={slot.cancelled ? 'textSecondary' : 'textPrimary'}
      isStruckThrough={slot.cancelled}
      subtitle={formatSlotClaims(rows, summary)}
      trailing={!hasButton && <SlotStatusPill summary={summary} />}
      action={hasButton && <ClaimButton summary={summary} />}
      onPress={() => navigation.navigate('SignupSlot', { slotId: slot.id })}
    >
      {game && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {game.title}
        </Text>
      )}
      <Row>
        <ItemPendingPill itemId={slot.id} />
      </Row>
    </ListRow>
  );
}
