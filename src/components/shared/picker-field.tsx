import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useTheme } from '../../theme';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { useStyles } from './picker-field.styles';
import { Pressable } from './pressable';
import { Text } from './text';

const IS_WHEEL = Platform.OS === 'ios';

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * The platform's picker: a dropdown on Android, and a wheel on iOS. The wheel opens on a press, because a
 * scroll of the screen that started on it would change the value.
 */
export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;
  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option.value);
  }
  return (
    <Field {...fieldProps}>
      <View style={styles.frame}>
        {IS_WHEEL && (
          <Pressable
            aria-label={`${fieldProps.label}: ${valueText}`}
            aria-expanded={isWheelOpen}
            onPress={() => setIsWheelOpen(!isWheelOpen)}
            style={styles.wheelButton}
          >
            <Text style={styles.wheelButtonText}>{valueText}</Text>
            <Icon name={isWheelOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
          </Pressable>
        )}
        {(!IS_WHEEL || isWheelOpen) && (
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
        )}
      </View>
    </Field>
  );
}
