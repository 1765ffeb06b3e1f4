import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { circleFormSchema } from '../../domain/circles/circle-form';
import { createRequiredTextSchema } from '../../domain/forms/field-schemas';
import { applyInviteCodeMask } from '../../domain/forms/input-masks';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAppStage } from '../../navigation/use-app-stage';
import { joinCircle } from '../../services/api/circles';
import { LIMITS } from '../../services/api/limits';
import { useDevice } from '../device/use-device';
import { useLocale } from '../device/use-locale';
import { useMutate } from '../data/use-mutate';
import { useOnce } from '../use-once';
import { useOnlineAction } from '../data/use-online-action';

const joinCircleSchema = z.object({
  inviteCode: createRequiredTextSchema(LIMITS.JoinCircleInput.inviteCode, 'Enter the invite code.'),
});

/** Opens a further circle on the Circle tab. The first one changes the app's stage, which opens the Hub. */
function useOpenAddedCircle(): (circleId: string) => void {
  const navigation = useAppNavigation();
  const hasOtherCircle = useAppStage() === 'ready';
  return (circleId) => {
    if (hasOtherCircle) navigation.popTo('Tabs', { screen: 'Circle', params: { circleId } });
  };
}

export function useCreateCircleForm(): { control: Control<{ name: string }>; submitForm: () => void } {
  const mutate = useMutate();
  const openAddedCircle = useOpenAddedCircle();
  const { timeZone } = useLocale();
  const { idGenerator } = useDevice();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(circleFormSchema),
    defaultValues: { name: '' },
  });

  const saveCircle = useOnce(({ name }: { name: string }) => {
    const circleId = idGenerator.generateId();
    mutate('createCircle', { input: { id: circleId, name, timeZone } });
    openAddedCircle(circleId);
  });

  return { control, submitForm: handleSubmit(saveCircle) };
}

interface JoinCircleForm {
  control: Control<{ inviteCode: string }>;
  isSubmitting: boolean;
  submitForm: () => void;
}

export function useJoinCircleForm(linkedInviteCode: string): JoinCircleForm {
  const joinAction = useOnlineAction(joinCircle);
  const openAddedCircle = useOpenAddedCircle();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinCircleSchema),
    defaultValues: { inviteCode: applyInviteCodeMask(linkedInviteCode) },
  });

  const submitForm = handleSubmit(async (input) => {
    const outcome = await joinAction.run({ input });
    if (outcome.ok) openAddedCircle(outcome.result.circleId);
    else setError('inviteCode', { message: outcome.error.message });
  });

  return { control, isSubmitting: joinAction.isRunning, submitForm };
}
