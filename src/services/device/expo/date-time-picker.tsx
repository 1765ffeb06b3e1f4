import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../interaction';
import { locale } from './locale';

/** The picker sets its own width. Centered, it extends into a narrow card's padding on both sides. */
function InlinePicker({
  maxWidth,
  onChange,
  onClose: _onClose,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      onValueChange={(_event, value) => onChange(value)}
      style={{ alignSelf: 'center', maxWidth }}
    />
  );
}

/** Opens once, on mount. The library's component reopens on each new callback, which resets the selection. */
function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    const { uses24HourClock, weekStartsOn } = locale.getSettings();
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock,
      firstDayOfWeek: weekStartsOn,
      onValueChange: (_event, nextValue) => {
        onChange(nextValue);
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
