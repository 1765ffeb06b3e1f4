import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { ReplaceLinkButton } from '../components/feeds/feed-buttons';
import { FeedOptionFields } from '../components/feeds/feed-option-fields';
import { Button, FormTextField, MissingItemScreen, StackScreen } from '../components/shared';
import { isUploadedFeed } from '../domain/feeds/feeds';
import { useFeedEditForm } from '../hooks/feeds/use-feed-edit-form';
import { useRows } from '../hooks/data/use-rows';
import type { ScreenProps } from '../navigation/routes';
import type { ScheduleFeed } from '../services/api/types';

function FeedEditor({ feed }: { feed: ScheduleFeed }): ReactElement {
  const { form, submitForm } = useFeedEditForm(feed);
  return (
    <FormProvider {...form}>
      <StackScreen title="Edit feed" footer={<Button label="Save feed" size="large" onPress={submitForm} />}>
        <FormTextField control={form.control} name="name" label="Name" />
        <FeedOptionFields circleId={feed.circleId} />
        {!isUploadedFeed(feed) && <ReplaceLinkButton feed={feed} />}
      </StackScreen>
    </FormProvider>
  );
}

export function FeedEditorScreen({ route }: ScreenProps<'FeedEditor'>): ReactElement {
  const { feedId } = route.params;
  const feed = useRows().getRow('scheduleFeeds', feedId);
  return feed ? <FeedEditor feed={feed} /> : <MissingItemScreen itemId={feedId} itemName="feed" />;
}
