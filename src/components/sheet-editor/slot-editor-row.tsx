import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import { formatIsoDate } from '../../domain/dates';
import { formatSlotName } from '../../domain/signups/signup-text';
import { joinDetails } from '../../domain/text';
import type { SlotListField } from '../../hooks/signups/use-slot-list-field';
import type { SignupSlotInput } from '../../services/api/types';
import { Button, DateTile, DateTimeRow, FieldError, Icon, ListRow, Row, TextField } from '../shared';
import { QuantityStepper } from '../signups/quantity-stepper';

interface SlotEditorRowProps {
  slot: SignupSlotInput;
  labelError: string | undefined;
  slotList: SlotListField;
}

function CollapsedSlot({ slot, labelError, slotList }: SlotEditorRowProps): ReactElement {
  const label = slot.label.trim() || 'New slot';
  const claimCount = slotList.countClaims(slot.id);
  return (
    <>
      <ListRow
        aria-label={`Edit ${formatSlotName({ label, date: slot.date })}`}
        leading={
          <DateTile date={parseISO(slot.date)} caption="month" tone={labelError ? 'danger' : 'primary'} />
        }
        title={label}
        subtitle={joinDetails(`${slot.needed} needed`, claimCount > 0 && `${claimCount} signed up`)}
        trailing={<Icon name="create-outline" />}
        onPress={() => slotList.setExpandedSlotId(slot.id)}
      />
      <FieldError message={labelError} />
    </>
  );
}

function ExpandedSlot({ slot, labelError, slotList }: SlotEditorRowProps): ReactElement {
  const { countClaims, updateSlot, removeSlot, setExpandedSlotId } = slotList;
  return (
    <>
      <TextField
        label="What to bring or do"
        placeholder="Orange slices"
        autoFocus={slot.label === ''}
        value={slot.label}
        error={labelError}
        onChangeText={(label) => updateSlot({ ...slot, label })}
      />
      <DateTimeRow
        label="Day"
        modes={['date']}
        value={parseISO(slot.date)}
        onChange={(date) => updateSlot({ ...slot, date: formatIsoDate(date) })}
      />
      <QuantityStepper
        value={slot.needed}
        claimCount={countClaims(slot.id)}
        onChange={(needed) => updateSlot({ ...slot, needed })}
      />
      <Row justify="space-between" canWrap>
        <Button
          label="Remove slot"
          icon="trash-outline"
          variant="dangerText"
          onPress={() => removeSlot(slot.id)}
        />
        <Button label="Done" icon="checkmark" variant="tonal" onPress={() => setExpandedSlotId(undefined)} />
      </Row>
    </>
  );
}

export function SlotEditorRow(props: SlotEditorRowProps): ReactElement {
  return props.slot.id === props.slotList.expandedSlotId ? (
    <ExpandedSlot {...props} />
  ) : (
    <CollapsedSlot {...props} />
  );
}
