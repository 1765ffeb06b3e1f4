import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { showToast } from '../../components/shared';
import {
  buildNewEventValues,
  buildSavedEventValues,
  createEventFormSchema,
  toEventFormValues,
  type EditedRows,
  type EventFormValues,
} from '../../domain/events/event-form';
import { toEventFields, toUpdateInput } from '../../domain/events/event-inputs';
import { resolveKidIds } from '../../domain/events/kid-change';
import { buildDefaultRule } from '../../domain/events/recurrence';
import { hasFields } from '../../domain/forms/changed-fields';
import type { RootStackParamList } from '../../navigation/routes';
import type { ApplyTo, Event, UpdateEventInput } from '../../services/api/types';
import { useCurrentUser } from '../data/use-current-user';
import { useRejection, type Rejection } from '../data/use-rejections';
import { useRows } from '../data/use-rows';
import { useConfirm } from '../device/use-confirm';
import { useDisclosure, type Disclosure } from '../use-disclosure';
import { useOnce } from '../use-once';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';
import { useSaveEvent, type EventSubmission } from './use-save-event';

const NO_KID_DIALOG = {
  title: 'Save without a kid?',
  message: 'With nobody going, nobody is told that it needs a driver.',
  confirmLabel: 'Save anyway',
  cancelLabel: 'Choose a kid',
  isDestructive: false,
};

/** An edit to a repeating event, which is saved once the user chooses the events that it applies to. */
export interface SeriesEdit {
  sheet: Disclosure;
  input: UpdateEventInput;
  saveEdit: (applyTo: ApplyTo) => void;
}

interface EventForm extends EditedRows {
  form: UseFormReturn<EventFormValues>;
  seriesEdit: SeriesEdit;
  submitForm: () => void;
}

/** Returns the values as of opening the editor, so that a save sends only what the user changed. */
function useSavedValues(event: Event | undefined, date: string | undefined): EventFormValues {
  const rows = useRows();
  const user = useCurrentUser();
  const [savedValues] = useState(() => {
    if (event) return buildSavedEventValues(event, rows.getRow('series', event.seriesId)?.rule);
    const now = new Date();
    return buildNewEventValues(rows, user.id, date ? parseISO(date) : now, now);
  });
  return savedValues;
}

function applyRejectedInput(values: EventFormValues, { mutation }: Rejection): EventFormValues {
  if (mutation.name !== 'createEvent' && mutation.name !== 'updateEvent') return values;
  const circleId = mutation.name === 'createEvent' ? mutation.params.circleId : values.circleId;
  const input = resolveKidIds<UpdateEventInput>(mutation.params.input, values.kidIds);
  return toEventFormValues(circleId, { ...toEventFields(values), ...input }, values.start);
}

function applyProposal(values: EventFormValues, params: RootStackParamList['EventEditor']): EventFormValues {
  if (params.isSettingTime) return { ...values, hasTime: true };
  if (!params.isExtending || !values.recurrenceRule) return values;
  const { until } = buildDefaultRule(values.start);
  return { ...values, recurrenceRule: { ...values.recurrenceRule, until } };
}

export function useEventForm(params: RootStackParamList['EventEditor']): EventForm {
  const event = useRows().getRow('events', params.eventId);
  const rejection = useRejection(params.rejectionId);
  const savedValues = useSavedValues(event, params.date);
  const savedRule = savedValues.recurrenceRule ?? undefined;
  const form = useForm({
    resolver: zodResolver(createEventFormSchema({ event, savedRule })),
    defaultValues: rejection
      ? applyRejectedInput(savedValues, rejection)
      : applyProposal(savedValues, params),
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const saveEvent = useSaveEvent(event, savedValues);
  const confirm = useConfirm();
  const sheet = useDisclosure();
  const [submittedValues, setSubmittedValues] = useState(savedValues);

  const saveAndClose = useOnce((submission: EventSubmission) => {
    rejection?.discard();
    allowLeaving();
    saveEvent(submission);
  });

  function submitValues(values: EventFormValues): void {
    const hasChanges = hasFields(toUpdateInput(savedValues, values));
    if (!event?.seriesId || !hasChanges)
      return saveAndClose({ values, applyTo: values.recurrenceRule ? 'future' : undefined });
    setSubmittedValues(values);
    sheet.open();
  }

  function confirmAndSubmit(values: EventFormValues): void {
    const wasSavedWithoutKid = event?.kidIds.length === 0;
    if (values.kidIds.length > 0 || wasSavedWithoutKid) submitValues(values);
    else void confirm(NO_KID_DIALOG, () => submitValues(values));
  }

  return {
    event,
    savedRule,
    form,
    seriesEdit: {
      sheet,
      input: toUpdateInput(savedValues, submittedValues),
      saveEdit: (applyTo) => saveAndClose({ values: submittedValues, applyTo }),
    },
    // The field with the error may be scrolled out of view.
    submitForm: form.handleSubmit(confirmAndSubmit, () =>
      showToast('Not saved yet. Check the marked field.', 'error'),
    ),
  };
}
