import { useState } from 'react';

import type { GameDay } from '../../domain/signups/season-import';

export interface GameDaySelection {
  gameDays: GameDay[];
  selectedCount: number;
  excludedDates: string[];
  isSelected: (gameDay: GameDay) => boolean;
  setSelected: (gameDay: GameDay, isSelected: boolean) => void;
}

/** Upcoming days start selected, unless an earlier import skipped them. A day that has a slot cannot be selected. */
export function useGameDaySelection(gameDays: GameDay[]): GameDaySelection {
  const [choicesByDate, setChoicesByDate] = useState<Record<string, boolean>>({});
  const isSelected = ({ date, hasSlot, isPast, wasOffered }: GameDay): boolean =>
    !hasSlot && (choicesByDate[date] ?? !(isPast || wasOffered));
  return {
    gameDays,
    selectedCount: gameDays.filter(isSelected).length,
    excludedDates: gameDays.filter((gameDay) => !isSelected(gameDay)).map(({ date }) => date),
    isSelected,
    setSelected: ({ date }, value) => setChoicesByDate((choices) => ({ ...choices, [date]: value })),
  };
}
