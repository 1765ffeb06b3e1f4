import type { ReactElement } from 'react';

import { SETTING_LABELS } from '../../domain/events/events';
import { formatRuleDays, formatRuleEnd, formatSkippedRanges } from '../../domain/events/recurrence';
import { formatForecastLine } from '../../domain/packing/forecast';
import { joinDetails } from '../../domain/text';
import { useRows } from '../../hooks/data/use-rows';
import { useLocale } from '../../hooks/device/use-locale';
import type { Event, Forecast } from '../../services/api/types';
import { FeedTag } from '../feeds/feed-marker';
import { Note, VenueCard } from '../shared';
import { LocateVenueButton } from './locate-venue-button';

/** The venue, and the series or feed that the event belongs to. */
export function EventFacts({
  event,
  forecast,
}: {
  event: Event;
  forecast: Forecast | undefined;
}): ReactElement {
  const rows = useRows();
  const locale = useLocale();
  const rule = rows.getRow('series', event.seriesId)?.rule;
  const details = joinDetails(
    event.sport,
    SETTING_LABELS[event.setting],
    forecast && formatForecastLine(forecast, locale),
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
      {rows.listRows('circles').length > 1 && (
        <Note icon="people-outline" text={`Shared with ${rows.getRow('circles', event.circleId)?.name}`} />
      )}
      <FeedTag feedId={event.feedId} />
      {event.locationText === '' && details !== '' && <Note text={details} />}
      <VenueCard event={event} subtitle={details} />
      <LocateVenueButton event={event} />
    </>
  );
}
