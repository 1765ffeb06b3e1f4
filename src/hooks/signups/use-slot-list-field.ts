import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { SheetFormValues } from '../../domain/signups/sheet-form';
import { getDefaultSlotDate, type SheetStarter } from '../../domain/signups/sheet-starters';
import { formatCount } from '../../domain/text';
import type { SignupSlotInput } from '../../services/api/types';
import { useConfirm } from '../device/use-confirm';
import { useDevice } from '../device/use-device';
import { useRows } from '../data/use-rows';
import { useToday } from '../device/use-today';

export interface SlotListField {
  slots: SignupSlotInput[];
  expandedSlotId: string | undefined;
  setExpandedSlotId: (slotId: string | undefined) => void;
  getLabelError: (index: number) => string | undefined;
  countClaims: (slotId: string) => number;
  addSlot: () => void;
  updateSlot: (slot: SignupSlotInput) => void;
  /** Asks first if the slot has claims. */
  removeSlot: (slotId: string) => void;
  replaceSlots: (slots: SheetStarter['slots']) => void;
  moveAllSlots: (date: string) => void;
}

export function useSlotListField(control: Control<SheetFormValues>): SlotListField {
  const rows = useRows();
  const today = useToday();
  const confirm = useConfirm();
  const { idGenerator } = useDevice();
  const { field, formState } = useController({ control, name: 'slots' });
  const [expandedSlotId, setExpandedSlotId] = useState<string>();
  const { value: slots, onChange: setSlots } = field;
  const slotErrors = formState.errors.slots;

  function countClaims(slotId: string): number {
    return rows.listRowsBy('claims', 'slotId', slotId).length;
  }

  function addSlot(): void {
    const id = idGenerator.generateId();
    setSlots([...slots, { id, date: slots.at(-1)?.date ?? getDefaultSlotDate(today), label: '', needed: 1 }]);
    setExpandedSlotId(id);
  }

  function removeSlot(slotId: string): void {
    const applyRemoval = (): void => setSlots(slots.filter(({ id }) => id !== slotId));
    const claimCount = countClaims(slotId);
    if (claimCount === 0) return applyRemoval();
    const message = `Saving will also remove its ${formatCount(claimCount, 'claim')}.`;
    void confirm({ title: 'Remove this slot?', message, confirmLabel: 'Remove' }, applyRemoval);
  }

  return {
    slots,
    expandedSlotId,
    setExpandedSlotId,
    getLabelError: (index) => slotErrors?.[index]?.label?.message,
    countClaims,
    addSlot,
    updateSlot: (slot) => setSlots(slots.map((other) => (other.id === slot.id ? slot : other))),
    removeSlot,
    replaceSlots: (newSlots) => setSlots(newSlots.map((slot) => ({ id: idGenerator.generateId(), ...slot }))),
    moveAllSlots: (date) => setSlots(slots.map((slot) => ({ ...slot, date }))),
  };
}
