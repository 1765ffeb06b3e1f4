import type { SendRequest } from './client';
import type * as Api from './types';

/** Asks members to take the drive. A drive has at most one pending request. */
export function createCoverageRequest(
  send: SendRequest,
  { driveSlotId, input }: { driveSlotId: string; input: Api.CreateCoverageRequestInput },
): Promise<void> {
  return send({ method: 'POST', url: `/drive-slots/${driveSlotId}/coverage`, data: input });
}

/** The first acceptor becomes the driver. Others get 409 already_covered. */
export function acceptCoverageRequest(
  send: SendRequest,
  { coverageRequestId, input }: { coverageRequestId: string; input?: Api.ExpectedDriveInput },
): Promise<void> {
  return send({ method: 'POST', url: `/coverage/${coverageRequestId}/accept`, data: input });
}

/** Records that the caller cannot drive. */
export function declineCoverageRequest(
  send: SendRequest,
  { coverageRequestId }: { coverageRequestId: string },
): Promise<void> {
  return send({ method: 'POST', url: `/coverage/${coverageRequestId}/decline` });
}

/** Ends the caller's request. */
export function withdrawCoverageRequest(
  send: SendRequest,
  { coverageRequestId }: { coverageRequestId: string },
): Promise<void> {
  return send({ method: 'POST', url: `/coverage/${coverageRequestId}/withdraw` });
}
