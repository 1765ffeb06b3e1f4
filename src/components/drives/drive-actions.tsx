import type { ReactElement } from 'react';

import { findPendingRequest } from '../../domain/drives/coverage';
import type { Drive } from '../../domain/drives/drives';
import { useDrivePermissions } from '../../hooks/drives/use-drive-permissions';
import { useRows } from '../../hooks/data/use-rows';
import { AskForCoverButton } from '../coverage/ask-for-cover-button';
import { CoverageAnswerButtons } from '../coverage/coverage-answer-buttons';
import { WithdrawRequestButton } from '../coverage/withdraw-request-button';
import { ButtonRow } from '../shared';
import { AnswerButtons } from './answer-buttons';
import { ArrivalTextButton } from './arrival-text-button';
import { AssignDriverButton } from './assign-driver-button';
import { TakeDriveButton } from './take-drive-button';

/** The buttons under a drive, on its card and on the Hub. A question to the user replaces the others. */
export function DriveActions({ drive }: { drive: Drive }): ReactElement | null {
  const permissions = useDrivePermissions(drive);
  const request = findPendingRequest(useRows(), drive.slot.id);
  if (request && permissions.canAnswerCover) return <CoverageAnswerButtons drive={drive} request={request} />;
  if (permissions.canAnswerAssignment) return <AnswerButtons drive={drive} />;

  const { canTake, canTextArrival, canWithdrawCover } = permissions;
  const offersAssign = permissions.canAssign && drive.status !== 'confirmed';
  const offersCover = permissions.canAskForCover && (drive.isMine || drive.status !== 'confirmed');
  if (!(canTake || canTextArrival || offersAssign || offersCover || canWithdrawCover)) return null;
  return (
    <ButtonRow>
      {canTake && <TakeDriveButton drive={drive} />}
      {canTextArrival && <ArrivalTextButton drive={drive} icon="chatbubble-outline" />}
      {offersAssign && <AssignDriverButton drive={drive} />}
      {offersCover && <AskForCoverButton drive={drive} />}
      {request && canWithdrawCover && <WithdrawRequestButton drive={drive} request={request} />}
    </ButtonRow>
  );
}
