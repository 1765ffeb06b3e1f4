import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../../src/services/device/expo/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildPicker({ onChange = () => {}, onClose = () => {} } = {}) {
  return (
    <DateTimePicker
      mode="time"
      value={new Date(2027, 2, 9, 17, 0)}
      accessibilityLabel="Starts"
      accentColor="teal"
      onChange={onChange}
      onClose={onClose}
    />
  );
}

function selectValue(value) {
  const event = { nativeEvent: { timestamp: value.getTime() } };
  if (Platform.OS === 'android') openDialog.mock.lastCall[0].onValueChange(event, value);
  else fireEvent(screen.getByLabelText('Starts'), 'valueChange', event, value);
}

beforeEach(() => openDialog.mockClear());

test('reports the selected value', () => {
  const onChange = jest.fn();
  render(buildPicker({ onChange }));

  selectValue(new Date(2027, 2, 9, 18, 30));

  expect(onChange.mock.calls).toEqual([[new Date(2027, 2, 9, 18, 30)]]);
});

test('closes after a selection on Android only', () => {
  const onClose = jest.fn();
  render(buildPicker({ onClose }));

  selectValue(new Date(2027, 2, 9, 18, 30));

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('does not reopen the Android dialog when its parent renders again', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});
