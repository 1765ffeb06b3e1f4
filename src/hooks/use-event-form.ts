import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { pickChangedFields } from '../domain/changed-fields';
import {
  eventFormSchema,
  getDefaultKidIds,
  toEventFields,
  toEventFormValues,
  type EventFormValues,
} from '../domain/event-form';
import { listCircles } from '../domain/people';
import type { RowView } from '../domain/row-view';
import type { RootStackParamList } from '../navigation/routes';
import { useAppNavigation } from '../navigation/use-app-navigation';
import type { Event } from '../services/api/types';
import { useCurrentUser } from './use-current-user';
import { useDevice } from './use-device';
import { useLocale } from './use-locale';
import { useMutate } from './use-mutate';
import { useOnce } from './use-once';
import { useRejections, type Rejection } from './use-rejections';
import { useRows } from './use-rows';
import { useUnsavedChangesGuard } from './use-unsaved-changes-guard';

interface EventForm {
  /** Undefined for a new event. */
  event: Event | undefined;
  form: UseFormReturn<EventFormValues>;
  submitForm: () => void;
}

function buildSavedValues(rows: RowView, event: Event | undefined, userId: string): EventFormValues {
  const circleId = event?.circleId ?? listCircles(rows)[0]?.id ?? '';
  return toEventFormValues(
    circleId,
    event ?? { kidIds: getDefaultKidIds(rows, circleId, userId) },
    new Date(),
  );
}

function applyRejectedInput(values: EventFormValues, { mutation }: Rejection): EventFormValues {
  if (mutation.name !== 'createEvent' && mutation.name !== 'updateEvent') return values;
  const circleId = mutation.name === 'createEvent' ? mutation.params.circleId : values.circleId;
  return toEventFormValues(circleId, { ...toEventFields(values), ...mutation.params.input }, new Date());
}

export function useEventForm({ eventId, rejectionId }: RootStackParamList['EventEditor']): EventForm {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const mutate = useMutate();
  const { idGenerator } = useDevice();
  const { timeZone } = useLocale();
  const event = rows.getRow('events', eventId);
  const rejection = useRejections().find(({ id }) => id === rejectionId);
  const [savedValues] = useState(() => buildSavedValues(rows, event, user.id));
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: rejection ? applyRejectedInput(savedValues, rejection) : savedValues,
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function createEvent(values: EventFormValues): void {
    const id = idGenerator.generateId();
    mutate('createEvent', { circleId: values.circleId, input: { id, timeZone, ...toEventFields(values) } });
    // This replaces the editor, or returns to the detail screen of the rejected attempt.
    navigation.popTo('EventDetail', { eventId: id });
  }

  function updateEvent({ id }: Event, values: EventFormValues): void {
    const input = pickChangedFields(toEventFields(savedValues), toEventFields(values));
    if (Object.keys(input).length > 0) mutate('updateEvent', { eventId: id, input });
    navigation.goBack();
  }

  const saveEvent = useOnce((values: EventFormValues) => {
    rejection?.discard();
    allowLeaving();
    if (event) updateEvent(event, values);
    else createEvent(values);
  });

  return { event, form, submitForm: form.handleSubmit(saveEvent) };
}
