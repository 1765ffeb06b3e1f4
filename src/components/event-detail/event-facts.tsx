import type { ReactElement } from 'react';

import { formatRuleDays, formatRuleEnd, formatSkippedRanges } from '../../domain/recurrence';
import { joinDetails } from '../../domain/text';
import { useDevice } from '../../hooks/use-device';
import { useRows } from '../../hooks/use-rows';
import type { Event, EventSetting } from '../../services/api/types';
import { Icon, IconTile, ListRow, Note, RowGroup, showToast } from '../shared';

const SETTING_LABELS: Record<EventSetting, string | null> = {
  indoor: 'Indoor',
  outdoor: 'Outdoor',
  unknown: null,
};

/** The venue, and the series or feed that the event belongs to. */
export function EventFacts({ event }: { event: Event }): ReactElement {
  const { linkOpener } = useDevice();
  const rows = useRows();
  const rule = rows.getRow('series', event.seriesId)?.rule;
  const feed = rows.getRow('scheduleFeeds', event.feedId);
  const { locationText, lat, lng, arrivalOffsetMinutes } = event;
  const details = joinDetails(
    event.sport,
    SETTING_LABELS[event.setting],
    arrivalOffsetMinutes > 0 && `Arrive ${arrivalOffsetMinutes} min early`,
  );

  function openMaps(): void {
    const coordinates = lat !== null && lng !== null ? { lat, lng } : undefined;
    linkOpener
      .openMaps({ locationText, coordinates })
      .catch(() => showToast('No maps app could open this place.', 'error'));
  }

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
      {feed && <Note icon="link-outline" text={`From ${feed.name || 'a schedule feed'}`} />}
      {locationText === '' && details !== '' && <Note text={details} />}
      {locationText !== '' && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="location-outline" />}
            title={locationText}
            subtitle={details || 'Open in Maps'}
            trailing={<Icon name="navigate-outline" />}
            onPress={openMaps}
          />
        </RowGroup>
      )}
    </>
  );
}
