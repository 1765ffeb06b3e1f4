import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { circleFormSchema } from '../../domain/circles/circle-form';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useMutate } from '../data/use-mutate';
import { useOnce } from '../use-once';
import { useRows } from '../data/use-rows';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';

interface CircleNameForm {
  isMissing: boolean;
  control: Control<{ name: string }>;
  submitForm: () => void;
}

export function useCircleNameForm(circleId: string): CircleNameForm {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const circle = useRows().getRow('circles', circleId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(circleFormSchema),
    defaultValues: { name: circle?.name ?? '' },
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  const saveName = useOnce((input: { name: string }) => {
    if (input.name !== circle?.name) mutate('renameCircle', { circleId, input });
    allowLeaving();
    navigation.goBack();
  });

  return { isMissing: !circle, control, submitForm: handleSubmit(saveName) };
}
