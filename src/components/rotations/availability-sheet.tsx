import type { ReactElement } from 'react';

import { ALL_WEEKDAYS, getOnlyDirection } from '../../domain/rotations/rotation-drivers';
import type { Disclosure } from '../../hooks/use-disclosure';
import type { RotationDriver } from '../../services/api/types';
import { BottomSheet, Button, Field, SegmentedControl, showToast, WeekdayPicker } from '../shared';

const DIRECTION_OPTIONS = [
  { value: 'both', label: 'Both' },
  { value: 'to', label: 'Drop-offs' },
  { value: 'from', label: 'Pick-ups' },
] as const;

interface AvailabilitySheetProps {
  sheet: Disclosure;
  title: string;
  driver: RotationDriver;
  onChange: (driver: RotationDriver) => void;
}

export function AvailabilitySheet({ sheet, title, driver, onChange }: AvailabilitySheetProps): ReactElement {
  function setWeekdays(weekdays: number[]): void {
    if (weekdays.length > 0) onChange({ ...driver, weekdays });
    else showToast('A driver needs at least one day.', 'error');
  }

  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={title}
      subtitle="Turn off what never works."
    >
      <Field label="Days">
        <WeekdayPicker label="Days" weekdays={driver.weekdays ?? ALL_WEEKDAYS} onChange={setWeekdays} />
      </Field>
      <Field label="Drives">
        <SegmentedControl
          label="Drives"
          options={DIRECTION_OPTIONS}
          value={getOnlyDirection(driver) ?? 'both'}
          onChange={(value) =>
            onChange({ ...driver, directions: value === 'both' ? ['to', 'from'] : [value] })
          }
        />
      </Field>
      <Button label="Done" size="large" onPress={sheet.close} />
    </BottomSheet>
  );
}
