import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { formatResponsibility } from '../../domain/drives/coverage-text';
import type { Drive } from '../../domain/drives/drives';
import { useCoverageForm } from '../../hooks/drives/use-coverage-form';
import { useDrivePermissions } from '../../hooks/drives/use-drive-permissions';
import { LIMITS } from '../../services/api/limits';
import { Banner, Button, FormTextField, Note, RejectionList, StackScreen } from '../shared';
import { DrivePicker } from './drive-picker';
import { RecipientsField } from './recipients-field';

interface CoverageFormProps {
  drive: Drive;
  initialTargetUserIds: string[] | undefined;
}

export function CoverageForm({ drive, initialTargetUserIds }: CoverageFormProps): ReactElement {
  const { control, recipientOptions, selectDrive, submitForm } = useCoverageForm(drive, initialTargetUserIds);
  const { canAskForCover } = useDrivePermissions(drive);
  const note = useWatch({ control, name: 'note' });
  const footer = (
    <>
      <Note isCentered text={`${formatResponsibility(drive)} until someone accepts.`} />
      <Button label="Send request" size="large" isDisabled={!canAskForCover} onPress={submitForm} />
    </>
  );
  return (
    <StackScreen title="Ask for cover" footer={footer}>
      <RejectionList itemId={drive.slot.id} />
      {!canAskForCover && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message="You can’t ask for cover on this drive now."
          detail="It has ended, been cancelled or changed hands."
        />
      )}
      <DrivePicker drive={drive} onChange={selectDrive} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Stuck at work until 6"
        hint={`${note.length} of ${LIMITS.Note.maxLength} characters`}
        multiline
      />
      <RecipientsField control={control} drive={drive} options={recipientOptions} />
    </StackScreen>
  );
}
