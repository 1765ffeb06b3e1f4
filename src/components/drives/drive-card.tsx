import type { ReactElement } from 'react';

import { findCurrentRequest } from '../../domain/drives/coverage';
import { listGuessNotes } from '../../domain/drives/drive-text';
import { isUnusedCar, type Drive } from '../../domain/drives/drives';
import { useIsItemPending } from '../../hooks/data/use-pending-mutations';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { CoverageBanner } from '../coverage/coverage-banner';
import { Card, Divider, Note, RejectionList } from '../shared';
import { AddHomeButton } from './add-home-button';
import { DriveActions } from './drive-actions';
import { DriveRoute } from './drive-route';
import { DriverNotes } from './driver-notes';
import { DriverRow } from './driver-row';

export function DriveCard({ drive }: { drive: Drive }): ReactElement {
  const navigation = useAppNavigation();
  const driveSlotId = drive.slot.id;
  const request = findCurrentRequest(useRows(), drive.slot);
  const isPending = useIsItemPending(driveSlotId);
  const isSettled = (drive.status === 'confirmed' || isUnusedCar(drive)) && !isPending;
  return (
    <Card variant={isSettled ? undefined : 'warning'}>
      <DriveRoute drive={drive} />
      {listGuessNotes(drive).map((note) => (
        <Note key={note} text={note} />
      ))}
      <AddHomeButton drive={drive} />
      <Divider />
      <DriverRow drive={drive} />
      {drive.isMine && <DriverNotes drive={drive} />}
      {request && (
        <CoverageBanner
          request={request}
          onPress={() =>
            navigation.navigate('CoverageRequest', { driveSlotId, coverageRequestId: request.id })
          }
        />
      )}
      <RejectionList itemId={driveSlotId} />
      <DriveActions drive={drive} />
    </Card>
  );
}
