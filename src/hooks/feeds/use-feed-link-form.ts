import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { showToast } from '../../components/shared/toast';
import { feedLinkSchema, type FeedLinkValues } from '../../domain/feeds/feed-form';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { updateFeed } from '../../services/api/feeds';
import { useOnlineAction } from '../data/use-online-action';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';

interface FeedLinkForm {
  form: UseFormReturn<FeedLinkValues>;
  submitForm: () => void;
}

/** The write is not queued, because only the server can check a link. */
export function useFeedLinkForm(feedId: string): FeedLinkForm {
  const navigation = useAppNavigation();
  const updateAction = useOnlineAction(updateFeed);
  const form = useForm({ resolver: zodResolver(feedLinkSchema), defaultValues: { url: '' } });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveLink(input: FeedLinkValues): Promise<void> {
    const outcome = await updateAction.run({ feedId, input });
    if (!outcome.ok) {
      form.setError('url', { message: outcome.error.message }, { shouldFocus: true });
      return;
    }
    showToast('Link replaced');
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { form, submitForm: form.handleSubmit(saveLink) };
}
