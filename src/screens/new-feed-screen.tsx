import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { FeedFileFields } from '../components/feeds/feed-file-fields';
import { FeedLinkFields } from '../components/feeds/feed-link-fields';
import { FeedOptionFields } from '../components/feeds/feed-option-fields';
import { Button, SegmentedControl, StackScreen } from '../components/shared';
import { useNewFeedForm } from '../hooks/feeds/use-new-feed-form';
import type { ScreenProps } from '../navigation/routes';

const SOURCE_OPTIONS = [
  { value: 'link', label: 'Paste a link' },
  { value: 'file', label: 'Upload a file' },
] as const;

export function NewFeedScreen({ route }: ScreenProps<'NewFeed'>): ReactElement {
  const feedForm = useNewFeedForm(route.params.circleId);
  const { form, source, submitForm } = feedForm;
  return (
    <FormProvider {...form}>
      <StackScreen
        title="Add a schedule"
        footer={
          <Button
            label="Import schedule"
            size="large"
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        }
      >
        <SegmentedControl
          label="Source"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={(value) => form.setValue('source', value)}
        />
        {source === 'link' ? <FeedLinkFields /> : <FeedFileFields feedForm={feedForm} />}
        <FeedOptionFields circleId={route.params.circleId} />
      </StackScreen>
    </FormProvider>
  );
}
