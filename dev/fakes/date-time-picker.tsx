import { TextInput } from 'react-native';

import type { DateTimePicker } from '../../src/services/device/interaction';
import { formatPickerText, parsePickerText } from './picker-text';

/** A text input, labeled "`accessibilityLabel` picker", that takes `YYYY-MM-DD` or `HH:mm`. */
export const FakeDateTimePicker: DateTimePicker = ({ mode, value, accessibilityLabel, onChange }) => (
  <TextInput
    accessibilityLabel={`${accessibilityLabel} picker`}
    defaultValue={formatPickerText(mode, value)}
    onChangeText={(text) => {
      const nextValue = parsePickerText(mode, text, value);
      if (nextValue) onChange(nextValue);
    }}
  />
);
