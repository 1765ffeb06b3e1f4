import type { DateTimePicker } from '../../src/services/device/interaction';
import { formatPickerText, parsePickerText } from '../fakes/picker-text';

const INPUT_STYLE = {
  colorScheme: 'light dark',
  font: '16px Poppins_400Regular',
  padding: 12,
  borderRadius: 12,
  border: '1px solid',
};

/** The browser's own date or time input, labeled like `FakeDateTimePicker`. */
export const BrowserDateTimePicker: DateTimePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  accentColor,
  onChange,
}) => (
  <input
    type={mode}
    aria-label={`${accessibilityLabel} picker`}
    defaultValue={formatPickerText(mode, value)}
    min={minimumDate && formatPickerText(mode, minimumDate)}
    max={maximumDate && formatPickerText(mode, maximumDate)}
    style={{ ...INPUT_STYLE, borderColor: accentColor }}
    onChange={(event) => {
      const nextValue = parsePickerText(mode, event.target.value, value);
      if (nextValue) onChange(nextValue);
    }}
  />
);
