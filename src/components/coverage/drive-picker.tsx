import type { ReactElement } from 'react';

import { listCoverableDrives } from '../../domain/drives/coverage';
import type { Drive } from '../../domain/drives/drives';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useNow } from '../../hooks/device/use-now';
import { useRows } from '../../hooks/data/use-rows';
import { BottomSheet, RowGroup, SectionHeader } from '../shared';
import { DriveSummaryRow } from './drive-summary-row';

interface DrivePickerProps {
  drive: Drive;
  onChange: (drive: Drive) => void;
}

export function DrivePicker({ drive, onChange }: DrivePickerProps): ReactElement {
  const sheet = useDisclosure();
  const otherDrives = listCoverableDrives(useRows(), useCurrentUser().id, useNow()).filter(
    ({ slot }) => slot.id !== drive.slot.id,
  );
  const changeAction = { label: 'Change', 'aria-label': 'Change drive', onPress: sheet.open };

  function selectDrive(selectedDrive: Drive): void {
    sheet.close();
    onChange(selectedDrive);
  }

  return (
    <>
      <SectionHeader title="Which drive" action={otherDrives.length > 0 ? changeAction : undefined} />
      <RowGroup>
        <DriveSummaryRow drive={drive} />
      </RowGroup>
      <BottomSheet
        title="Which drive?"
        subtitle="Your next two weeks"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <RowGroup>
          {otherDrives.map((other) => (
            <DriveSummaryRow key={other.slot.id} drive={other} onPress={() => selectDrive(other)} />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
