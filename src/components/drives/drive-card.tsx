import type { ReactElement } from 'react';

import { listGuessNotes } from '../../domain/drive-text';
import type { Drive } from '../../domain/drives';
import { useMutationStatus } from '../../hooks/use-mutation-status';
import { Card, Divider, Note, RejectionList } from '../shared';
import { DriveActions } from './drive-actions';
import { DriveRoute } from './drive-route';
import { DriverRow } from './driver-row';

export function DriveCard({ drive }: { drive: Drive }): ReactElement {
  const { isPending } = useMutationStatus(drive.slot.id);
  const isSettled = drive.status === 'confirmed' && !isPending;
  return (
    <Card variant={isSettled ? undefined : 'warning'}>
      <DriveRoute drive={drive} />
      {listGuessNotes(drive).map((note) => (
        <Note key={note} text={note} />
      ))}
      <Divider />
      <DriverRow drive={drive} />
      <RejectionList itemId={drive.slot.id} />
      <DriveActions drive={drive} />
    </Card>
  );
}
