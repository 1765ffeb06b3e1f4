import type { ReactElement } from 'react';

import { ConfirmDrivesButton } from '../components/rotations/confirm-drives-button';
import { UnconfirmedDriveRow } from '../components/rotations/unconfirmed-drive-row';
import {
  Button,
  EmptyState,
  GroupedRow,
  PageHeading,
  RejectionList,
  StackListScreen,
} from '../components/shared';
import { getSourceTitle, listDrivesToConfirm } from '../domain/rotations/rotations';
import { useCurrentUser } from '../hooks/data/use-current-user';
import { useHasPendingMutation } from '../hooks/data/use-pending-mutations';
import { useNow } from '../hooks/device/use-now';
import { useRows } from '../hooks/data/use-rows';
import type { ScreenProps } from '../navigation/routes';

const EMPTY_STATES = {
  synced: {
    icon: 'checkmark-done',
    title: 'All answered',
    message: 'No drive here is waiting for an answer.',
  },
  pending: {
    icon: 'time-outline',
    tone: 'warning',
    title: 'Your answer is pending',
    message: 'The other parents will see it once it has synced.',
  },
} as const;

export function RotationDrivesScreen({
  route: { params },
  navigation,
}: ScreenProps<'RotationDrives'>): ReactElement {
  const rows = useRows();
  const drives = listDrivesToConfirm(rows, params, useCurrentUser().id, useNow());
  const standIn = rows.getRow('standInDrivers', params.standInDriverId);
  const [firstDrive] = drives;
  const isPending = useHasPendingMutation(
    ({ name }) => name === 'confirmRotationDrives' || name === 'answerAssignment',
  );
  return (
    <StackListScreen
      title={standIn ? `${standIn.name}’s turns` : 'Your turns'}
      footer={firstDrive && <ConfirmDrivesButton target={params} driveCount={drives.length} size="large" />}
      isRefreshable
      data={drives}
      keyExtractor={({ slot }) => slot.id}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={drives.length}>
          <UnconfirmedDriveRow drive={item} />
        </GroupedRow>
      )}
      emptyState={
        <EmptyState {...EMPTY_STATES[isPending ? 'pending' : 'synced']}>
          <Button label="Done" size="large" onPress={navigation.goBack} />
        </EmptyState>
      }
    >
      {firstDrive && (
        <PageHeading
          title={getSourceTitle(rows, firstDrive.event)}
          subtitle="Turn down any that don’t work, then confirm the rest."
        />
      )}
      <RejectionList itemId={params.rotationId} />
    </StackListScreen>
  );
}
