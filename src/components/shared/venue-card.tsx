import type { ReactElement } from 'react';

import { useDevice } from '../../hooks/device/use-device';
import type { Event } from '../../services/api/types';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { RowGroup } from './row-group';
import { IconTile } from './tiles';
import { showToast } from './toast';

export function VenueCard({ event, subtitle }: { event: Event; subtitle?: string }): ReactElement | null {
  const { linkOpener } = useDevice();
  const { locationText, lat, lng } = event;
  if (!locationText) return null;

  function openMaps(): void {
    const coordinates = lat !== null && lng !== null ? { lat, lng } : undefined;
    linkOpener
      .openMaps({ locationText, coordinates })
      .catch(() => showToast('No maps app could open this place.', 'error'));
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="location-outline" />}
        title={locationText}
        subtitle={subtitle || 'Open in Maps'}
        trailing={<Icon name="navigate-outline" />}
        onPress={openMaps}
      />
    </RowGroup>
  );
}
