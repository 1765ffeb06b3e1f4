import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { applyPhoneMask } from '../../domain/forms/input-masks';
import { useLocale } from '../../hooks/device/use-locale';
import { FormTextField, type FormTextFieldProps } from './form-text-field';

export function FormPhoneField<Values extends FieldValues, Output>(
  fieldProps: FormTextFieldProps<Values, Output>,
): ReactElement {
  const { regionCode } = useLocale();
  return (
    <FormTextField
      icon="call-outline"
      inputMode="tel"
      autoComplete="tel"
      applyMask={(text) => applyPhoneMask(text, regionCode)}
      {...fieldProps}
    />
  );
}
