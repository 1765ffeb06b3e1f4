import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { createOptionalPhoneSchema, createRequiredTextSchema } from '../domain/field-schemas';
import { formatPhone } from '../domain/phone';
import { LIMITS } from '../services/api/limits';
import { useCurrentUser } from './use-current-user';
import { useLocale } from './use-locale';
import { useMutate } from './use-mutate';
import { useMutationStatus } from './use-mutation-status';

interface ProfileForm {
  control: Control<
    { displayName: string; phone: string },
    unknown,
    { displayName: string; phone: string | null }
  >;
  /** Why the server refused the previous attempt, whose input refills the form. */
  rejectionMessage: string | undefined;
  submitForm: () => void;
}

export function useProfileForm(): ProfileForm {
  const user = useCurrentUser();
  const mutate = useMutate();
  const { regionCode, timeZone, uses24HourClock } = useLocale();
  const { rejection } = useMutationStatus(user.id);
  const profile = {
    ...user,
    ...(rejection?.mutation.name === 'updateAccount' && rejection.mutation.params.input),
  };

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        displayName: createRequiredTextSchema(LIMITS.Name, 'Enter your name.'),
        phone: createOptionalPhoneSchema(regionCode),
      }),
    ),
    defaultValues: { displayName: profile.displayName, phone: formatPhone(profile.phone ?? '', regionCode) },
  });

  const submitForm = handleSubmit((values) => {
    rejection?.discard();
    mutate('updateAccount', { input: { ...values, timeZone, uses24HourClock } });
  });

  return { control, rejectionMessage: rejection?.message, submitForm };
}
