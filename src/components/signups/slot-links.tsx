import type { ReactElement } from 'react';

import { formatEventTime } from '../../domain/events/events';
import type { SlotSummary } from '../../domain/signups/signups';
import { joinDetails } from '../../domain/text';
import { useLocale } from '../../hooks/device/use-locale';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconTile, ListRow, RowGroup } from '../shared';

/** The slot's sheet, and the game that it follows. */
export function SlotLinks({ summary: { slot, sheet } }: { summary: SlotSummary }): ReactElement {
  const navigation = useAppNavigation();
  const rows = useRows();
  const locale = useLocale();
  const game = rows.getRow('events', slot.eventId);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="basket-outline" />}
        title={sheet.title}
        subtitle={joinDetails(rows.getRow('teams', sheet.teamId)?.name, sheet.note)}
        onPress={() => navigation.popTo('SignupSheet', { sheetId: sheet.id })}
      />
      {game && (
        <ListRow
          leading={<IconTile icon="trophy-outline" />}
          title={game.title}
          isStruckThrough={game.cancelled}
          subtitle={joinDetails(formatEventTime(game, locale), game.locationText)}
          onPress={() => navigation.navigate('EventDetail', { eventId: game.id })}
        />
      )}
    </RowGroup>
  );
}
