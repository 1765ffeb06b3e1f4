import { showToast } from '../../components/shared';
import type { EventFormValues } from '../../domain/events/event-form';
import { toNewEventFields, toUpdateInput } from '../../domain/events/event-inputs';
import { addExpectedKidIds } from '../../domain/events/kid-change';
import { listDroppedEvents } from '../../domain/events/series';
import { hasFields } from '../../domain/forms/changed-fields';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { ApplyTo, Event } from '../../services/api/types';
import { useAppServices } from '../data/use-app-services';
import { useMutate } from '../data/use-mutate';
import { useRows } from '../data/use-rows';
import { useDevice } from '../device/use-device';
import { useLocale } from '../device/use-locale';

export interface EventSubmission {
  values: EventFormValues;
  applyTo: ApplyTo | undefined;
}

function needsGeocoding({ geocodeResult }: EventFormValues): boolean {
  return geocodeResult === null || geocodeResult.status === 'unavailable';
}

/** Returns a function that queues the write and closes the editor. Without `event`, it creates one. */
export function useSaveEvent(
  event: Event | undefined,
  savedValues: EventFormValues,
): (submission: EventSubmission) => void {
  const navigation = useAppNavigation();
  const rows = useRows();
  const mutate = useMutate();
  const { venueGeocoder } = useAppServices();
  const { idGenerator } = useDevice();
  const { timeZone } = useLocale();

  function createEvent({ values, applyTo }: EventSubmission): void {
    const id = idGenerator.generateId();
    mutate('createEvent', {
      circleId: values.circleId,
      input: { id, timeZone, ...toNewEventFields(values) },
    });
    if (needsGeocoding(values)) venueGeocoder.enqueueLookup(id, applyTo);
    // This replaces the editor, or returns to the detail screen of the rejected attempt.
    navigation.popTo('EventDetail', { eventId: id });
  }

  function updateEvent(savedEvent: Event, { values, applyTo }: EventSubmission): void {
    const eventId = savedEvent.id;
    const input = addExpectedKidIds(toUpdateInput(savedValues, values), savedValues.kidIds);
    const isDropped = listDroppedEvents(rows, savedEvent, input).some(({ id }) => id === eventId);
    if (hasFields(input)) mutate('updateEvent', { eventId, applyTo, input });
    if (input.locationText && needsGeocoding(values)) venueGeocoder.enqueueLookup(eventId, applyTo);
    if (!isDropped) return navigation.goBack();
    // The new rule deletes this event, so its detail screen closes too.
    navigation.popToTop();
    showToast('The series is updated.');
  }

  return ({ values, applyTo }) => {
    // A kid who was removed while the editor was open has no chip to deselect.
    const kidIds = values.kidIds.filter((kidId) => rows.getRow('kids', kidId));
    const submission = { values: { ...values, kidIds }, applyTo };
    if (event) updateEvent(event, submission);
    else createEvent(submission);
  };
}
