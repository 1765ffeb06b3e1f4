import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { listCircleFeeds } from '../../domain/feeds/feeds';
import type { SheetFormValues } from '../../domain/signups/sheet-form';
import { listSheetStarters, type SheetStarter } from '../../domain/signups/sheet-starters';
import { useConfirm } from '../../hooks/device/use-confirm';
import { useRows } from '../../hooks/data/use-rows';
import type { SlotListField } from '../../hooks/signups/use-slot-list-field';
import { useToday } from '../../hooks/device/use-today';
import { isEqualJson } from '../../domain/json';
import { Chip, Field, Row } from '../shared';

const REPLACE_DIALOG = {
  title: 'Replace your slots?',
  message: 'This starter takes the place of the slots below.',
  confirmLabel: 'Replace',
};

/** A starter keeps a title that the user typed, and asks before it replaces slots that they edited. */
export function StarterChips({ slotList }: { slotList: SlotListField }): ReactElement {
  const confirm = useConfirm();
  const { control, setValue } = useFormContext<SheetFormValues>();
  const [circleId, title] = useWatch({ control, name: ['circleId', 'title'] });
  const [appliedStarter, setAppliedStarter] = useState<SheetStarter>();
  const hasSeason = listCircleFeeds(useRows(), circleId).some((feed) => feed.gameCount > 0);
  const starters = listSheetStarters(useToday(), hasSeason);

  function applyStarter(starter: SheetStarter): void {
    if (title === '' || title === appliedStarter?.title)
      setValue('title', starter.title, { shouldValidate: true });
    slotList.replaceSlots(starter.slots);
    setAppliedStarter(starter);
  }

  function selectStarter(starter: SheetStarter): void {
    const slots = slotList.slots.map(({ date, label, needed }) => ({ date, label, needed }));
    if (slots.length === 0 || isEqualJson(slots, appliedStarter?.slots)) applyStarter(starter);
    else void confirm(REPLACE_DIALOG, () => applyStarter(starter));
  }

  return (
    <Field label="Start from">
      <Row role="radiogroup" aria-label="Start from" gap="sm" canWrap>
        {starters.map((starter) => (
          <Chip
            key={starter.name}
            role="radio"
            label={starter.name}
            isSelected={starter.name === appliedStarter?.name}
            onPress={() => selectStarter(starter)}
          />
        ))}
      </Row>
    </Field>
  );
}
