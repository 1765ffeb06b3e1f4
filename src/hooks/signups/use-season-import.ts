import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import {
  getDefaultImportTarget,
  getDefaultSlotFields,
  listGameDays,
  NEW_SHEET_ID,
  seasonImportSchema,
  type SeasonImportValues,
} from '../../domain/signups/season-import';
import { SNACK_SHEET } from '../../domain/signups/sheet-starters';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { ScheduleFeed } from '../../services/api/types';
import { useCreateSheet } from './use-create-sheet';
import { useGameDaySelection, type GameDaySelection } from './use-game-day-selection';
import { useMutate } from '../data/use-mutate';
import { useOnce } from '../use-once';
import { useRows } from '../data/use-rows';
import { useSignupViewer } from './use-signup-viewer';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';

interface SeasonImport {
  form: UseFormReturn<SeasonImportValues>;
  feed: ScheduleFeed;
  selectFeed: (feedId: string) => void;
  selection: GameDaySelection;
  submitForm: () => void;
}

/** Without `fixedSheetId`, the user chooses a sheet or creates one. */
export function useSeasonImport(initialFeed: ScheduleFeed, fixedSheetId: string | undefined): SeasonImport {
  const navigation = useAppNavigation();
  const rows = useRows();
  const { userId, today } = useSignupViewer();
  const mutate = useMutate();
  const createSheet = useCreateSheet();
  const [feed, setFeed] = useState(initialFeed);

  function buildDefaultValues(source: ScheduleFeed): SeasonImportValues {
    const target = getDefaultImportTarget(rows, source, userId);
    const targetSheetId = fixedSheetId ?? target.sheetId;
    return {
      ...target,
      ...getDefaultSlotFields(rows, targetSheetId),
      circleId: source.circleId,
      sheetId: targetSheetId,
      title: SNACK_SHEET.title,
    };
  }

  const [defaultValues] = useState(() => buildDefaultValues(initialFeed));
  const form = useForm<SeasonImportValues>({ resolver: zodResolver(seasonImportSchema), defaultValues });
  const sheetId = useWatch({ control: form.control, name: 'sheetId' });
  const gameDays = useMemo(
    () => listGameDays(rows, feed.id, sheetId, today),
    [rows, feed.id, sheetId, today],
  );
  const selection = useGameDaySelection(gameDays);
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function selectFeed(feedId: string): void {
    const selectedFeed = rows.getRow('scheduleFeeds', feedId);
    if (!selectedFeed || feedId === feed.id) return;
    const { title, label, needed } = form.getValues();
    form.reset({ ...buildDefaultValues(selectedFeed), title, label, needed });
    setFeed(selectedFeed);
  }

  const importSeason = useOnce(({ title, label, needed, ...team }: SeasonImportValues) => {
    const targetSheetId = sheetId === NEW_SHEET_ID ? createSheet(team, { title, slots: [] }) : sheetId;
    const input = { feedId: feed.id, label, needed, excludedDates: selection.excludedDates };
    mutate('importSeason', { sheetId: targetSheetId, input });
    allowLeaving();
    navigation.popTo('SignupSheet', { sheetId: targetSheetId });
  });

  return { form, feed, selectFeed, selection, submitForm: form.handleSubmit(importSeason) };
}
