import type { ReactElement } from 'react';

import { getFeedPromptKey, type FeedPrompt } from '../../domain/hub/feed-prompts';
import { useAppServices } from '../../hooks/data/use-app-services';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { AddKidToFeedButton } from '../feeds/feed-buttons';
import { Banner, Button, ButtonRow } from '../shared';

export function FeedPromptBanner({ kid, feeds }: FeedPrompt): ReactElement {
  const navigation = useAppNavigation();
  const { stores, updateDeviceState } = useAppServices();
  const { name, circleId } = kid;
  const circleName = useRows().getRow('circles', circleId)?.name;
  const onlyFeed = feeds.length === 1 ? feeds[0] : undefined;
  const feedText = onlyFeed?.name ?? `a schedule in ${circleName}`;

  function dismissPrompt(): void {
    const { dismissedFeedPromptKeys } = stores.deviceState.getState();
    const keys = feeds.map((feed) => getFeedPromptKey(kid, feed));
    updateDeviceState({ dismissedFeedPromptKeys: [...dismissedFeedPromptKeys, ...keys] });
  }

  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      message={`Is ${name} on ${feedText}?`}
      detail={`Until you add ${name}, there are no rides or alerts for those events.`}
    >
      <ButtonRow>
        {onlyFeed ? (
          <AddKidToFeedButton feed={onlyFeed} kid={kid} variant="primary" />
        ) : (
          <Button
            label="See schedules"
            aria-label={`See schedules for ${name}`}
            onPress={() => navigation.navigate('ScheduleFeeds', { circleId })}
          />
        )}
        <Button
          label="No"
          aria-label={`No, ${name} isn’t on ${feedText}`}
          variant="outline"
          onPress={dismissPrompt}
        />
      </ButtonRow>
    </Banner>
  );
}
