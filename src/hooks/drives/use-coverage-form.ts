import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import {
  coverageFormSchema,
  listAskableUserIds,
  type CoverageFormValues,
} from '../../domain/drives/coverage';
import { listMemberOptions, type DriverOption } from '../../domain/drives/driver-options';
import type { Drive } from '../../domain/drives/drives';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useCurrentUser } from '../data/use-current-user';
import { useDevice } from '../device/use-device';
import { useMutate } from '../data/use-mutate';
import { useOnce } from '../use-once';
import { useRows } from '../data/use-rows';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';

interface CoverageForm {
  control: Control<CoverageFormValues>;
  recipientOptions: DriverOption[];
  selectDrive: (drive: Drive) => void;
  submitForm: () => void;
}

export function useCoverageForm(drive: Drive, initialTargetUserIds: string[] = []): CoverageForm {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const mutate = useMutate();
  const { idGenerator } = useDevice();
  const askableUserIds = listAskableUserIds(rows, drive.slot, user.id);
  const { control, formState, handleSubmit, setValue } = useForm<CoverageFormValues>({
    resolver: zodResolver(coverageFormSchema),
    defaultValues: {
      note: '',
      audience: initialTargetUserIds.length > 0 ? 'chosen' : 'everyone',
      targetUserIds: initialTargetUserIds,
    },
  });
  useUnsavedChangesGuard(Boolean(formState.dirtyFields.note));

  const sendRequest = useOnce(({ note, audience, targetUserIds }: CoverageFormValues) => {
    const input = { id: idGenerator.generateId(), note, ...(audience === 'chosen' && { targetUserIds }) };
    mutate('createCoverageRequest', { driveSlotId: drive.slot.id, input });
    navigation.setParams({ coverageRequestId: input.id });
  });

  function selectDrive({ slot }: Drive): void {
    if (slot.circleId !== drive.slot.circleId) setValue('targetUserIds', []);
    navigation.setParams({ driveSlotId: slot.id });
  }

  return {
    control,
    recipientOptions: listMemberOptions(rows, drive, user.id).filter(({ id }) => askableUserIds.includes(id)),
    selectDrive,
    submitForm: handleSubmit(sendRequest),
  };
}
