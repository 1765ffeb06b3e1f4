import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { FeedLinkFields } from '../components/feeds/feed-link-fields';
import { FeedTile } from '../components/feeds/feed-marker';
import { Button, Card, ListRow, MissingItemScreen, Note, StackScreen } from '../components/shared';
import { formatFeedSource } from '../domain/feeds/feeds';
import { useRows } from '../hooks/data/use-rows';
import { useFeedLinkForm } from '../hooks/feeds/use-feed-link-form';
import type { ScreenProps } from '../navigation/routes';

export function FeedLinkScreen({ route }: ScreenProps<'FeedLink'>): ReactElement {
  const { feedId } = route.params;
  const feed = useRows().getRow('scheduleFeeds', feedId);
  const { form, submitForm } = useFeedLinkForm(feedId);
  if (!feed) return <MissingItemScreen itemId={feedId} itemName="feed" />;
  return (
    <FormProvider {...form}>
      <StackScreen
        title="Replace link"
        footer={
          <Button
            label="Save link"
            size="large"
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        }
      >
        <Card>
          <ListRow leading={<FeedTile feed={feed} />} title={feed.name} subtitle={formatFeedSource(feed)} />
        </Card>
        <FeedLinkFields />
        <Note text="Drivers, riders and turns stay. Upcoming events that aren’t at the new link are marked cancelled." />
      </StackScreen>
    </FormProvider>
  );
}
