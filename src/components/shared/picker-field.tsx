import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { Field, type FieldProps } from './field';
import { useStyles } from './picker-field.styles';

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker: a wheel on iOS, a dropdown on Android. */
export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option.value);
  }
  return (
    <Field {...fieldProps}>
      <View style={styles.frame}>
        <Picker
          aria-label={fieldProps.label}
          accessibilityLabel={fieldProps.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(_value, index) => selectOption(index)}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}
