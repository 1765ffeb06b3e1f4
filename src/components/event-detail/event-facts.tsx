import type { ReactElement } from 'react';

import { formatRuleDays, formatRuleEnd, formatSkippedRanges } from '../../domain/recurrence';
import { joinDetails } from '../../domain/text';
import { useRows } from '../../hooks/use-rows';
import type { Event, EventSetting } from '../../services/api/types';
import { FeedTag } from '../feeds/feed-marker';
import { Note } from '../shared';
import { VenueCard } from './venue-card';

const SETTING_LABELS: Record<EventSetting, string | null> = {
  indoor: 'Indoor',
  outdoor: 'Outdoor',
  unknown: null,
};

/** The venue, and the series or feed that the event belongs to. */
export function EventFacts({ event }: { event: Event }): ReactElement {
  const rows = useRows();
  const rule = rows.getRow('series', event.seriesId)?.rule;
  const details = joinDetails(
    event.sport,
    SETTING_LABELS[event.setting],
    event.arrivalOffsetMinutes > 0 && `Arrive ${event.arrivalOffsetMinutes} min early`,
  );
  return (
    <>
      {rule && (
        <Note
          icon="repeat-outline"
          text={joinDetails(
            formatRuleDays(rule),
            formatRuleEnd(rule, new Date(event.start)),
            formatSkippedRanges(rule),
          )}
        />
      )}
      <FeedTag feedId={event.feedId} />
      {event.locationText === '' && details !== '' && <Note text={details} />}
      <VenueCard event={event} subtitle={details} />
    </>
  );
}
