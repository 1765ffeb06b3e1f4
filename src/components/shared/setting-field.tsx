import type { ReactElement } from 'react';

import type { EventSetting } from '../../services/api/types';
import { Field } from './field';
import { SegmentedControl } from './segmented-control';

const SETTING_OPTIONS: { value: EventSetting; label: string }[] = [
  { value: 'indoor', label: 'Indoor' },
  { value: 'outdoor', label: 'Outdoor' },
];

interface SettingFieldProps {
  value: EventSetting;
  onChange: (setting: EventSetting) => void;
}

/** Pressing the selected option resets the value to `unknown`. */
export function SettingField({ value, onChange }: SettingFieldProps): ReactElement {
  return (
    <Field label="Setting">
      <SegmentedControl
        label="Setting"
        options={SETTING_OPTIONS}
        value={value}
        onChange={(setting) => onChange(setting === value ? 'unknown' : setting)}
      />
    </Field>
  );
}
