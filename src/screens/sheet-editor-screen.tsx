import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import {
  Button,
  GroupedRow,
  MissingItemScreen,
  Note,
  RejectionReason,
  SectionHeader,
  StackListScreen,
} from '../components/shared';
import { SharedDateRow } from '../components/sheet-editor/shared-date-row';
import { SheetFields } from '../components/sheet-editor/sheet-fields';
import { SlotEditorRow } from '../components/sheet-editor/slot-editor-row';
import { StarterChips } from '../components/sheet-editor/starter-chips';
import { SlotListFooter } from '../components/signups/slot-list-footer';
import { MAX_SLOT_COUNT } from '../domain/signups/sheet-form';
import { useRows } from '../hooks/data/use-rows';
import { useSheetForm } from '../hooks/signups/use-sheet-form';
import { useSlotListField } from '../hooks/signups/use-slot-list-field';
import type { ScreenProps } from '../navigation/routes';

export function SheetEditorScreen({ route }: ScreenProps<'SheetEditor'>): ReactElement {
  const { sheetId, rejectionId } = route.params;
  const sheet = useRows().getRow('signupSheets', sheetId);
  const { form, submitForm, generateFromSeason } = useSheetForm(sheet, rejectionId);
  const slotList = useSlotListField(form.control);
  const { slots, addSlot, getLabelError } = slotList;
  if (sheetId && !sheet) return <MissingItemScreen itemId={sheetId} itemName="sheet" />;
  return (
    <FormProvider {...form}>
      <StackListScreen
        title={sheet ? 'Edit sheet' : 'New sheet'}
        footer={<Button label="Save sheet" size="large" onPress={submitForm} />}
        data={slots}
        keyExtractor={(slot) => slot.id}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={slots.length}>
            <SlotEditorRow slot={item} labelError={getLabelError(index)} slotList={slotList} />
          </GroupedRow>
        )}
        emptyState={<Note text="Add them one by one, or get one for every game day." />}
        ListFooterComponent={
          <SlotListFooter
            onAddSlot={slots.length < MAX_SLOT_COUNT ? addSlot : undefined}
            onGenerate={generateFromSeason}
          />
        }
      >
        <RejectionReason rejectionId={rejectionId} />
        {!sheet && <StarterChips slotList={slotList} />}
        <SheetFields isNewSheet={!sheet} />
        <SectionHeader title="Slots" />
        <SharedDateRow slotList={slotList} />
      </StackListScreen>
    </FormProvider>
  );
}
