import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './chip';
import { useStyles } from './chip-select.styles';
import { Field, type FieldProps } from './field';

interface ChipOptionsProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; dotColor?: string }[];
  /** Further chips after the options, such as "Add a kid". */
  children?: ReactNode;
}

interface ChipSelectProps<Value> extends ChipOptionsProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChipSelect<Value extends string | number>({
  options,
  value: selectedValue,
  onChange,
  children,
  ...fieldProps
}: ChipSelectProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={useStyles().chips}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
            {...chipProps}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}

interface ChipMultiSelectProps<Value> extends ChipOptionsProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ChipMultiSelect<Value extends string | number>({
  options,
  values,
  onChange,
  children,
  ...fieldProps
}: ChipMultiSelectProps<Value>): ReactElement {
  function toggleValue(value: Value): void {
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }
  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={useStyles().chips}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
            {...chipProps}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}
