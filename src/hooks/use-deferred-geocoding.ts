import { canEditEventOrFeed } from '../domain/permissions';
import type { ApplyTo } from '../services/api/types';
import { useAppServices } from './use-app-services';
import { useCurrentUser } from './use-current-user';

/** Returns a function that adds coordinates to a saved event. It keeps running after the editor closes. */
export function useDeferredGeocoding(): (eventId: string, applyTo: ApplyTo | undefined) => Promise<void> {
  const { adapters, getRows, mutate } = useAppServices();
  const user = useCurrentUser();

  return async (eventId, applyTo) => {
    const locationText = getRows().getRow('events', eventId)?.locationText;
    if (!locationText) return;
    const result = await adapters.location.geocodeAddress(locationText);
    const event = getRows().getRow('events', eventId);
    if (result.status !== 'found' || event?.locationText !== locationText) return;
    if (canEditEventOrFeed(getRows(), event, user.id))
      mutate('updateEvent', { eventId, applyTo, input: result.coordinates });
  };
}
