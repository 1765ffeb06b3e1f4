import type { ReactElement } from 'react';

import { formatSlotName } from '../../domain/signups/signup-text';
import { formatCount, joinDetails } from '../../domain/text';
import { useSheetSummary } from '../../hooks/signups/use-sheet-summary';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { SignupSheet } from '../../services/api/types';
import { Card, IconTile, ListRow, Note, Pressable } from '../shared';
import { useStyles } from './sheet-card.styles';
import { SheetProgress } from './sheet-progress';
import { SheetStatePill } from './sheet-state-pill';

export function SheetCard({ sheet }: { sheet: SignupSheet }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const summary = useSheetSummary(sheet);
  const { teamName, earlierSlots, currentSlots, neededCount } = summary;
  const nextDuty = currentSlots.find(({ slot, myClaim, isPast }) => myClaim && !isPast && !slot.cancelled);
  const nextOpenSlot = currentSlots.find(({ isOpen }) => isOpen);
  return (
    <Pressable style={styles.item} onPress={() => navigation.navigate('SignupSheet', { sheetId: sheet.id })}>
      <Card>
        <ListRow
          leading={<IconTile icon="basket-outline" />}
          title={sheet.title}
          subtitle={joinDetails(teamName, formatCount(earlierSlots.length + currentSlots.length, 'slot'))}
          trailing={<SheetStatePill sheet={sheet} />}
        />
        {sheet.state !== 'draft' && neededCount > 0 && <SheetProgress summary={summary} />}
        {nextDuty && (
          <Note icon="checkmark-circle-outline" text={`Yours: ${formatSlotName(nextDuty.slot)}`} />
        )}
        {!nextDuty && nextOpenSlot && (
          <Note icon="hand-left-outline" text={`Open: ${formatSlotName(nextOpenSlot.slot)}`} />
        )}
      </Card>
    </Pressable>
  );
}
