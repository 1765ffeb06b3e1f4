import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { addExpectedKidIds } from '../../domain/events/kid-change';
import { feedEditSchema, type FeedEditValues } from '../../domain/feeds/feed-form';
import { hasFields, pickChangedFields } from '../../domain/forms/changed-fields';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { ScheduleFeed } from '../../services/api/types';
import { useMutate } from '../data/use-mutate';
import { useOnce } from '../use-once';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';

interface FeedEditForm {
  form: UseFormReturn<FeedEditValues>;
  submitForm: () => void;
}

export function useFeedEditForm({ id, name, kidIds, color }: ScheduleFeed): FeedEditForm {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const [savedValues] = useState({ name, kidIds, color });
  const form = useForm({ resolver: zodResolver(feedEditSchema), defaultValues: savedValues });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  const saveFeed = useOnce((values: FeedEditValues) => {
    const input = addExpectedKidIds(pickChangedFields(savedValues, values), savedValues.kidIds);
    if (hasFields(input)) mutate('updateFeed', { feedId: id, input });
    allowLeaving();
    navigation.goBack();
  });

  return { form, submitForm: form.handleSubmit(saveFeed) };
}
