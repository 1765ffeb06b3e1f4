import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { findKidByName, listCopyableKids, listCopyUpdates } from '../../domain/circles/kid-copies';
import { kidFormSchema, type KidFormValues } from '../../domain/circles/kid-form';
import { listCircleKids, listCircles } from '../../domain/circles/people';
import { hasFields, pickChangedFields } from '../../domain/forms/changed-fields';
import type { RowView } from '../../domain/row-view';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Kid, UpdateKidInput } from '../../services/api/types';
import { getUnusedColor } from '../../theme';
import { useCurrentUser } from '../data/use-current-user';
import { useMutate } from '../data/use-mutate';
import { useRejection, type Rejection } from '../data/use-rejections';
import { useRows } from '../data/use-rows';
import { useConfirm } from '../device/use-confirm';
import { useDevice } from '../device/use-device';
import { useOnce } from '../use-once';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';

interface KidForm {
  /** Undefined for a new kid. */
  kid: Kid | undefined;
  control: Control<KidFormValues>;
  submitForm: () => void;
  removeKid: (kid: Kid) => void;
}

function buildNewKidValues(
  rows: RowView,
  userId: string,
  requestedCircleId: string | undefined,
): KidFormValues {
  const circleId = (rows.getRow('circles', requestedCircleId) ?? listCircles(rows)[0])?.id ?? '';
  const color = getUnusedColor(listCircleKids(rows, circleId));
  return { circleId, name: '', color, driverNotes: '', guardianUserIds: [userId] };
}

function getRejectedInput(rejection: Rejection | undefined): UpdateKidInput {
  const mutation = rejection?.mutation;
  return mutation?.name === 'createKid' || mutation?.name === 'updateKid' ? mutation.params.input : {};
}

export function useKidForm(params: RootStackParamList['KidEditor']): KidForm {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const mutate = useMutate();
  const confirm = useConfirm();
  const { idGenerator } = useDevice();
  const [newKidId] = useState(() => params.newKidId ?? idGenerator.generateId());
  const kid = rows.getRow('kids', params.kidId);
  const rejection = useRejection(params.rejectionId);
  const [savedValues] = useState<KidFormValues>(
    () => kid ?? buildNewKidValues(rows, user.id, params.circleId),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(kidFormSchema),
    defaultValues: { ...savedValues, ...getRejectedInput(rejection) },
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  function closeEditor(): void {
    rejection?.discard();
    allowLeaving();
    navigation.goBack();
  }

  /** A kid with the name of the user's kid in another circle is that kid, so their conflicts are found. */
  function createKid({ circleId, ...fields }: KidFormValues): void {
    const sourceKidId = findKidByName(listCopyableKids(rows, circleId, user.id), fields.name)?.id;
    mutate('createKid', { circleId, input: { id: newKidId, sourceKidId, ...fields } });
  }

  function updateKid(savedKid: Kid, input: UpdateKidInput): void {
    const updates = [{ kidId: savedKid.id, input }, ...listCopyUpdates(rows, savedKid, input, user.id)];
    for (const update of updates) mutate('updateKid', update);
  }

  const saveKid = useOnce(({ circleId, ...fields }: KidFormValues) => {
    const input = pickChangedFields<UpdateKidInput>(savedValues, fields);
    if (!kid) createKid({ circleId, ...fields });
    else if (hasFields(input)) updateKid(kid, input);
    closeEditor();
  });

  function submitValues(values: KidFormValues): void {
    const otherKids = listCircleKids(rows, values.circleId).filter(({ id }) => id !== newKidId);
    const sameNameKid = findKidByName(otherKids, values.name);
    if (kid || !sameNameKid) return saveKid(values);
    const dialog = {
      title: `Add another ${sameNameKid.name}?`,
      message: 'This circle already has a kid with that name. The two won’t share rides or alerts.',
      confirmLabel: 'It’s a different kid',
      isDestructive: false,
    };
    void confirm(dialog, () => saveKid(values));
  }

  function removeKid({ id, name }: Kid): void {
    const message = 'Their rides and schedule feeds in this circle are removed too.';
    void confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove' }, () => {
      mutate('deleteKid', { kidId: id });
      closeEditor();
    });
  }

  return { kid, control, submitForm: handleSubmit(submitValues), removeKid };
}
