import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import {
  listEditableSheets,
  NEW_SHEET_ID,
  type SeasonImportValues,
} from '../../domain/signups/season-import';
import { joinDetails } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { ChipSelect, FormTextField } from '../shared';
import { TeamFields } from '../signups/team-fields';

/** Chooses the sheet that gets the slots, or gives a new one its title and team. */
export function TargetSheetFields({ circleId }: { circleId: string }): ReactElement {
  const rows = useRows();
  const { control, resetField } = useFormContext<SeasonImportValues>();
  const { field: sheetField } = useController({ control, name: 'sheetId' });
  const sheetOptions = listEditableSheets(rows, circleId, useCurrentUser().id).map((sheet) => ({
    value: sheet.id,
    label: joinDetails(sheet.title, rows.getRow('teams', sheet.teamId)?.name),
  }));

  function selectSheet(sheetId: string): void {
    if (sheetId === sheetField.value) return;
    // An existing sheet hides these fields, so an invalid value in them would block the form unseen.
    resetField('title');
    resetField('teamName');
    sheetField.onChange(sheetId);
  }

  return (
    <>
      {sheetOptions.length > 0 && (
        <ChipSelect
          label="Add to"
          options={[{ value: NEW_SHEET_ID, label: 'A new sheet' }, ...sheetOptions]}
          value={sheetField.value}
          onChange={selectSheet}
        />
      )}
      {sheetField.value === NEW_SHEET_ID && (
        <>
          <FormTextField control={control} name="title" label="Sheet title" />
          <TeamFields />
        </>
      )}
    </>
  );
}
