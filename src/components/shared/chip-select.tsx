import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { setIncluded } from '../../domain/arrays';
import { Chip } from './chip';
import { useStyles } from './chip-select.styles';
import { Field, type FieldProps } from './field';

/** Wraps chips with even gaps, allowing for the height that their touch targets add. */
export function ChipRow(viewProps: ViewProps): ReactElement {
  return <View {...viewProps} style={useStyles().chips} />;
}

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
      <ChipRow role="radiogroup" aria-label={fieldProps.label}>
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
      </ChipRow>
    </Field>
  );
}

interface ChipMultiSelectProps<Value> extends ChipOptionsProps<Value> {
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function ChipMultiSelect<Value extends string | number>({
  options,
  values,
  onChange,
  children,
  ...fieldProps
}: ChipMultiSelectProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipRow role="group" aria-label={fieldProps.label}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            isSelected={values.includes(value)}
            onPress={() => onChange(setIncluded(values, value, !values.includes(value)))}
            {...chipProps}
          />
        ))}
        {children}
      </ChipRow>
    </Field>
  );
}
