import type { ReactElement } from 'react';

import { formatDriveSchedule, formatDriveTitle } from '../../domain/drives/drive-text';
import { listMemberOptions, listStandInOptions, type DriverOption } from '../../domain/drives/driver-options';
import type { Drive } from '../../domain/drives/drives';
import { formatCount, joinDetails } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import type { Disclosure } from '../../hooks/use-disclosure';
import { useDriverAssignment } from '../../hooks/drives/use-driver-assignment';
import { useLocale } from '../../hooks/device/use-locale';
import { useNow } from '../../hooks/device/use-now';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { BottomSheet, Field, IconTile, ListRow, RowGroup } from '../shared';
import { DriverOptionRow } from './driver-option-row';

interface AssignDriverSheetProps {
  drive: Drive;
  sheet: Disclosure;
}

/** A component of its own, so that the options are calculated only while the sheet is open. */
function DriverOptions({ drive, sheet }: AssignDriverSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const { assignMember, assignStandIn } = useDriverAssignment(drive);
  const { circleId } = drive.slot;

  function renderOption(option: DriverOption, assignDriver: () => void): ReactElement {
    function selectOption(): void {
      sheet.close();
      assignDriver();
    }
    return <DriverOptionRow key={option.id} option={option} drive={drive} onPress={selectOption} />;
  }

  return (
    <>
      <Field label={rows.getRow('circles', circleId)?.name ?? 'Members'}>
        <RowGroup>
          {listMemberOptions(rows, drive, user.id).map((option) =>
            renderOption(option, () => assignMember(option.id)),
          )}
        </RowGroup>
      </Field>
      <Field label="Stand-ins" hint="Free and Busy count only the drives in your circles.">
        <RowGroup>
          {listStandInOptions(rows, drive, user.id).map((option) =>
            renderOption(option, () => assignStandIn(option)),
          )}
          <ListRow
            leading={<IconTile icon="add" />}
            title="Add a stand-in"
            titleColor="primary"
            onPress={() => navigation.navigate('StandInEditor', { circleId })}
          />
        </RowGroup>
      </Field>
    </>
  );
}

/** Hides while the stand-in editor covers its screen, and returns with the new stand-in listed. */
export function AssignDriverSheet({ drive, sheet }: AssignDriverSheetProps): ReactElement {
  const schedule = formatDriveSchedule(drive, useNow(), useLocale());
  return (
    <BottomSheet
      title="Who’s driving?"
      subtitle={`${formatDriveTitle(drive)}\n${joinDetails(schedule, formatCount(drive.riders.length, 'rider'))}`}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
    >
      <DriverOptions drive={drive} sheet={sheet} />
    </BottomSheet>
  );
}
