import type { ReactElement } from 'react';

import { formatShortDate } from '../../domain/dates';
import { formatEventTime, getEventDate } from '../../domain/events/events';
import { describeFeedOwnedFields, listFeedOwnedFields } from '../../domain/events/feed-event-fields';
import { joinDetails } from '../../domain/text';
import { useLocale } from '../../hooks/device/use-locale';
import { useRows } from '../../hooks/data/use-rows';
import type { Event } from '../../services/api/types';
import { Banner, PageHeading } from '../shared';

/** Shows what the feed owns, in place of those fields. */
export function FeedEventSummary({ event }: { event: Event }): ReactElement {
  const feed = useRows().getRow('scheduleFeeds', event.feedId);
  const timeText = formatEventTime(event, useLocale());
  return (
    <>
      <PageHeading
        title={event.title}
        subtitle={joinDetails(formatShortDate(getEventDate(event)), timeText, event.locationText)}
      />
      <Banner
        icon="link-outline"
        message={`From ${feed?.name || 'a schedule feed'}`}
        detail={describeFeedOwnedFields(listFeedOwnedFields(event))}
      />
    </>
  );
}
