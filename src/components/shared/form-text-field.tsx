import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Rewrites the text as it is typed or pasted. */
  applyMask?: (text: string) => string;
}

/** A TextField bound to a react-hook-form field, which also supplies its error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  applyMask,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={(text) => field.onChange(applyMask ? applyMask(text) : text)}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
