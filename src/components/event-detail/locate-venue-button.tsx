import { useState, type ReactElement } from 'react';

import { canEditEventOrFeed } from '../../domain/permissions';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useDevice } from '../../hooks/device/use-device';
import { useMutate } from '../../hooks/data/use-mutate';
import { useRows } from '../../hooks/data/use-rows';
import type { Event } from '../../services/api/types';
import { Button, showToast } from '../shared';

const FAILURE_MESSAGES = {
  notFound: 'Not found on the map. Edit the event to set a travel time.',
  unavailable: 'We can’t search the map right now.',
  permissionDenied: 'Location access is off, so we can’t search the map.',
};

/**
 * Geocodes the location of a feed event, which the editor has no field for. It waits for a tap, because
 * Android asks for a permission first.
 */
export function LocateVenueButton({ event }: { event: Event }): ReactElement | null {
  const mutate = useMutate();
  const { location } = useDevice();
  const canEdit = canEditEventOrFeed(useRows(), event, useCurrentUser().id);
  const [isSearching, setIsSearching] = useState(false);
  if (!canEdit || !event.feedId || !event.locationText || event.lat !== null || event.cancelled) return null;

  async function locateVenue(): Promise<void> {
    setIsSearching(true);
    const result = await location.geocodeAddress(event.locationText);
    setIsSearching(false);
    if (result.status !== 'found') return showToast(FAILURE_MESSAGES[result.status], 'error');
    mutate('updateEvent', { eventId: event.id, input: result.coordinates });
    showToast('Found on the map');
  }

  return (
    <Button
      label="Locate for travel time and weather"
      icon="map-outline"
      variant="text"
      isLoading={isSearching}
      onPress={locateVenue}
    />
  );
}
