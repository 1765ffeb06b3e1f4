import type { ReactElement } from 'react';

import { CoverageForm } from '../components/coverage/coverage-form';
import { CoverageStatus } from '../components/coverage/coverage-status';
import { MissingItemScreen } from '../components/shared';
import { findPendingRequest } from '../domain/drives/coverage';
import { findDrive } from '../domain/drives/drives';
import { useCurrentUser } from '../hooks/data/use-current-user';
import { useRows } from '../hooks/data/use-rows';
import type { ScreenProps } from '../navigation/routes';

/** Shows the request `coverageRequestId`, or the drive's pending request, or else the form for a new one. */
export function CoverageRequestScreen({ route }: ScreenProps<'CoverageRequest'>): ReactElement {
  const { driveSlotId, coverageRequestId, targetUserIds } = route.params;
  const rows = useRows();
  const drive = findDrive(rows, driveSlotId, useCurrentUser().id);
  const request = rows.getRow('coverageRequests', coverageRequestId) ?? findPendingRequest(rows, driveSlotId);
  if (!drive) return <MissingItemScreen itemId={driveSlotId} itemName="drive" />;
  if (request) return <CoverageStatus drive={drive} request={request} />;
  return <CoverageForm drive={drive} initialTargetUserIds={targetUserIds} />;
}
