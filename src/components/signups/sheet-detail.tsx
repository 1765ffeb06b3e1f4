import { useState, type ReactElement, type ReactNode } from 'react';

import { formatCount } from '../../domain/text';
import { listNewGames } from '../../domain/signups/season-import';
import { useIsSeasonImportPending } from '../../hooks/signups/use-is-season-import-pending';
import { useRows } from '../../hooks/data/use-rows';
import { useSheetSummary } from '../../hooks/signups/use-sheet-summary';
import { useToday } from '../../hooks/device/use-today';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { SignupSheet } from '../../services/api/types';
import { Banner, Button, EmptyState, GroupedRow, RejectionList, StackListScreen } from '../shared';
import { NewGamesBanner } from './new-games-banner';
import { PublishFooter, ShareFooter } from './sheet-footer';
import { SheetHeading } from './sheet-heading';
import { SheetMenu } from './sheet-menu';
import { SlotListFooter } from './slot-list-footer';
import { SlotRow } from './slot-row';

/** Feeds are imported up to 18 months ahead. */
const NEW_GAME_DAY_COUNT = 550;

export function SheetDetail({ sheet }: { sheet: SignupSheet }): ReactElement {
  const { id: sheetId, circleId } = sheet;
  const navigation = useAppNavigation();
  const rows = useRows();
  const today = useToday();
  const summary = useSheetSummary(sheet);
  const isImportPending = useIsSeasonImportPending(sheetId);
  const [showsEarlierSlots, setShowsEarlierSlots] = useState(false);
  const { earlierSlots, currentSlots, canManage } = summary;
  const slots = showsEarlierSlots ? [...earlierSlots, ...currentSlots] : currentSlots;
  const isEmpty = slots.length === 0 && !isImportPending;
  const canEdit = canManage && sheet.state !== 'finished';

  function renderFooter(): ReactNode {
    if (sheet.state === 'published') return <ShareFooter summary={summary} />;
    return canEdit && !isEmpty && <PublishFooter sheetId={sheetId} />;
  }

  return (
    <StackListScreen
      title="Signup sheet"
      isRefreshable
      action={canManage && <SheetMenu summary={summary} />}
      footer={renderFooter()}
      data={slots}
      keyExtractor={({ slot }) => slot.id}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={slots.length}>
          <SlotRow summary={item} />
          <RejectionList itemId={item.slot.id} />
        </GroupedRow>
      )}
      ListFooterComponent={
        canEdit && !isImportPending ? (
          <SlotListFooter
            onAddSlot={isEmpty ? () => navigation.navigate('SheetEditor', { sheetId }) : undefined}
            onGenerate={() => navigation.navigate('SeasonImport', { circleId, sheetId })}
          />
        ) : null
      }
    >
      <SheetHeading summary={summary} />
      {canEdit && !isImportPending && (
        <NewGamesBanner sheet={sheet} games={listNewGames(rows, sheetId, today, NEW_GAME_DAY_COUNT)} />
      )}
      {isImportPending && (
        <Banner
          icon="sparkles-outline"
          message="Adding the game days"
          detail="Their slots appear here as soon as this syncs."
        />
      )}
      {isEmpty && (
        <EmptyState
          icon="basket-outline"
          title="No slots yet"
          message="A slot is one thing to bring or do on one day."
        />
      )}
      {earlierSlots.length > 0 && (
        <Button
          label={`${showsEarlierSlots ? 'Hide' : 'Show'} ${formatCount(earlierSlots.length, 'earlier slot')}`}
          icon={showsEarlierSlots ? 'chevron-up' : 'chevron-down'}
          variant="text"
          onPress={() => setShowsEarlierSlots(!showsEarlierSlots)}
        />
      )}
    </StackListScreen>
  );
}
