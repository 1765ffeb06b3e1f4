import { canEditEventOrFeed } from '../domain/permissions';
import type { ApplyTo } from '../services/api/types';
import type { LocationService } from '../services/device/location';
import type { AppStores } from '../stores/app-stores';
import type { VenueLookup } from '../stores/device-state-store';
import type { Mutate } from './mutation-queue';
import { coalesceRuns } from './serial-tasks';
import type { Session } from './session';

/** Bounds the retries on a device whose geocoder never answers. */
const MAX_ATTEMPT_COUNT = 10;

/** Adds coordinates to events that were saved without them. Its lookups survive a restart. */
export interface VenueGeocoder {
  enqueueLookup(eventId: string, applyTo: ApplyTo | undefined): void;
  /** Attempts each stored lookup once. A lookup stays while the geocoder is unavailable. */
  runLookups(): Promise<void>;
}

interface VenueGeocoderDependencies {
  location: LocationService;
  stores: AppStores;
  session: Session;
  mutate: Mutate;
}

export function createVenueGeocoder({
  location,
  stores,
  session,
  mutate,
}: VenueGeocoderDependencies): VenueGeocoder {
  const listLookups = (): VenueLookup[] => stores.deviceState.getState().venueLookups;

  /** Returns undefined if the event is gone, has coordinates, or is not the user's to edit. */
  function findTextToGeocode(eventId: string): string | undefined {
    const { rows } = stores.rowView.getState();
    const { user } = stores.auth.getState();
    const event = rows.getRow('events', eventId);
    return user && event?.lat === null && canEditEventOrFeed(rows, event, user.id)
      ? event.locationText
      : undefined;
  }

  async function attemptLookup({ eventId, applyTo }: VenueLookup): Promise<{ needsRetry: boolean }> {
    const locationText = findTextToGeocode(eventId);
    if (!locationText) return { needsRetry: false };
    const result = await location.geocodeAddress(locationText);
    if (result.status === 'found' && findTextToGeocode(eventId) === locationText)
      mutate('updateEvent', { eventId, applyTo, input: result.coordinates });
    return { needsRetry: result.status === 'unavailable' };
  }

  const runLookups = coalesceRuns(async () => {
    for (const lookup of listLookups()) {
      const { needsRetry } = await attemptLookup(lookup);
      if (!stores.auth.getState().user) return;
      const venueLookups = listLookups().filter((other) => other !== lookup);
      const attemptCount = lookup.attemptCount + 1;
      if (needsRetry && attemptCount < MAX_ATTEMPT_COUNT) venueLookups.push({ ...lookup, attemptCount });
      session.updateDeviceState({ venueLookups });
    }
  });

  return {
    enqueueLookup(eventId, applyTo) {
      session.updateDeviceState({ venueLookups: [...listLookups(), { eventId, applyTo, attemptCount: 0 }] });
      void runLookups();
    },
    runLookups,
  };
}
