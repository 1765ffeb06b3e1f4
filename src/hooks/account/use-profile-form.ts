import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createOptionalPhoneSchema, createRequiredTextSchema } from '../../domain/forms/field-schemas';
import { formatPhone } from '../../domain/phone';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { LIMITS } from '../../services/api/limits';
import type { UpdateAccountInput, User } from '../../services/api/types';
import { useCurrentUser } from '../data/use-current-user';
import { useLocale } from '../device/use-locale';
import { useMutate } from '../data/use-mutate';
import { useOnce } from '../use-once';
import { useRejections, type Rejection } from '../data/use-rejections';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';

type Profile = Pick<User, 'displayName' | 'phone'>;
type ProfileValues = Record<keyof Profile, string>;

export interface ProfileForm {
  control: Control<ProfileValues, unknown, Profile>;
  /** The previous attempt, if the server refused it. Its input refills the form. */
  rejectionId: string | undefined;
  submitForm: () => void;
}

interface ProfileFormState {
  form: UseFormReturn<ProfileValues, unknown, Profile>;
  rejectionId: string | undefined;
  saveProfile: (profile: Profile) => void;
}

function getRejectedInput(rejection: Rejection | undefined): UpdateAccountInput {
  return rejection?.mutation.name === 'updateAccount' ? rejection.mutation.params.input : {};
}

function useProfileFormState(): ProfileFormState {
  const user = useCurrentUser();
  const mutate = useMutate();
  const { regionCode } = useLocale();
  const rejection = useRejections(user.id).find((candidate) => 'displayName' in getRejectedInput(candidate));
  const profile = { ...user, ...getRejectedInput(rejection) };

  const form = useForm({
    resolver: zodResolver(
      z.object({
        displayName: createRequiredTextSchema(LIMITS.Name, 'Enter your name.'),
        phone: createOptionalPhoneSchema(regionCode),
      }),
    ),
    defaultValues: { displayName: profile.displayName, phone: formatPhone(profile.phone ?? '', regionCode) },
  });

  function saveProfile(input: Profile): void {
    rejection?.discard();
    mutate('updateAccount', { input });
  }

  return { form, rejectionId: rejection?.id, saveProfile };
}

/** For the first sign-in. Saving a name changes the app's stage, which closes the screen. */
export function useProfileSetup(): ProfileForm {
  const { form, rejectionId, saveProfile } = useProfileFormState();
  return { control: form.control, rejectionId, submitForm: form.handleSubmit(saveProfile) };
}

export function useProfileEditor(): ProfileForm {
  const navigation = useAppNavigation();
  const { form, rejectionId, saveProfile } = useProfileFormState();
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  const saveAndClose = useOnce((profile: Profile) => {
    saveProfile(profile);
    allowLeaving();
    navigation.goBack();
  });

  return { control: form.control, rejectionId, submitForm: form.handleSubmit(saveAndClose) };
}
