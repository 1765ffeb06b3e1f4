import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocale } from '../../hooks/use-locale';
import { FormTextField, type FormTextFieldProps } from './form-text-field';
import { applyPhoneMask } from './input-masks';

export function FormPhoneField<Values extends FieldValues, Output>(fieldProps: FormTextFieldProps<Values, Output>): ReactElement {
  const { regionCode } = useLocale();
  return <FormTextField icon="call-outline" inputMode="tel" autoComplete="tel" applyMask={(text) => applyPhoneMask(text, regionCode)} {...fieldProps} />;
}
