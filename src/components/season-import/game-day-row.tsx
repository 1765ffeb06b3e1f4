import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import { formatShortDate } from '../../domain/dates';
import { isNewGameDay, type GameDay } from '../../domain/signups/season-import';
import { joinDetails } from '../../domain/text';
import type { GameDaySelection } from '../../hooks/signups/use-game-day-selection';
import { Checkbox, ListRow, StatusPill } from '../shared';

interface GameDayRowProps {
  gameDay: GameDay;
  selection: GameDaySelection;
}

export function GameDayRow({ gameDay, selection }: GameDayRowProps): ReactElement {
  const dateText = formatShortDate(parseISO(gameDay.date));
  const gameTitles = joinDetails(...gameDay.games.map((game) => game.title));
  if (gameDay.hasSlot) {
    return (
      <ListRow
        title={dateText}
        titleColor="textSecondary"
        subtitle={gameTitles}
        trailing={<StatusPill label="Has a slot" icon="checkmark" />}
      />
    );
  }
  return (
    <Checkbox
      label={dateText}
      subtitle={gameTitles}
      isChecked={selection.isSelected(gameDay)}
      onChange={(isChecked) => selection.setSelected(gameDay, isChecked)}
      trailing={
        gameDay.isPast ? (
          <StatusPill label="Past" tone="neutral" />
        ) : (
          isNewGameDay(gameDay) && <StatusPill label="New" tone="warning" />
        )
      }
    />
  );
}
