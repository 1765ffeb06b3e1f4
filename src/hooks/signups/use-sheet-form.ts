import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { showToast } from '../../components/shared/toast';
import { hasFields } from '../../domain/forms/changed-fields';
import type { RowView } from '../../domain/row-view';
import {
  applySheetUpdate,
  buildNewSheetValues,
  buildSheetUpdate,
  sheetFormSchema,
  toSheetFormValues,
  type SheetFormValues,
} from '../../domain/signups/sheet-form';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { SignupSheet } from '../../services/api/types';
import { useCurrentUser } from '../data/use-current-user';
import { useMutate } from '../data/use-mutate';
import { useRejection, type Rejection } from '../data/use-rejections';
import { useRows } from '../data/use-rows';
import { useOnce } from '../use-once';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';
import { useCreateSheet } from './use-create-sheet';

interface SheetForm {
  form: UseFormReturn<SheetFormValues>;
  submitForm: () => void;
  /** Saves the sheet, then opens Season Import on it. */
  generateFromSeason: () => void;
}

function applyRejectedInput(
  rows: RowView,
  values: SheetFormValues,
  rejection: Rejection | undefined,
): SheetFormValues {
  const mutation = rejection?.mutation;
  if (mutation?.name === 'updateSheet') return applySheetUpdate(values, mutation.params.input);
  if (mutation?.name !== 'createSheet') return values;
  const team = rows.getRow('teams', mutation.params.teamId);
  const teamValues = team && { circleId: team.circleId, teamId: team.id };
  return { ...applySheetUpdate(values, mutation.params.input), ...teamValues };
}

/** The field with the error can be far out of view in a long list of slots. */
function reportInvalidForm(): void {
  showToast('Not saved yet. Check the fields marked in red.', 'error');
}

/** Edits `sheet`, or creates one when it is undefined. */
export function useSheetForm(sheet: SignupSheet | undefined, rejectionId: string | undefined): SheetForm {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const mutate = useMutate();
  const createSheet = useCreateSheet();
  const rejection = useRejection(rejectionId);
  const [savedValues] = useState(() =>
    sheet ? toSheetFormValues(rows, sheet) : buildNewSheetValues(rows, user.id),
  );
  const form = useForm<SheetFormValues>({
    resolver: zodResolver(sheetFormSchema),
    defaultValues: applyRejectedInput(rows, savedValues, rejection),
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  /** Returns the sheet's id. */
  function saveSheet(values: SheetFormValues): string {
    rejection?.discard();
    allowLeaving();
    const { title, note, slots, ...team } = values;
    if (!sheet) return createSheet(team, { title, note, slots });
    const input = buildSheetUpdate(savedValues, values);
    if (hasFields(input)) mutate('updateSheet', { sheetId: sheet.id, input });
    return sheet.id;
  }

  const saveAndOpenSheet = useOnce((values: SheetFormValues) =>
    navigation.popTo('SignupSheet', { sheetId: saveSheet(values) }),
  );
  const saveAndOpenImport = useOnce((values: SheetFormValues) =>
    navigation.replace('SeasonImport', { circleId: values.circleId, sheetId: saveSheet(values) }),
  );

  return {
    form,
    submitForm: form.handleSubmit(saveAndOpenSheet, reportInvalidForm),
    generateFromSeason: form.handleSubmit(saveAndOpenImport, reportInvalidForm),
  };
}
