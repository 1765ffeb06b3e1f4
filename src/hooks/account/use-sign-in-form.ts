import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { signInSchema } from '../../domain/account/sign-in';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { toApiError } from '../../services/api/api-error';
import { useAuth } from '../data/use-auth';

interface SignInForm {
  control: Control<{ email: string }>;
  hasSessionExpired: boolean;
  isSubmitting: boolean;
  submitForm: () => void;
}

export function useSignInForm(): SignInForm {
  const navigation = useAppNavigation();
  const { status, user, requestSignInCode } = useAuth();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: user?.email ?? '' },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    // The next screen's KeyboardAvoidingView would miss a keyboard that is already open when it mounts.
    Keyboard.dismiss();
    try {
      await requestSignInCode(email);
      navigation.navigate('SignInCode', { email });
    } catch (error) {
      setError('email', { message: toApiError(error).message });
    }
  });

  return {
    control,
    hasSessionExpired: status === 'expired',
    isSubmitting: formState.isSubmitting,
    submitForm,
  };
}
